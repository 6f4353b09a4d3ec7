import { translators } from "@/lib/i18n";
import type { Localized } from "@/schema/course";
import { useSettings } from "@/stores/settings";

export const useLanguage = () => useSettings((state) => state.language);

export const useTranslate = () => translators[useLanguage()];

/** Picks course text in the learner's language, or its English. */
export function useLocalize() {
  const language = useLanguage();
  return (text: Localized) => text[language] ?? text.en;
}
