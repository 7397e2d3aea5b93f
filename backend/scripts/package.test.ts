import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join, relative } from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { Client } from "../src/testing/client";
import { sampleScan } from "../src/testing/samples";
import { spawnBackend, tempFolder } from "../src/testing/spawnBackend";

const BACKEND = fileURLToPath(new URL("..", import.meta.url));

function filesIn(folder) {
  return readdirSync(folder, { recursive: true })
    .map((name) => join(folder, name))
    .filter((path) => statSync(path).isFile())
    .map((path) => relative(folder, path));
}

test("the tarball, installed with npm outside the checkout, serves the app and scans a photo", async (t) => {
  const printed = execFileSync("yarn", ["package"], { cwd: BACKEND, encoding: "utf8" });
  const home = tempFolder();
  execFileSync("npm", ["install", "--prefix", home, "--no-audit", printed.trim().split("\n").at(-1)], {
    cwd: home,
  });

  const enginesOf = (folder) => JSON.parse(readFileSync(join(folder, "package.json"), "utf8")).engines;
  assert.deepEqual(enginesOf(join(home, "node_modules/island-setup")), enginesOf(join(BACKEND, "..")));

  const backend = await spawnBackend({}, [join(home, "node_modules/.bin/island-setup")]);
  t.after(() => backend.stop());

  const page = await fetch(`${backend.url}/scan/align`, { headers: { Accept: "text/html" } });
  assert.match(await page.text(), /<script src="\/_expo\//);
  for (const file of filesIn(join(BACKEND, "dist/package/web"))) {
    assert.equal((await fetch(`${backend.url}/${file}`, { method: "HEAD" })).status, 200, file);
  }

  const { image, corners, tiles } = sampleScan();
  const guest = await new Client(backend.url).guest();
  const { body: job } = await guest.scan(image, { corners });
  const faces = (list) => list.map(({ terrain, number }) => ({ terrain, number }));
  assert.deepEqual(faces(job.suggestions), faces(tiles));
  assert.equal(await backend.stop(), 0);
});
