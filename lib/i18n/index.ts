import { getLocales } from "expo-localization";
import { I18n } from "i18n-js";
import { recordOf } from "@/engine/collections";
import { LANGUAGES, type Language } from "@/schema/constants";
import { en, type StringKey } from "./en";
import { id } from "./id";
import { my } from "./my";

export type Translate = (key: StringKey, values?: Record<string, string | number>) => string;

// Keys are flat and contain dots.
const i18n = new I18n({ en, id, my }, { defaultSeparator: "|" });

export const translators = recordOf(
  LANGUAGES,
  (locale): Translate =>
    (key, values) =>
      i18n.t(key, { ...values, locale }),
);

export const LANGUAGE_NAMES: Record<Language, string> = { en: "English", id: "Indonesia", my: "မြန်မာ" };

export function deviceLanguage(): Language {
  // Android still reports Indonesian under its old code.
  const codes = getLocales().map(({ languageCode }) => (languageCode === "in" ? "id" : languageCode));
  return codes.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? "en";
}
