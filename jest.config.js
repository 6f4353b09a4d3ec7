const alias = { "^@/(.*)$": "<rootDir>/$1" };
const ignoredFolders = ["<rootDir>/dist", "<rootDir>/.cache"];
const untranspiledPackages =
  "(?:jest-)?react-native|@react-native|expo|@expo|@shopify|@gorhom|@rn-primitives|standard-navigation|nativewind|lucide-react-native|i18n-js|make-plural|@paralleldrive|@noble|jose";

const onNode = (displayName, testMatch) => ({
  displayName,
  testMatch,
  testEnvironment: "node",
  transform: { "\\.m?[jt]sx?$": ["babel-jest", { configFile: "./tests/support/babel.node.js" }] },
  transformIgnorePatterns: [`node_modules/(?!${untranspiledPackages})`],
  moduleNameMapper: alias,
  modulePathIgnorePatterns: ignoredFolders,
});

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/**/*.test.tsx"],
  resolver: "react-native-worklets/jest/resolver.js",
  transform: {
    "\\.m?[jt]sx?$": [
      "babel-jest",
      { caller: { name: "metro", bundler: "metro", platform }, plugins: ["@babel/plugin-transform-dynamic-import"] },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!${untranspiledPackages})`],
  moduleNameMapper: { "\\.css$": "<rootDir>/tests/support/empty.js", ...alias },
  modulePathIgnorePatterns: ignoredFolders,
  setupFilesAfterEnv: ["<rootDir>/tests/support/phone-setup.js"],
});

module.exports = {
  testTimeout: 400_000,
  projects: [
    onNode("node", ["<rootDir>/{engine,db,lib,stores,schema,server,scripts,tests/contract,tests/course}/**/*.test.ts"]),
    onPhone("ios"),
    onPhone("android"),
    onNode("browser", ["<rootDir>/tests/browser/**/*.test.ts"]),
  ],
};
