const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "standard-navigation",
  "@legendapp",
  "lucide",
  "immer",
  "@reduxjs",
  "quick-lru",
  "react-redux",
  "unicode-segmenter",
  "eventsource-parser",
];

function createProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
    transform: { ...preset.transform, "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      // Already CommonJS, and a quarter of all modules. Its testing library needs Babel to hoist `jest.mock`.
      "/node_modules/expo-router/build/(?!testing-library/)",
      "/@react-native/babel-preset/",
      "/react-native-worklets/plugin/",
    ],
    moduleNameMapper: { ...preset.moduleNameMapper, "^@/(.*)$": "<rootDir>/src/$1" },
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
  };
}

module.exports = { projects: [createProject("ios"), createProject("android")], maxWorkers: 2, testTimeout: 180_000 };
