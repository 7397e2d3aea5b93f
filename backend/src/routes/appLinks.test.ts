import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { onEmbedded } from "../testing/databases";
import { serverForSuite } from "../testing/testServer";

const { ios, android } = JSON.parse(readFileSync(new URL("../../../mobile/app.json", import.meta.url))).expo;
const fingerprint = (pair) => Array(32).fill(pair).join(":");

onEmbedded("the association files", (database) => {
  const ANDROID_CERT_SHA256 = `${fingerprint("1A")}, ${"2b".repeat(32)}`;
  const server = serverForSuite({ ...database, APPLE_TEAM_ID: "ABCDE12345", ANDROID_CERT_SHA256 });

  test("iOS is told the app's id and the path of shared links", async () => {
    assert.deepEqual((await server.anyone.get("/.well-known/apple-app-site-association")).body, {
      applinks: {
        details: [{ appIDs: [`ABCDE12345.${ios.bundleIdentifier}`], components: [{ "/": "/b/*" }] }],
      },
    });
  });

  test("Android is told the app's package and each certificate, however that was written", async () => {
    const [{ relation, target }] = (await server.anyone.get("/.well-known/assetlinks.json")).body;
    assert.deepEqual(relation, ["delegate_permission/common.handle_all_urls"]);
    assert.deepEqual(target, {
      namespace: "android_app",
      package_name: android.package,
      sha256_cert_fingerprints: [fingerprint("1A"), fingerprint("2B")],
    });
  });
});
