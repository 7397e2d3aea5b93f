import assert from "node:assert/strict";
import { once } from "node:events";
import { request } from "node:http";
import { test } from "node:test";
import { eq } from "drizzle-orm";
import { scans } from "../db/schema";
import { MAX_IMAGE_BYTES } from "../middleware/upload";
import { deleteExpired } from "../services/expiry";
import { tally } from "../testing/client";
import { onEachDatabase } from "../testing/databases";
import { CENTRED_CORNERS, sampleBoard } from "../testing/samples";
import { gatedPhoto, serverForSuite } from "../testing/testServer";
import { MAX_WAITING_SCANS } from "../workers/pool";

onEachDatabase("scans", (database) => {
  const server = serverForSuite(database);
  const stored = async (id) => (await server.context.db.select().from(scans).where(eq(scans.id, id)))[0];
  const times = (count, call) => Array.from({ length: count }, call);

  test("a scan is read back and confirmed, which deletes its photo and refunds nothing", async () => {
    const guest = await server.anyone.guest();
    const { body: job } = await guest.scan("board");
    assert.deepEqual((await guest.get(`/scans/${job.id}`)).body, job);
    const photo = await guest.get(job.imageUrl);
    assert.deepEqual([photo.body, photo.headers.get("Cache-Control")], ["board", "no-store"]);

    assert.equal(
      (await guest.post(`/scans/${job.id}/confirm`, { ...sampleBoard(), harbors: [] })).status,
      422,
    );
    assert.ok((await stored(job.id)).photo);
    for (const attempt of ["first", "retry"]) {
      const { body: board } = await guest.post(`/scans/${job.id}/confirm`, sampleBoard());
      assert.deepEqual(board, { ...sampleBoard(), source: "scan" }, attempt);
    }
    assert.deepEqual((await guest.get(`/scans/${job.id}`)).body, {
      ...job,
      status: "confirmed",
      imageUrl: null,
    });
    assert.equal((await stored(job.id)).photo, null);
    assert.equal((await guest.scan("board")).body.error.code, "quota_exhausted");
  });

  test("a failed scan gives its reason, stores no photo and is free", async () => {
    const guest = await server.anyone.guest();
    const { body: job } = await guest.scan("blank");
    assert.deepEqual([job.status, job.suggestions, job.imageUrl], ["failed", [], null]);
    assert.equal(job.reason, "No tokens can be seen.");
    assert.equal((await guest.post(`/scans/${job.id}/confirm`, sampleBoard())).status, 200);
    assert.equal(await guest.used(), 0);
  });

  test("another guest or account gets nothing of a scan, even with its key", async () => {
    const owner = await server.anyone.guest();
    const { body: job } = await owner.scan("board", { key: "k" });
    for (const other of [await server.anyone.guest(), await server.anyone.signUp()]) {
      assert.equal((await other.get(`/scans/${job.id}`)).status, 404);
      assert.equal((await other.get(job.imageUrl)).status, 404);
      assert.equal((await other.post(`/scans/${job.id}/confirm`, sampleBoard())).status, 404);
      assert.notEqual((await other.scan("board", { key: "k" })).body.id, job.id);
    }
    assert.equal((await owner.get(job.imageUrl)).status, 200);
  });

  test("a repeated key returns the first job and is charged once, even in a race", async () => {
    for (const owner of [await server.anyone.guest(), await server.anyone.signUp()]) {
      const answers = await Promise.all(times(8, () => owner.scan("board", { key: "once" })));
      answers.push(await owner.scan("board", { key: "once" }));
      assert.deepEqual(tally(answers), { 200: 9 });
      assert.equal(new Set(answers.map(({ body }) => body.id)).size, 1);
      assert.equal(await owner.used(), 1);
    }
  });

  test("racing scans never pass the allowance", async () => {
    const [guest, account] = [await server.anyone.guest(), await server.anyone.signUp()];
    assert.deepEqual(tally(await Promise.all(times(9, () => guest.scan("board")))), { 200: 1, 403: 8 });
    assert.deepEqual(tally(await Promise.all(times(9, () => account.scan("board")))), { 200: 5, 403: 4 });
  });

  test("bad handles, an empty file and an oversized one are refused for free", async () => {
    const guest = await server.anyone.guest();
    const refusals = [
      [422, /crossed/, guest.scan("board", { corners: CENTRED_CORNERS.toReversed() })],
      [422, /too close/, guest.scan("board", { corners: CENTRED_CORNERS.map(() => ({ x: 0.5, y: 0.5 })) })],
      [400, /corners/, guest.scan("board", { corners: CENTRED_CORNERS.slice(1) })],
      [400, /empty/, guest.scan("")],
      [400, /field image/, guest.post("/scans", {})],
      [400, /Idempotency-Key/, guest.scan("board", { key: "k".repeat(201) })],
      [413, /15 MB/, guest.scan(new Uint8Array(MAX_IMAGE_BYTES + 1))],
      [413, /15 MB/, guest.scan(new Uint8Array(2 * MAX_IMAGE_BYTES))],
    ];
    for (const [expected, cause, answer] of refusals) {
      const { status, body } = await answer;
      assert.equal(status, expected);
      assert.match(body.error.message, cause);
    }
    assert.equal((await guest.scan(new Uint8Array(MAX_IMAGE_BYTES))).status, 200);
  });

  test("an oversized upload is refused before it ends, with or without a declared length", async () => {
    const { token } = (await server.anyone.guest()).session;
    for (const length of [{ "Content-Length": 3 * MAX_IMAGE_BYTES }, {}]) {
      const headers = {
        ...length,
        Authorization: `Bearer ${token}`,
        "Content-Type": "multipart/form-data; boundary=b",
      };
      const upload = request(`${server.url}/scans`, { method: "POST", headers });
      upload.write('--b\r\nContent-Disposition: form-data; name="image"; filename="board.jpg"\r\n\r\n');
      upload.write(new Uint8Array(2 * MAX_IMAGE_BYTES));
      const [{ statusCode }] = await once(upload, "response");
      upload.destroy();
      assert.equal(statusCode, 413);
    }
  });

  test("a worker that dies or throws charges nothing, and the retry succeeds", async () => {
    const guest = await server.anyone.guest();
    for (const fault of ["exit", "exit", "exit", "throw"]) {
      assert.equal((await guest.scan(fault, { key: "k" })).status, 503);
    }
    assert.equal((await guest.scan("board", { key: "k" })).body.status, "review");
    assert.equal((await guest.get("/health")).status, 200);
  });

  test("a full recogniser refuses the next scan and finishes those waiting", async () => {
    const [guest, gate] = [await server.anyone.guest(), gatedPhoto()];
    const admitted = 2 + MAX_WAITING_SCANS;
    const answers = times(admitted + 1, () => guest.scan(gate.photo, { key: "k" }));
    assert.equal((await Promise.race(answers)).body.error.code, "recogniser_busy");
    gate.open();
    assert.deepEqual(tally(await Promise.all(answers)), { 200: admitted, 503: 1 });
  });

  test("the bytes held for uploads are bounded, and given back", async () => {
    const [guest, gate] = [await server.anyone.guest(), gatedPhoto()];
    const largest = Buffer.alloc(MAX_IMAGE_BYTES, gate.photo);
    const answers = times(25, () => guest.scan(largest, { key: "k" }));
    assert.equal((await Promise.race(answers)).body.error.code, "recogniser_busy");
    gate.open();
    assert.ok(tally(await Promise.all(answers))[200] >= 20);
    assert.equal((await guest.scan(largest, { key: "k" })).status, 200);
  });

  test("a cancelled scan is not charged", async () => {
    const [guest, gate, cancel] = [await server.anyone.guest(), gatedPhoto(), new AbortController()];
    const answer = guest.scan(gate.photo, { signal: cancel.signal });
    await gate.reached();
    cancel.abort();
    await assert.rejects(answer);
    await guest.get("/health");
    gate.open();
    await Promise.all(times(4, () => guest.scan("blank")));
    assert.equal(await guest.used(), 0);
  });

  test("a photo lasts 24 hours, and its scan stays charged", async () => {
    const guest = await server.anyone.guest();
    const [{ body: failed }, { body: job }] = [await guest.scan("blank"), await guest.scan("board")];
    server.advance(23.9);
    await deleteExpired(server.context);
    assert.equal((await guest.get(job.imageUrl)).status, 200);

    server.advance(0.2);
    assert.equal((await guest.get(job.imageUrl)).status, 404);
    assert.deepEqual((await guest.get(`/scans/${job.id}`)).body, { ...job, imageUrl: null });
    await deleteExpired(server.context);
    assert.deepEqual(
      [(await stored(job.id)).photo, await stored(failed.id), await guest.used()],
      [null, undefined, 1],
    );
  });
});
