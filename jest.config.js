const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const ES_MODULE_PACKAGES = ["uuid"];

const ENTRY_TESTS = "<rootDir>/__tests__/*.test.js";

const COMMON_OPTIONS = {
  modulePathIgnorePatterns: ["<rootDir>/server"],
  moduleNameMapper: {
    // Jest's resolver misreads the two-wildcard pattern in chrono-node's exports.
    "^chrono-node/en$": require.resolve("chrono-node/en"),
    // Metro uses this source, in which Babel can find the worklets; Jest would use the CommonJS build.
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
};

function createNativeProject(platform, testMatch) {
  return {
    ...COMMON_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    fakeTimers: { enableGlobally: true },
    setupFiles: ["<rootDir>/jest.setup.js"],
    resolver: "react-native-worklets/jest/resolver",
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES.join("|")}|`),
    ),
  };
}

module.exports = {
  testTimeout: 60_000,
  watchman: false,
  projects: [
    {
      // Rules, storage and sync import nothing from React Native, so they run in plain Node.
      ...COMMON_OPTIONS,
      displayName: "logic",
      testEnvironment: "node",
      testMatch: [
        "<rootDir>/src/{api,db,domain,store,sync}/**/*.test.js",
        "<rootDir>/dev/**/*.test.js",
      ],
    },
    createNativeProject("ios", [
      ENTRY_TESTS,
      "<rootDir>/src/{components,hooks,navigation,screens,services}/**/*.test.js",
    ]),
    createNativeProject("android", [ENTRY_TESTS]),
  ],
};
