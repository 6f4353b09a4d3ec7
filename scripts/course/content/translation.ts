import type { Localized } from "@/schema/course";
import { rubyFaults } from "../japanese/ruby";
import type { Field } from "./field";

/** Whether a value must have Indonesian and Burmese, or may be English alone. */
export type Languages = "all" | "english";

const BURMESE = /[\u1000-\u109f]/;
const BURMESE_FAULTS: [RegExp, string][] = [
  [/[\u1033\u1034\u105a\u1060-\u1097]|\u1039(?![\u1000-\u1021])/, "Zawgyi"],
  [/(?<![\u1000-\u1021\u103f\u103b-\u103e]|[\u1000-\u1021]\u103a)[\u1031\u103b\u103c]/, "a sign before its consonant"],
  [/[\u102b-\u1032\u1036][\u103b-\u103e]|\u103e[\u103b-\u103d]|\u103d[\u103b\u103c]/, "a medial out of order"],
  [/[\u102f\u1030][\u102d\u102e]|\u1036[\u102f\u1030]|\u1038[\u102b-\u1037\u103a]/, "vowel signs out of order"],
  [/([\u102b-\u103e])\1/, "a doubled sign"],
];
const FOREIGN_LETTER =
  /(?![\p{sc=Latin}\p{sc=Myanmar}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Common}])\p{L}+|\ufffd/u;

function burmeseFault(text: string): string | undefined {
  for (const [pattern, cause] of BURMESE_FAULTS) {
    const word = text.split(" ").find((each) => pattern.test(each));
    if (word) return `Burmese has ${cause} in ${word}`;
  }
}

export function splitTranslation(text: string): Localized {
  const [en = "", id, my] = text.split("|").map((column) => column.trim());
  return id && my ? { en, id, my } : { en };
}

function translationFaults(text: string, languages: Languages): (string | false | undefined)[] {
  const columns = text.split("|").map((column) => column.trim());
  if (columns.some((column) => column === "" || column === "…")) return ["a translation is empty"];
  if (columns.length !== 3 && (columns.length !== 1 || languages === "all"))
    return [`needs English | Indonesian | Burmese, but has ${columns.length} of them`];
  const [en = "", id = "", my] = columns;
  const foreign = FOREIGN_LETTER.exec(text);
  return [
    BURMESE.test(en + id) && "Burmese belongs in the third column",
    // A column of Japanese, figures or an abbreviation alone is the same in every language.
    my !== undefined && !BURMESE.test(my) && /[a-z]{3}/.test(my) && my !== en && "the third column is not Burmese",
    my === en && /[a-z]{3} [a-z]{3}/.test(en) && "the third column is not Burmese",
    my && burmeseFault(my),
    foreign !== null && `letters of another script: ${foreign[0]}`,
    ...rubyFaults(text, "translation"),
  ];
}

export function readTranslation(field: Field, languages: Languages): Localized {
  if (field.text) for (const fault of translationFaults(field.text, languages)) if (fault) field.report(fault);
  return splitTranslation(field.text);
}
