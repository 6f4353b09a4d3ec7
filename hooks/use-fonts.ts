import { useFonts } from "expo-font";
import { FONT_FILES } from "@/lib/font-files";

/** Whether text can be drawn. A phone keeps whichever font it first drew with, so it has to wait. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || error !== null;
}
