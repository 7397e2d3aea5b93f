import assert from "node:assert/strict";
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { onEmbedded } from "../testing/databases";
import { sampleBoard } from "../testing/samples";
import { tempFolder } from "../testing/spawnBackend";
import { serverForSuite } from "../testing/testServer";

const PAGE = "<!doctype html><title>The app</title>";
const WEB_DIR = join(tempFolder(), ".hidden", "web");
mkdirSync(join(WEB_DIR, "_expo/static"), { recursive: true });
writeFileSync(join(WEB_DIR, "index.html"), PAGE);
for (const file of ["_expo/static/app-1a2b.js", "canvaskit.wasm"])
  writeFileSync(join(WEB_DIR, file), "0".repeat(5000));

onEmbedded("the web app", (database) => {
  const server = serverForSuite({ ...database, WEB_DIR, PUBLIC_URL: "https://island.example/" });
  const browse = (path) => server.anyone.with({ Accept: "text/html,*/*;q=0.8" }).get(path);

  test("a browser gets the app on each screen's address, under a policy that lets it run on plain http", async () => {
    for (const path of ["/", "/analysis", "/account", "/open?code=ABCDEFGH", "/scan", "/scan/align"]) {
      const { body, headers } = await browse(path);
      assert.deepEqual([body, headers.get("Cache-Control")], [PAGE, "no-cache"], path);
      assert.match(headers.get("Content-Security-Policy"), /script-src 'self' 'wasm-unsafe-eval'/);
      assert.doesNotMatch(headers.get("Content-Security-Policy"), /upgrade-insecure/);
    }
  });

  test("the API's routes, missing files and programs do not get the app", async () => {
    assert.equal((await browse("/quota")).status, 401);
    assert.equal((await browse("/_expo/static/old.js")).status, 404);
    for (const unset of ["apple-app-site-association", "assetlinks.json"])
      assert.equal((await browse(`/.well-known/${unset}`)).status, 404);
    assert.equal((await server.anyone.get("/nowhere")).body.error.code, "not_found");
  });

  test("big files are compressed, and cached for good only when their names hold a hash", async () => {
    const [{ headers: script }, { headers: wasm }] = [
      await browse("/_expo/static/app-1a2b.js"),
      await browse("/canvaskit.wasm"),
    ];
    assert.match(script.get("Cache-Control"), /immutable/);
    assert.deepEqual([wasm.get("Cache-Control"), wasm.get("Content-Type")], ["no-cache", "application/wasm"]);
    assert.ok(script.has("Content-Encoding") && wasm.has("Content-Encoding") && wasm.has("ETag"));
  });

  test("a range beyond a file's end is no server error", async () => {
    assert.equal((await server.anyone.with({ Range: "bytes=9000-" }).get("/canvaskit.wasm")).status, 400);
  });

  test("a link starts with PUBLIC_URL, and its page offers the browser too", async () => {
    const { body } = await (await server.anyone.guest()).post("/codes", sampleBoard());
    assert.equal(body.url, `https://island.example/b/${body.code}`);
    assert.ok((await browse(`/b/${body.code}`)).body.includes(`href="/open?code=${body.code}"`));
  });
});
