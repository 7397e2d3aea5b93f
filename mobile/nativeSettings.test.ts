import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { test } from "node:test";

const UNSET = { EXPO_PUBLIC_API_URL: "", EXPO_PUBLIC_STAND_IN: "", PUBLIC_URL: "" };

function expo(command, settings) {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_DOTENV: "1", ...UNSET, ...settings };
  const args = [require.resolve("expo/bin/cli"), ...command.split(" ")];
  return spawnSync(process.execPath, args, { cwd: __dirname, env, encoding: "utf8" });
}

/** What the config plugins would write into the two native projects. */
function nativeSettings(settings) {
  const { stdout } = expo("config --type introspect --json", settings);
  const { ios, android } = JSON.parse(stdout)._internal.modResults;
  const [application] = android.manifest.manifest.application;
  const verifiedLinks = application.activity
    .flatMap((activity) => activity["intent-filter"] ?? [])
    .filter((filter) => filter.$?.["android:autoVerify"] === "true")
    .flatMap((filter) => filter.data.map(({ $ }) => $));
  return { ...ios, application: application.$, verifiedLinks };
}

const release = nativeSettings({ EXPO_PUBLIC_API_URL: " https://islands.example.com/ " });

test("iOS launches the app in a scene, and lets the share sheet save its picture", () => {
  assert.ok(release.infoPlist.UIApplicationSceneManifest.UISceneConfigurations);
  assert.match(release.infoPlist.NSPhotoLibraryAddUsageDescription, /Save Image/);
});

test("Android backs up no token or photo", () => {
  assert.equal(release.application["android:allowBackup"], "false");
});

test("both systems open the server's shared links in the app", () => {
  assert.deepEqual(release.entitlements["com.apple.developer.associated-domains"], [
    "applinks:islands.example.com",
  ]);
  assert.deepEqual(release.verifiedLinks, [
    { "android:scheme": "https", "android:host": "islands.example.com", "android:pathPrefix": "/b/" },
  ]);
});

test("links on another domain than the API's follow PUBLIC_URL", () => {
  const { entitlements, verifiedLinks } = nativeSettings({
    EXPO_PUBLIC_API_URL: "https://api.example.com",
    PUBLIC_URL: "https://links.example.com",
  });
  assert.deepEqual(entitlements["com.apple.developer.associated-domains"], ["applinks:links.example.com"]);
  assert.equal(verifiedLinks[0]["android:host"], "links.example.com");
});

for (const [platform, address] of [
  ["ios", ""],
  ["android", "http://localhost:3000"],
]) {
  test(`a release for ${platform} with ${address || "no API address"} fails, and names the setting`, () => {
    const { status, stderr } = expo(`export --platform ${platform} --output-dir dist/refused`, {
      EXPO_PUBLIC_API_URL: address,
    });
    assert.notEqual(status, 0);
    assert.match(stderr, /Set EXPO_PUBLIC_API_URL/);
  });
}
