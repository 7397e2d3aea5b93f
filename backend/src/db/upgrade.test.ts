import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { after, before, test } from "node:test";
import { brotliDecompressSync } from "node:zlib";
import { PGlite } from "@electric-sql/pglite";
import { createLog } from "../log";
import { onEachDatabase, onPostgres } from "../testing/databases";
import { runSql } from "../testing/scratchDatabase";
import { tempFolder } from "../testing/spawnBackend";
import { startTestServer } from "../testing/testServer";
import { openEmbedded } from "./embedded";
import { openPostgres } from "./postgres";

const FIXTURES = new URL("../../fixtures/1.0.0/", import.meta.url);
const LATER_MIGRATION =
  "insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 4102444800000)";

const fixture = (name) => brotliDecompressSync(readFileSync(new URL(`${name}.br`, FIXTURES)));
const sha256 = (bytes) => createHash("sha256").update(bytes).digest("hex");
const restoreDump = (url) => runSql(url, String(fixture("postgres.sql")));

function restoreFolder(dataDir) {
  execFileSync("tar", ["-xf", "-"], { cwd: dataDir, input: fixture("pglite.tar") });
  return dataDir;
}

function contentsOf(folder) {
  return readdirSync(folder, { recursive: true })
    .sort()
    .map((name) => join(folder, name))
    .map((path) => [path, statSync(path).isFile() && sha256(readFileSync(path))]);
}

onEachDatabase("what release 1.0.0 stored", (database) => {
  const stored = JSON.parse(fixture(database.DATA_DIR ? "pglite.json" : "postgres.json"));
  const holderOf = ({ session }) => server.anyone.with({ Authorization: `Bearer ${session.token}` });
  let server;
  before(async () => {
    await (database.DATA_DIR ? restoreFolder(database.DATA_DIR) : restoreDump(database.DATABASE_URL));
    server = await startTestServer(database, undefined, Date.parse(stored.writtenAt));
  });
  after(() => server.stop());

  test("its tokens get the allowances, codes and scans that they got then", async () => {
    for (const owner of [stored.account, stored.guest]) {
      assert.deepEqual([owner.answers["/quota"].used, Object.keys(owner.answers).length], [1, 3]);
      for (const [path, answer] of Object.entries(owner.answers))
        assert.deepEqual((await holderOf(owner).get(path)).body, answer);
      const [{ code, boardJson }] = owner.answers["/me/codes"];
      assert.deepEqual((await server.anyone.get(`/codes/${code}`)).body, { ...boardJson, source: "code" });
    }
    const photo = await fetch(server.url + stored.photo.url, { headers: holderOf(stored.guest).headers });
    assert.equal(sha256(Buffer.from(await photo.arrayBuffer())), stored.photo.sha256);
  });

  test("every account signs in with its password and no other, also one whose domain has no ending", async () => {
    assert.ok(stored.credentials.some(({ email }) => email === "typo@gmail"));
    for (const { email, password } of stored.credentials) {
      await server.anyone.signIn(email.replace("xn--bcher-kva", "Bücher"), password);
      assert.equal((await server.anyone.post("/auth/signin", { email, password: "wrong" })).status, 401);
    }
  });

  test("the guest returns with its trial used, and its scan's key still holds", async () => {
    const guest = await server.anyone.guest(stored.guest.session.deviceId);
    assert.equal((await guest.scan("board")).status, 403);
    assert.equal((await guest.scan("board", { key: stored.idempotencyKey })).body.imageUrl, stored.photo.url);
  });

  test("a board whose time has 62,000 decimals opens", async () => {
    const { body } = await server.anyone.get(`/codes/${stored.codeWithLongTime}`);
    assert.equal(body.createdAt, "2025-03-01T18:00:00.111111111+01:00");
  });
});

for (const [kind, complaint, spoil] of [
  [
    "of a newer release",
    /is from a newer release/,
    (folder) =>
      PGlite.create(folder).then((client) => client.exec(LATER_MIGRATION).then(() => client.close())),
  ],
  [
    "of a newer PostgreSQL",
    /cannot be read.*incompatible/,
    (folder) => writeFileSync(join(folder, "PG_VERSION"), "99\n"),
  ],
  ["without its version", /cannot be read.*PG_VERSION/, (folder) => rmSync(join(folder, "PG_VERSION"))],
  [
    "that is damaged",
    /cannot be read.*pg_control/,
    (folder) => writeFileSync(join(folder, "global/pg_control"), ""),
  ],
]) {
  test(`a PGlite folder ${kind} is refused, and not a byte of it changes`, async () => {
    const dataDir = restoreFolder(tempFolder());
    await spoil(join(dataDir, "pglite"));
    const contents = contentsOf(dataDir);
    await assert.rejects(openEmbedded(dataDir), complaint);
    assert.deepEqual(contentsOf(dataDir), contents);
  });
}

onPostgres("a database of a newer release", ({ DATABASE_URL }) => {
  test("is refused, and not migrated", async () => {
    const columns = async () =>
      (await runSql(DATABASE_URL, "select from information_schema.columns")).rowCount;
    await restoreDump(DATABASE_URL);
    await runSql(DATABASE_URL, LATER_MIGRATION);
    const columnsBefore = await columns();
    await assert.rejects(openPostgres(DATABASE_URL, createLog("silent")), /is from a newer release/);
    assert.equal(await columns(), columnsBefore);
  });
});
