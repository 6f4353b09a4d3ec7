// The one palette. Tailwind makes `bg-page` and `bg-page-dark` from it; drawings and icons read it directly.

export const LIGHT = {
  page: "#ffffff",
  ink: "#0a0a0b",
  primary: "#18181b",
  "on-primary": "#fafafa",
  soft: "#f4f4f5",
  line: "#e4e4e7",
  faint: "#686871",
  accent: "#1d4ed8",
  mark: "#fdeea6",
  good: "#15803d",
  "good-wash": "#f0fdf4",
  wrong: "#c81e1e",
  "wrong-wash": "#fef2f2",
};

export type Palette = typeof LIGHT;

export const DARK: Palette = {
  page: "#0a0a0b",
  ink: "#fafafa",
  primary: "#fafafa",
  "on-primary": "#18181b",
  soft: "#1c1c1f",
  line: "#34343a",
  faint: "#a1a1aa",
  accent: "#93c5fd",
  mark: "#574410",
  good: "#4ade80",
  "good-wash": "#0b2415",
  wrong: "#f87171",
  "wrong-wash": "#2c1010",
};

/** Fills that carry white text at 4.5:1 in both schemes. */
export const SOLID = {
  vocab: "#9333ea",
  kanji: "#db2777",
  grammar: "#2563eb",
  reading: "#b45309",
  listening: "#0e7490",
  pass: "#15803d",
  fail: "#dc2626",
};
