import { Choices } from "@/components/ui/choices";
import { useLanguage, useTranslate } from "@/hooks/use-translate";
import { LANGUAGE_NAMES } from "@/lib/i18n";
import { DAILY_MINUTES, LANGUAGES } from "@/schema/constants";
import { chooseLanguage } from "@/stores/settings";

export function LanguageChoices() {
  const [t, language] = [useTranslate(), useLanguage()];
  return (
    <Choices
      label={t("settings.language")}
      options={LANGUAGES}
      value={language}
      nameOf={(each) => LANGUAGE_NAMES[each]}
      onChange={chooseLanguage}
    />
  );
}

export function MinuteChoices({
  label,
  value,
  onChange,
}: {
  label: string;
  value: number;
  onChange(minutes: number): void;
}) {
  const t = useTranslate();
  return (
    <Choices<number>
      label={label}
      options={DAILY_MINUTES}
      value={value}
      nameOf={(count) => t("time.minutes", { count })}
      onChange={onChange}
    />
  );
}
