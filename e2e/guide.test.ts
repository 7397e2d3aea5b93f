import assert from "node:assert/strict";
import { test } from "node:test";
import type { Page } from "playwright-core";
import manifest from "../mobile/app.json";
import { setUpApp } from "./support/app";
import { assertNothingClipped } from "./support/clipping";
import { assertAccessible, button } from "./support/phone";
import { openFromMenu, text, watchServerCalls } from "./support/screens";
import { spokenBoard, swipe } from "./support/touch";

const TITLES = [
  "Deal a new island",
  "Read the tiles",
  "Know where to settle",
  "Keep the dice honest",
  "Share and scan",
];
const app = setUpApp();

/** Waits until the step is counted in the header and its words have come to rest on screen. */
async function atStep(page: Page, index: number) {
  await text(page, `Step ${index + 1} of 5`).waitFor();
  const heading = await page.getByRole("heading", { name: TITLES[index] }).elementHandle();
  await page.waitForFunction((element) => {
    const { x, width } = element.getBoundingClientRect();
    return Math.abs(x + width / 2 - element.ownerDocument.body.clientWidth / 2) < 1;
  }, heading);
}

async function walkGuide(page: Page, atEach?: (page: Page) => Promise<void>) {
  for (const index of TITLES.keys()) {
    await atStep(page, index);
    await atEach?.(page);
    await button(page, index < 4 ? "Next" : "Go to the board").tap();
  }
  await button(page, "Generate").waitFor();
}

test("a first launch with no network shows five steps, ends on Board, and is not repeated", async () => {
  const page = await app.open("/", { fresh: true, offline: true });
  const calls = watchServerCalls(page);
  await walkGuide(page, assertAccessible);
  assert.equal((await spokenBoard(page)).length, 19 + 9);
  await page.reload();
  await button(page, "Generate").waitFor();
  assert.deepEqual(calls, []);
});

test("steps are swiped both ways, Next goes on from there, and Skip ends the guide for good", async () => {
  const page = await app.open("/", { fresh: true });
  const [left, right] = [40, 320].map((x) => ({ x, y: 220 }));
  await atStep(page, 0);
  for (const [from, to, index] of [
    [right, left, 1],
    [left, right, 0],
    [right, left, 1],
  ] as const) {
    await swipe(page, [from, to]);
    await atStep(page, index);
  }
  await button(page, "Next").tap();
  await atStep(page, 2);
  await button(page, "Skip").tap();
  await button(page, "Generate").waitFor();
  await page.reload();
  await button(page, "Generate").waitFor();
});

test("acceptance 12: About replays the five steps from step 1, every time", async () => {
  const page = await app.open();
  await openFromMenu(page, "About");
  await text(page, /unofficial, independent companion/).waitFor();
  await text(page, `Version ${manifest.expo.version}`).waitFor();
  await assertAccessible(page);
  await button(page, "Replay guide").tap();
  await walkGuide(page);

  await openFromMenu(page, "About");
  await button(page, "Replay guide").tap();
  await atStep(page, 0);
});

test("About and the guide hold text at 200% in dark mode", async () => {
  const page = await app.open("/about", { textScale: 2, dark: true });
  await button(page, "Replay guide").waitFor();
  await assertNothingClipped(page);
  await button(page, "Replay guide").tap();
  await walkGuide(page, assertNothingClipped);
});
