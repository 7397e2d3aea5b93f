import assert from "node:assert/strict";
import { isAbsolute } from "node:path";
import { test } from "node:test";
import { readSettings } from "./settings";

test("no setting is needed, and a blank one counts as unset", () => {
  const settings = readSettings({ PORT: " ", DATABASE_URL: "" });
  assert.deepEqual([settings.PORT, settings.TRUST_PROXY, settings.DATABASE_URL], [3000, 0, undefined]);
  assert.ok(isAbsolute(settings.DATA_DIR));
});

test("addresses are taken as people write them", () => {
  const { PUBLIC_URL, CORS_ORIGINS } = readSettings({
    PUBLIC_URL: "https://island.example/ ",
    CORS_ORIGINS: "https://A.example/, http://b.example:8081",
  });
  assert.equal(PUBLIC_URL, "https://island.example");
  assert.deepEqual(CORS_ORIGINS, ["https://a.example", "http://b.example:8081"]);
});

test("production does not fall back on the embedded database", () => {
  assert.throws(() => readSettings({ NODE_ENV: "production" }), /DATABASE_URL: Required/);
});

test("every bad setting is named", () => {
  const bad = {
    PORT: "http",
    DATABASE_URL: "mysql://x",
    PUBLIC_URL: "javascript:x",
    CORS_ORIGINS: "*",
    TRUST_PROXY: "true",
    RATE_LIMIT_SCALE: "0",
    WEB_DIR: "no/such/folder",
    APPLE_TEAM_ID: "My team",
    ANDROID_CERT_SHA256: "AB:CD",
  };
  assert.throws(() => readSettings(bad), new RegExp(Object.keys(bad).join(".*"), "s"));
});
