import assert from "node:assert/strict";
import { once } from "node:events";
import { mkdirSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { after, before, test } from "node:test";
import { Client } from "./testing/client";
import { onEachDatabase } from "./testing/databases";
import { sampleBoard, sampleScan } from "./testing/samples";
import { spawnBackend } from "./testing/spawnBackend";
import { eventually } from "./testing/testServer";

onEachDatabase("the process", (database) => {
  const start = () => spawnBackend({ ...database, RATE_LIMIT_SCALE: "1000", SCAN_WORKERS: "1" });
  let backend;
  before(async () => {
    if (database.DATA_DIR) {
      // What a kill during the very first start leaves behind.
      mkdirSync(join(database.DATA_DIR, "pglite.new"));
      writeFileSync(join(database.DATA_DIR, "pglite.new/PG_VERSION"), "");
    }
    backend = await start();
  });
  after(() => backend.stop());

  test("after kill -9 during writes, everything acknowledged is there", async () => {
    const anyone = new Client(backend.url);
    const guest = await anyone.guest();
    const { image, corners } = sampleScan();
    const [codes, accounts, jobs] = [[], [], []];
    const untilKilled = async (write) => {
      for (;;) await write();
    };
    const writers = Promise.allSettled([
      untilKilled(async () => codes.push((await guest.post("/codes", sampleBoard(codes.length))).body.code)),
      untilKilled(async () => accounts.push(await anyone.signUp())),
      untilKilled(async () => {
        const owner = await anyone.guest();
        jobs.push([owner, (await owner.scan(image, { corners })).body]);
      }),
    ]);
    await eventually(() => [codes, accounts, jobs].every((written) => written.length >= 3));
    await backend.stop("SIGKILL");
    await writers;

    backend = await start();
    for (const code of codes)
      assert.equal((await guest.at(backend.url).delete(`/codes/${code}`)).status, 204);
    for (const account of accounts) assert.equal((await account.at(backend.url).get("/quota")).status, 200);
    await anyone.at(backend.url).signIn(accounts.at(-1).session.email);
    for (const [owner, job] of jobs) {
      assert.deepEqual((await owner.at(backend.url).get(`/scans/${job.id}`)).body, job);
      assert.equal((await owner.at(backend.url).get(job.imageUrl)).status, 200);
      assert.equal(await owner.at(backend.url).used(), 1);
    }
  });

  if (database.DATA_DIR) {
    test("a second process on the same DATA_DIR is refused, and the first goes on", async () => {
      await assert.rejects(
        start(),
        /code 1: Island Setup cannot start\. DATA_DIR .* is in use by another process/,
      );
      await new Client(backend.url).guest();
    });
  }

  test("SIGTERM finishes a request in flight", async () => {
    const { token } = (await new Client(backend.url).guest()).session;
    const saving = request(`${backend.url}/codes`, {
      method: "POST",
      headers: { Authorization: `Bearer ${token}`, Expect: "100-continue" },
    });
    await once(saving, "continue");
    const stopped = backend.stop("SIGTERM");
    await eventually(() =>
      fetch(`${backend.url}/health`).then(
        () => false,
        () => true,
      ),
    );
    const [response] = await once(saving.end(JSON.stringify(sampleBoard())), "response");
    assert.equal((await json(response)).code.length, 8);
    assert.equal(await stopped, 0);
  });
});
