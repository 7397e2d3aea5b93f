import assert from "node:assert/strict";
import { test } from "node:test";
import { ApiError } from "@island/shared";
import { createLog } from "../log";
import { deepPng } from "../testing/costlyPictures";
import { CENTRED_CORNERS, sampleScan } from "../testing/samples";
import { gatedPhoto, SCRIPTED_WORKER } from "../testing/testServer";
import { startRecognitionPool } from "./pool";

async function poolFor(t, options) {
  const pool = await startRecognitionPool({ threads: 1, ...options }, createLog("silent"));
  t.after(() => pool.close());
  return (image, signal = new AbortController().signal) =>
    pool.recognise({ image: Buffer.from(image), corners: CENTRED_CORNERS }, signal);
}

test("a stuck worker is replaced, and the scan behind it gets its own full time", async (t) => {
  const deadlines = [];
  const startDeadline = () => deadlines[deadlines.push(new AbortController()) - 1].signal;
  const recognise = await poolFor(t, { filename: SCRIPTED_WORKER, startDeadline });
  const gate = gatedPhoto("hang");
  const [stuck, next] = [recognise(gate.photo), recognise("board")];
  await gate.reached();
  assert.equal(deadlines.length, 1);
  deadlines[0].abort();
  await assert.rejects(stuck, { code: "unavailable" });
  assert.equal((await next).status, "review");
  assert.equal(deadlines.length, 2);
});

test("a scan that is abandoned while it waits never reaches a worker", async (t) => {
  const recognise = await poolFor(t, { filename: SCRIPTED_WORKER });
  const [gate, cancel] = [gatedPhoto(), new AbortController()];
  const [first, second] = [recognise(gate.photo), recognise("exit", cancel.signal)];
  await gate.reached();
  cancel.abort(new Error("Gone"));
  gate.open();
  await Promise.all([first, assert.rejects(second, /Gone/)]);
});

test("the real recogniser's refusals keep their cause across the thread", async (t) => {
  const recognise = await poolFor(t);
  for (const [image, code] of [
    ["not a picture at all", "unsupported_media"],
    [sampleScan().image.subarray(0, 5000), "damaged_image"],
    [await deepPng(16_385, 8), "too_large"],
  ]) {
    await assert.rejects(recognise(image), (error) => error instanceof ApiError && error.code === code);
  }
});
