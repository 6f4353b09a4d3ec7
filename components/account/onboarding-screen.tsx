import { router } from "expo-router";
import { useState } from "react";
import { LanguageChoices, MinuteChoices } from "@/components/item/preference-choices";
import { Button } from "@/components/ui/button";
import { Body, Frame } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Caption, Heading } from "@/components/ui/text";
import { useTranslate } from "@/hooks/use-translate";
import { DEFAULT_PROFILE, saveProfile } from "@/stores/settings";

export function OnboardingScreen() {
  const t = useTranslate();
  const [dailyMinutes, setDailyMinutes] = useState(DEFAULT_PROFILE.dailyMinutes);
  const begin = (route: "/" | "/placement") => saveProfile({ dailyMinutes }) && router.replace(route);
  const footer = (
    <>
      <Button label={t("onboarding.foot")} onPress={() => begin("/")} />
      <Button label={t("placement.take")} variant="outline" onPress={() => begin("/placement")} />
    </>
  );
  return (
    <Frame>
      <Body footer={footer} className="justify-center gap-6 pt-4">
        <Heading>{t("onboarding.title")}</Heading>
        <Section title={t("settings.language")}>
          <LanguageChoices />
        </Section>
        <Section title={t("settings.minutes")}>
          <MinuteChoices label={t("settings.minutes")} value={dailyMinutes} onChange={setDailyMinutes} />
        </Section>
        <Caption>{t("onboarding.detail")}</Caption>
      </Body>
    </Frame>
  );
}
