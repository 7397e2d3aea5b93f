import assert from "node:assert/strict";
import { test } from "node:test";
import type { Page } from "playwright-core";
import { setUpApp } from "./support/app";
import { assertNothingClipped } from "./support/clipping";
import { DOUBTFUL, key, reviewReading, see } from "./support/editor";
import { button, goOnline } from "./support/phone";
import { boardlessPhoto, choosePhoto, reopenScan, scansLeft, scanToReview } from "./support/scan";

const app = setUpApp();

const LARGE = { screen: "small", textScale: 2 } as const;

/** Taps each button in turn, having checked the screen that offers it. */
async function walk(page: Page, ...names: string[]) {
  for (const name of names) {
    await button(page, name).waitFor();
    await assertNothingClipped(page);
    for (const picture of await page
      .getByTestId(/^(board|align-stage)$/)
      .filter({ visible: true })
      .all())
      assert.ok((await picture.boundingBox()).height >= 120, `the picture has room above ${name}`);
    await button(page, name).tap();
  }
}

test("at 200% on a small phone, nothing is clipped in Start, Align and their failures", async () => {
  const page = await app.open("/scan", { ...LARGE, offline: true });
  await see(page, "Needs a connection");
  await assertNothingClipped(page);
  await choosePhoto(page, await boardlessPhoto());
  await walk(page, "Continue");
  await see(page, "Needs a connection");
  await goOnline(page);
  await page.route("**/scans", () => {}, { times: 1 });
  const sent = page.waitForRequest("**/scans");
  await walk(page, "Retry");
  await sent;
  await walk(page, "Cancel", "Continue", "Enter by hand");
  await key(page, "mountain").tap();
  await assertNothingClipped(page);
});

test("at 200% on a small phone, nothing is clipped in Review, Ports and Confirm", async () => {
  const reading = { tiles: { 0: { number: 10 }, 16: DOUBTFUL }, harbors: { 28: DOUBTFUL } };
  const page = await reviewReading(await app.open("/", LARGE), reading);
  await walk(page, "Change", "Swap", "Cancel swap", "Done", "Continue");
  await walk(page, "Move", "Cancel move", "Yes", "Classic frame", "Cancel", "Continue");
  await page.getByTestId("more-below").waitFor();
  await walk(page, "Apply fix", "Confirm", "Analyze this board");
});

test("at 200% on a small phone, nothing is clipped once the scans are used", async () => {
  const page = await app.open("/", LARGE);
  await scanToReview(page);
  await reopenScan(page);
  await scansLeft(page, 0);
  await walk(page, "Discard this scan", "Discard", "Enter by hand", "Back");
});
