import assert from "node:assert/strict";
import { test } from "node:test";
import { distance, HANDLE_POINTS, type Point, UPLOAD_LIMIT } from "@island/shared";
import type { Page } from "playwright-core";
import sharp from "sharp";
import { setUpApp } from "./support/app";
import { assertAccessible, button } from "./support/phone";
import {
  atStep,
  boardlessPhoto,
  draftOf,
  dragHandle,
  handle,
  SAMPLE_PHOTO,
  sampleTruth,
  scanToAlign,
  worstSlip,
} from "./support/scan";
import { centreOf, swipe } from "./support/touch";

const app = setUpApp();

/** Counts React's commits, through the hook that it offers to its developer tools. */
const COUNT_COMMITS = `window.commits = 0;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = { supportsFiber: true, inject: () => 1, onCommitFiberRoot: () => commits++ }`;

const KEEP_UPLOAD = `{
  const send = XMLHttpRequest.prototype.send;
  XMLHttpRequest.prototype.send = function (body) {
    if (body instanceof FormData) window.upload = body.get("image");
    send.call(this, body);
  };
}`;

function handlesOnScreen(page: Page) {
  return Promise.all(HANDLE_POINTS.map((_, index) => centreOf(handle(page, index))));
}

function assertMoved(from: Point, to: Point, by: Point) {
  assert.ok(distance(to, { x: from.x + by.x, y: from.y + by.y }) < 1.5, JSON.stringify({ from, to, by }));
}

test("the handles start on the island, and follow a finger singly or as a grid", async () => {
  const page = await app.open();
  await scanToAlign(page);
  await page.getByText("Island found").waitFor();
  await assertAccessible(page);
  const { corners } = await draftOf(page);
  assert.ok(worstSlip(corners, sampleTruth().corners) < 0.4);

  const start = await handlesOnScreen(page);
  await dragHandle(page, 2, { x: -24, y: 16 });
  await button(page, "Reset the handles").waitFor();
  const bent = await handlesOnScreen(page);
  bent.forEach((now, index) =>
    assertMoved(start[index], now, index === 2 ? { x: -24, y: 16 } : { x: 0, y: 0 }),
  );

  const middle = await centreOf(page.getByTestId("align-stage"));
  await swipe(page, [middle, { x: middle.x + 8, y: middle.y - 12 }]);
  await page.evaluate("new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)))");
  (await handlesOnScreen(page)).forEach((now, index) => assertMoved(bent[index], now, { x: 8, y: -12 }));

  await button(page, "Reset the handles").tap();
  await page.getByText("Island found").waitFor();
  assert.deepEqual((await draftOf(page)).corners, corners);
});

test("a drag redraws the grid without a React render", async () => {
  const page = await app.open();
  await page.addInitScript(COUNT_COMMITS);
  await page.reload();
  await scanToAlign(page);
  await page.waitForLoadState("networkidle");
  const from = await centreOf(handle(page, 3));
  const devtools = await page.context().newCDPSession(page);
  const touch = (type: "touchStart" | "touchMove", step: number) =>
    devtools.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: [{ x: from.x - 2 * step, y: from.y - 2 * step }],
    });
  const picture = () => page.getByTestId("align-stage").screenshot();

  await touch("touchStart", 0);
  const before = await picture();
  const commits = await page.evaluate<number>("commits");
  assert.ok(commits > 0);
  for (let step = 1; step <= 20; step++) await touch("touchMove", step);
  assert.ok(!before.equals(await picture()));
  assertMoved(from, await centreOf(handle(page, 3)), { x: -40, y: -40 });
  assert.equal(await page.evaluate("commits"), commits);
});

test("crossed handles block Continue and say why", async () => {
  const page = await app.open();
  await scanToAlign(page);
  const [first, , third] = await handlesOnScreen(page);
  await swipe(page, [first, { x: third.x - 30, y: third.y + 40 }]);
  await page.getByText("The handles are crossed.").waitFor();
  assert.ok(await button(page, "Continue").isDisabled());
  await assertAccessible(page);
  await button(page, "Reset the handles").tap();
  await page.getByText("Island found").waitFor();
  assert.ok(await button(page, "Continue").isEnabled());
});

test("with no island found the grid starts centred, and a handle can leave the photo", async () => {
  const page = await app.open();
  await scanToAlign(page, await boardlessPhoto());
  await page.getByText("Fit the grid to the tiles").waitFor();
  const handles = await handlesOnScreen(page);
  const middle = { x: (handles[0].x + handles[3].x) / 2, y: (handles[0].y + handles[3].y) / 2 };
  assertMoved(await centreOf(page.getByTestId("align-stage")), middle, { x: 0, y: 0 });

  await swipe(page, [handles[5], { x: 4, y: handles[5].y }]);
  await button(page, "Reset the handles").waitFor();
  assert.ok((await draftOf(page)).corners[5].x < 0);
  assert.ok(await button(page, "Continue").isEnabled());
  // The photo shrinks to bring the handle back within reach.
  await page.waitForFunction(
    (element) => element.getBoundingClientRect().x >= 16,
    await handle(page, 5).elementHandle(),
  );
});

test("a large sideways photo is turned upright, and uploaded small and without metadata", async () => {
  const truth = sampleTruth();
  const upright = await sharp(SAMPLE_PHOTO).resize(4000).toBuffer();
  const sideways = await sharp(upright)
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: "A private name" } })
    .jpeg({ quality: 95 })
    .toBuffer();
  const page = await app.open();
  await page.evaluate(KEEP_UPLOAD);
  await scanToAlign(page, sideways);
  const { corners } = await draftOf(page);
  assert.ok(worstSlip(corners, truth.corners) < 0.4);
  await button(page, "Continue").tap();
  await atStep(page, "Review");

  const upload = Buffer.from(
    await page.evaluate<number[]>("upload.arrayBuffer().then((bytes) => [...new Uint8Array(bytes)])"),
  );
  const { format, width, height, exif, xmp } = await sharp(upload).metadata();
  assert.deepEqual({ format, exif, xmp }, { format: "jpeg", exif: undefined, xmp: undefined });
  assert.ok(Math.max(width, height) <= UPLOAD_LIMIT.side && upload.length <= UPLOAD_LIMIT.bytes);
  const { job } = await draftOf(page);
  const islandShare = (handles: Point[]) => handles[2].x - handles[5].x;
  assert.ok(islandShare(job.corners) > 1.05 * islandShare(corners), "it is cropped");
  const numbers = (tiles: { number: number | null }[]) => tiles.map((tile) => tile.number);
  assert.deepEqual(numbers(job.suggestions), numbers(truth.tiles));
});
