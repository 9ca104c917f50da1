const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const ES_MODULE_PACKAGES = ["uuid"];

const COMMON_OPTIONS = {
  modulePathIgnorePatterns: ["<rootDir>/server"],
  // Jest's resolver misreads the two-wildcard pattern in chrono-node's exports.
  moduleNameMapper: { "^chrono-node/en$": require.resolve("chrono-node/en") },
};

module.exports = {
  testTimeout: 30_000,
  watchman: false,
  projects: [
    {
      // Rules, storage and sync import nothing from React Native, so they run in plain Node.
      displayName: "logic",
      testEnvironment: "node",
      testMatch: [
        "<rootDir>/src/{api,db,domain,store,sync}/**/*.test.js",
        "<rootDir>/dev/**/*.test.js",
      ],
      ...COMMON_OPTIONS,
    },
    {
      displayName: "native",
      preset: "jest-expo",
      fakeTimers: { enableGlobally: true },
      setupFiles: ["<rootDir>/jest.setup.js"],
      resolver: "react-native-worklets/jest/resolver",
      testMatch: [
        "<rootDir>/__tests__/*.test.js",
        "<rootDir>/src/{__tests__,components,hooks,navigation,screens,services}/**/*.test.js",
      ],
      ...COMMON_OPTIONS,
      transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES.join("|")}|`),
      ),
    },
  ],
};
