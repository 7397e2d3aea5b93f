const UNCOMPILED =
  "(jest-)?react-native|@react-native|expo|@expo|@shopify/react-native-skia|standard-navigation";

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/src/**/*.test.tsx"],
  testEnvironment: "@shopify/react-native-skia/jestEnv.js",
  resolver: "react-native-worklets/jest/resolver.js",
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED}))`],
  setupFiles: ["react-native-gesture-handler/jestSetup.js", "<rootDir>/src/testing/nativeMocks.ts"],
});

module.exports = { projects: ["ios", "android"].map(onPhone), testTimeout: 180_000 };
