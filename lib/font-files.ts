export const FONT_FILES = {
  latin: require("../assets/fonts/inter.ttf"),
  "latin-bold": require("../assets/fonts/inter-bold.ttf"),
  burmese: require("../assets/fonts/burmese.ttf"),
  "burmese-bold": require("../assets/fonts/burmese-bold.ttf"),
  japanese: require("../assets/fonts/japanese.ttf"),
};
