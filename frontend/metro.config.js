const { getDefaultConfig } = require("expo/metro-config");
const publishMapWorker = require("./publishMapWorker");

publishMapWorker();

const config = getDefaultConfig(__dirname);

// expo-sqlite's web build is WebAssembly.
config.resolver.assetExts.push("wasm");

// These list a file both in `exports` and in an older field, which Metro would apply first and then warn of.
const RESOLVED_BY_EXPORTS = ["@exodus/bytes/utf16.js", "@noble/hashes/crypto"];
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    RESOLVED_BY_EXPORTS.includes(name)
      ? { ...context, mainFields: ["main"] }
      : context,
    name,
    platform,
  );

// These values are written into cached modules. Without this, a store build
// made after a trial one would keep its address and its simulator.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
    .sort(),
);

module.exports = config;
