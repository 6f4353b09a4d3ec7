// Bundles the app for both phones, which catches imports that only the web accepts.
import { runExpo } from "./expo";

void runExpo([
  "export",
  "--platform",
  "ios",
  "--platform",
  "android",
  "--no-bytecode",
  "--output-dir",
  ".cache/phones",
]);
