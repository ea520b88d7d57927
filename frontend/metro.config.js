const { getDefaultConfig } = require("expo/metro-config");
const publishMapWorker = require("./publishMapWorker");

publishMapWorker();

const config = getDefaultConfig(__dirname);

// expo-sqlite's web build is WebAssembly.
config.resolver.assetExts.push("wasm");

// These values are written into cached modules. Without this, a store build
// made after `npm start` would keep the simulator.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
    .sort(),
);

module.exports = config;
