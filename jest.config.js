import { availableParallelism } from "node:os";

const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "immer",
  "react-redux",
  "@reduxjs",
];

function createProject(platform, overrides) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/test"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "^@assets/(.*)$": "<rootDir>/assets/$1",
      "^@test/(.*)$": "<rootDir>/test/$1",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    ...overrides,
  };
}

export default {
  testTimeout: 60_000,
  // The default, one worker less than the cores, would leave a 2-core machine with one.
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    createProject("ios"),
    // Only screens, components, hooks and adapters can differ between the platforms.
    createProject("android", {
      testMatch: ["<rootDir>/src/{screens,components,hooks,services}/**/*.test.js"],
    }),
  ],
};
