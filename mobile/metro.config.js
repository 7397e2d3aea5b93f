/* eslint-disable @typescript-eslint/no-require-imports */
const { getConfig } = require("expo/config");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The web build has the app's config inlined and cached, and would keep an earlier build's version and settings.
config.cacheVersion += JSON.stringify(getConfig(__dirname, { isPublicConfig: true }).exp);

/** A phone's release has no dev server to find the API beside, and both systems refuse it plain http. */
function requireApiAddress() {
  const { EXPO_PUBLIC_API_URL, EXPO_PUBLIC_STAND_IN } = process.env;
  if (EXPO_PUBLIC_STAND_IN === "1" || EXPO_PUBLIC_API_URL?.trim().startsWith("https://")) return;
  throw new Error(
    "A release for a phone needs the API's https address. Set EXPO_PUBLIC_API_URL, such as https://islands.example.com.",
  );
}

// Metro asks this once for each bundle, cached or not. The app's config is never told the platform or the mode.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entries, bundle, getDependencies) => {
  if (!bundle.dev && bundle.platform !== "web") requireApiAddress();
  return getTransformOptions(entries, bundle, getDependencies);
};

module.exports = config;
