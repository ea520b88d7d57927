const SHIPPED_UNTRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@react-navigation",
  "@reduxjs",
  "@maplibre",
  "chroma-js",
  "immer",
  "react-redux",
  "@exodus",
  "encoding-sniffer",
  "txml",
  "fit-file-parser",
];

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
  transformIgnorePatterns: [
    `/node_modules/(?!${SHIPPED_UNTRANSPILED.join("|")})`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = {
  testTimeout: 120_000,
  // The app is built to keep its retry and cache timers running.
  forceExit: true,
  projects: [
    project("ios", ["<rootDir>/test/**/*.test.{ts,tsx}"]),
    project("android", ["<rootDir>/test/**/*.native.test.{ts,tsx}"]),
  ],
};
