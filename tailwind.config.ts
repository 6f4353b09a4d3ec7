import type { Config } from "tailwindcss";
import { DARK, LIGHT, SOLID } from "./lib/palette";

const themed = Object.entries(LIGHT).map(([name, color]) => [
  name,
  { DEFAULT: color, dark: DARK[name as keyof typeof DARK] },
]);

export default {
  content: ["./app/**/*.tsx", "./components/**/*.{ts,tsx}"],
  darkMode: "class",
  presets: [require("nativewind/preset")],
  theme: { extend: { colors: { ...Object.fromEntries(themed), ...SOLID } } },
} satisfies Config;
