import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Bell from "lucide-react-native/icons/bell";
import { useState } from "react";
import { Linking, Switch } from "react-native";
import { Group, Row } from "@/components/ui/section";
import { useTranslate } from "@/hooks/use-translate";
import type { Profile } from "@/schema/records";
import { switchReminders, useReminders } from "@/stores/reminders";
import { saveProfile } from "@/stores/settings";
import { TimePicker } from "./time-picker";

export function ReminderRows({ profile }: { profile: Profile }) {
  const t = useTranslate();
  const permission = useReminders((state) => state.permission);
  const [picking, setPicking] = useState(false);
  const isOn = profile.reminderOn && permission === "granted";
  const title = t("settings.reminder");
  const toggle = (
    <Switch aria-label={title} value={isOn} disabled={permission === "unsupported"} onValueChange={switchReminders} />
  );
  const detail = permission === "denied" || permission === "unsupported" ? t(`reminder.${permission}`) : undefined;
  return (
    <>
      <Group>
        <Row icon={Bell} title={title} detail={detail} trailing={toggle} />
        {permission === "denied" && <Row title={t("reminder.openSettings")} onPress={() => Linking.openSettings()} />}
        {isOn && (
          <Row
            icon={AlarmClock}
            title={t("reminder.time")}
            value={profile.reminderTime}
            onPress={() => setPicking(true)}
          />
        )}
      </Group>
      {picking && (
        <TimePicker
          clock={profile.reminderTime}
          onChange={(reminderTime) => saveProfile({ reminderTime })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
