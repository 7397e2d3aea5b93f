// eslint-disable-next-line @typescript-eslint/no-require-imports
const { getDefaultConfig } = require("expo/metro-config");

/** What app.config.ts reads. */
const SETTINGS = ["EXPO_PUBLIC_API_URL", "EXPO_PUBLIC_STAND_IN", "PORT"];

const config = getDefaultConfig(__dirname);

// The web build has the app's config inlined and cached, and would keep an earlier build's settings.
config.cacheVersion += SETTINGS.filter((name) => process.env[name]).map(
  (name) => `${name}=${process.env[name]}`,
);

module.exports = config;
