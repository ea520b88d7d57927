const { availableParallelism } = require("node:os");

const NEED_BABEL = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@maplibre",
];
const PLAIN_MODULES = [
  "@exodus",
  "@react-navigation",
  "@reduxjs",
  "encoding-sniffer",
  "immer",
  "react-native-chart-kit",
  "react-redux",
  "txml",
];

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
  transform: {
    [`/node_modules/(${PLAIN_MODULES.join("|")})/.*\\.js$`]:
      "<rootDir>/test/support/toCommonJs.js",
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${[...NEED_BABEL, ...PLAIN_MODULES].join("|")})`,
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = {
  testTimeout: 120_000,
  // Jest would use one of two cores.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    project("ios", ["<rootDir>/test/**/*.test.{ts,tsx}"]),
    project("android", ["<rootDir>/test/**/*.native.test.{ts,tsx}"]),
  ],
};
