import { en } from "./en";
import { id } from "./id";
import { my } from "./my";

const placeholders = (text) => (text.match(/{{\w+}}/g) ?? []).sort();

test.each([
  ["id", id],
  ["my", my],
])("%s has every string, with the same placeholders as English", (_language, strings) => {
  expect(Object.keys(strings)).toEqual(Object.keys(en));
  for (const [key, text] of Object.entries(strings)) {
    expect([key, text.trim() !== "", placeholders(text)]).toEqual([key, true, placeholders(en[key])]);
  }
});

test("Burmese is translated, and in Unicode order", () => {
  const untranslated = Object.keys(my).filter((key) => !/[\u1000-\u109f]/.test(my[key]) && !/^(N\d|XP)$/.test(my[key]));
  expect(untranslated).toEqual([]);
  // Zawgyi stores ေ and ြ before their consonant.
  expect(Object.values(my).filter((text) => /(^|\s)[\u1031\u103b\u103c]|[\u1060-\u1097]/.test(text))).toEqual([]);
});
