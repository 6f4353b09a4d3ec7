import { router } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import Compass from "lucide-react-native/icons/compass";
import Languages from "lucide-react-native/icons/languages";
import LogOut from "lucide-react-native/icons/log-out";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { LanguageChoices, MinuteChoices } from "@/components/item/preference-choices";
import { Screen } from "@/components/ui/screen";
import { Group, Row, Section } from "@/components/ui/section";
import { ConfirmSheet, Sheet } from "@/components/ui/sheet";
import { useTranslate } from "@/hooks/use-translate";
import { LANGUAGE_NAMES } from "@/lib/i18n";
import { changeToday } from "@/stores/learner";
import { useSession } from "@/stores/session";
import { DEFAULT_PROFILE, saveProfile, useSettings } from "@/stores/settings";
import { useSync } from "@/stores/sync";
import { ReminderRows } from "./reminder-rows";

export function SettingsScreen() {
  const t = useTranslate();
  const { profile = DEFAULT_PROFILE, language } = useSettings();
  const { user, signOut } = useSession();
  const pending = useSync((state) => state.pending);
  const [sheet, setSheet] = useState<"minutes" | "language" | "signOut">();
  const close = () => setSheet(undefined);

  function chooseMinutes(dailyMinutes: number) {
    if (!saveProfile({ dailyMinutes })) return;
    // Today may have a length of its own, which would hide the change until tomorrow.
    changeToday({ minutes: dailyMinutes });
    close();
  }

  async function leave() {
    if (pending > 0) await useSync.getState().syncNow();
    if (useSync.getState().pending > 0) setSheet("signOut");
    else await signOut();
  }

  return (
    <Screen title={t("settings.title")}>
      <Section title={t("settings.study")}>
        <Group>
          <Row
            icon={Clock}
            title={t("settings.minutes")}
            value={t("time.minutes", { count: profile.dailyMinutes })}
            onPress={() => setSheet("minutes")}
          />
          <Row
            icon={Languages}
            title={t("settings.language")}
            value={LANGUAGE_NAMES[language]}
            onPress={() => setSheet("language")}
          />
          <Row icon={Compass} title={t("placement.title")} onPress={() => router.push("/placement")} />
        </Group>
      </Section>
      <ReminderRows profile={profile} />
      <Group>
        <Row icon={ScrollText} title={t("credits.title")} onPress={() => router.push("/credits")} />
      </Group>
      <Section title={user?.email ?? t("settings.account")}>
        <Group>
          <Row
            icon={LogOut}
            title={t("settings.signOut")}
            detail={pending > 0 ? t("sync.pending", { count: pending }) : t("sync.done")}
            onPress={leave}
          />
          <Row icon={Trash2} tone="wrong" title={t("delete.title")} onPress={() => router.push("/delete-account")} />
        </Group>
      </Section>

      {sheet === "minutes" && (
        <Sheet title={t("settings.minutes")} onClose={close}>
          <MinuteChoices label={t("settings.minutes")} value={profile.dailyMinutes} onChange={chooseMinutes} />
        </Sheet>
      )}
      {sheet === "language" && (
        <Sheet title={t("settings.language")} onClose={close}>
          <LanguageChoices />
        </Sheet>
      )}
      {sheet === "signOut" && (
        <ConfirmSheet
          title={t("settings.signOut")}
          detail={t("settings.unsynced")}
          action={t("settings.signOutAnyway")}
          onConfirm={signOut}
          onClose={close}
        />
      )}
    </Screen>
  );
}
