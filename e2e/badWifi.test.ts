import assert from "node:assert/strict";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream/promises";
import { test, type TestContext } from "node:test";
import { setTimeout } from "node:timers/promises";
import sharp from "sharp";
import { setUpApp } from "./support/app";
import { confirmedBoard, goOn, reviewReading } from "./support/editor";
import { button, goOffline, goOnline, stored } from "./support/phone";
import { atStep, SAMPLE_PHOTO, scanToAlign, watchUploads } from "./support/scan";
import { text } from "./support/screens";

const BYTES_PER_SECOND = 20_000;
const app = setUpApp();

/** The server behind a slow uplink. Unlike the browser's own throttling, it has real socket buffers, which fill at once. */
async function slowWire(context: TestContext) {
  let carried = 0;
  async function* trickle(chunks: AsyncIterable<Buffer>) {
    for await (const chunk of chunks) {
      await setTimeout((1000 * chunk.length) / BYTES_PER_SECOND);
      carried += chunk.length;
      yield chunk;
    }
  }
  const wire = createServer((phone) => {
    const server = connect(Number(new URL(app.url).port), "127.0.0.1");
    // Either side may hang up first.
    void Promise.allSettled([pipeline(phone, trickle, server), pipeline(server, phone)]);
  }).listen(0, "127.0.0.1");
  context.after(() => void wire.close());
  await once(wire, "listening");
  return { url: `http://127.0.0.1:${wire.address().port}`, carried: () => carried };
}

/** The sample with a camera's grain, so that its upload is as large as a real photo's. */
async function grainyPhoto() {
  const { data, info } = await sharp(SAMPLE_PHOTO).resize(2000).toBuffer({ resolveWithObject: true });
  const noise = { type: "gaussian", mean: 128, sigma: 20 };
  const grain = sharp({ create: { width: info.width, height: info.height, channels: 3, noise } });
  return sharp(data)
    .composite([{ input: await grain.png().toBuffer(), blend: "overlay" }])
    .jpeg({ quality: 95 })
    .toBuffer();
}

test("an upload at 20 KB/s goes on past 15 seconds, and is read at the first try", async (context) => {
  const wire = await slowWire(context);
  const page = await app.open("/health");
  await page.goto(wire.url);
  const uploads = watchUploads(page);
  await scanToAlign(page, await grainyPhoto());
  const before = wire.carried();
  await button(page, "Continue").tap();
  await atStep(page, "Review");
  assert.ok(wire.carried() - before > 16 * BYTES_PER_SECOND, `Only ${wire.carried() - before} bytes`);
  assert.equal(uploads.length, 1);
});

test("a 502 says that the server is in trouble, and Retry goes on", async () => {
  const page = await app.open();
  await scanToAlign(page);
  await page.route("**/scans", (route) => route.fulfill({ status: 502, body: "<h1>Bad Gateway</h1>" }));
  await button(page, "Continue").tap();
  await text(page, "The server is in trouble").waitFor();
  assert.equal(await text(page, /wifi/).count(), 0);
  await page.unrouteAll();
  await button(page, "Retry").tap();
  await atStep(page, "Review");
});

test("Confirm's call outlasts a killed app and a server in trouble, and ends once it is answered", async () => {
  const page = await app.open();
  await reviewReading(page);
  await goOffline(page);
  await goOn(page, "Ports", "Confirm");
  await confirmedBoard(page);
  const { board } = await stored(page, "board");
  await page.goto("about:blank");
  await goOnline(page);

  const sent = [];
  await page.route("**/scans/reading/confirm", (route) => {
    sent.push(route.request().postDataJSON());
    return route.fulfill(sent.length === 1 ? { status: 502 } : { json: board });
  });
  await page.goto(app.url);
  await page.waitForFunction(() => !localStorage.getItem("island-setup/outbox").includes("confirmScan"));
  assert.deepEqual(sent, [board, board]);
});
