const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");
const path = require("node:path");

const config = getDefaultConfig(__dirname);

// The course build's cache holds tens of thousands of files, which Metro need not crawl.
const folder = (name) => new RegExp(`^${path.join(__dirname, name, "/").replace(/[^\w]/g, "\\$&")}`);
config.resolver.blockList = [config.resolver.blockList, [".cache", "dist", "server"].map(folder)].flat();

// A module then runs when it is first used, not at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, { input: "./app/global.css", inlineRem: 16 });
