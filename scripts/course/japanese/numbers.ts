const DIGITS = "〇一二三四五六七八九";
const SMALL_UNITS: Record<string, number> = { 十: 10, 百: 100, 千: 1000 };
const LARGE_UNITS: Record<string, number> = { 万: 1e4, 億: 1e8, 兆: 1e12 };

/** The figures that a spelling starts with, in digits or kanji; 何 and 数 count, as in 何人 and 数日. */
export const leadingNumber = (spelling: string) =>
  /^[\d〇一二三四五六七八九十百千万何数](?:[\d,.:〇一二三四五六七八九十百千万億兆])*/.exec(spelling)?.[0];

/** 三万五千 is "35,000". Undefined for an open number such as 何百. */
export function inFigures(number: string): string | undefined {
  if (/[何数]/.test(number)) return undefined;
  if (/^[\d,.:]+$/.test(number)) return number;
  const digits = number.replace(/,/g, "").replace(/[〇一二三四五六七八九]/g, (char) => String(DIGITS.indexOf(char)));
  let total = 0;
  let group = 0;
  for (const [, figure = "", unit = ""] of digits.matchAll(/([\d.]*)(\D?)/g)) {
    const small = SMALL_UNITS[unit];
    const large = LARGE_UNITS[unit];
    group += small ? Number(figure || 1) * small : Number(figure);
    if (large) [total, group] = [total + (group || 1) * large, 0];
  }
  return (total + group).toLocaleString("en");
}
