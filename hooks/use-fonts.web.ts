import { Asset } from "expo-asset";
import { FONT_FILES } from "@/lib/font-files";

// expo-font would fetch all five at once. Declared like this, each is fetched when text first needs it.
for (const [family, file] of Object.entries(FONT_FILES)) {
  document.fonts.add(new FontFace(family, `url(${Asset.fromModule(file).uri})`, { display: "swap" }));
}

export const useFontsReady = () => true;
