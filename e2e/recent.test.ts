import assert from "node:assert/strict";
import { test } from "node:test";
import type { Page } from "playwright-core";
import { RECENT_LIMITS } from "../mobile/src/lib/recent/tables";
import { setUpApp } from "./support/app";
import { assertNothingClipped } from "./support/clipping";
import { confirmedBoard, goOn, reviewReading } from "./support/editor";
import { assertAccessible, button, goOffline, stored } from "./support/phone";
import { openFromMenu, shareCode, text } from "./support/screens";
import { launchWithVersionOne, waitForStoredPhotos } from "./support/storage";
import { spokenBoard } from "./support/touch";

const app = setUpApp();

function cards(page: Page, ending = "") {
  return button(page, new RegExp(`^Board: .*${ending}$`));
}

async function generate(page: Page, times: number) {
  for (let count = 0; count < times; count++) await button(page, "Generate").tap();
}

test("a board that was set up outlasts any number of Generates and a restart, offline, with its setup", async () => {
  const page = await app.open("/health", { offline: true });
  await launchWithVersionOne(page);
  const board = await spokenBoard(page);
  const { placements } = await stored(page, "board");
  await generate(page, RECENT_LIMITS.unused + 2);
  await page.reload();

  await openFromMenu(page, "Recent boards");
  await cards(page).locator("img").nth(RECENT_LIMITS.unused).waitFor();
  const pictures = await cards(page)
    .locator("img")
    .evaluateAll((all) => all.map(({ src }) => src));
  assert.equal(new Set(pictures).size, RECENT_LIMITS.unused + 1);
  await assertAccessible(page);
  await cards(page, "1 settlement").tap();
  assert.deepEqual(await spokenBoard(page), board);
  assert.deepEqual((await stored(page, "board")).placements, placements);
});

test("an unused board is removed at once, and a used one after a question", async () => {
  const page = await app.open("/health", { offline: true, textScale: 2 });
  await launchWithVersionOne(page);
  await generate(page, 1);
  await openFromMenu(page, "Recent boards");
  await cards(page).nth(2).waitFor();
  await assertNothingClipped(page);
  await button(page, /^Remove: .*No setup$/).tap();
  await button(page, /^Remove: .*1 settlement$/).tap();
  await button(page, "Cancel").tap();
  assert.equal((await stored(page, "board")).recent.length, 1);
  await button(page, /^Remove: .*1 settlement$/).tap();
  await button(page, "Remove board").tap();
  await cards(page).nth(1).waitFor({ state: "detached" });
  assert.deepEqual((await stored(page, "board")).recent, []);
});

test("opening one link twice changes nothing the second time", async () => {
  const link = `${app.url}/open?code=${await shareCode(await app.open())}`;
  const page = await app.open("/health");
  await launchWithVersionOne(page);
  const own = await stored(page, "board");
  const afterEach = [];
  for (let count = 0; count < 2; count++) {
    await page.goto(link);
    await text(page, "Shared board").waitFor();
    afterEach.push(await stored(page, "board"));
  }
  assert.deepEqual(afterEach[1], afterEach[0]);
  const [{ board, placements }] = afterEach[1].recent;
  assert.deepEqual([board, placements], [own.board, own.placements]);
});

test("a scanned board's photo is kept with it, is never shared, and goes when the board does", async () => {
  const page = await app.open();
  await reviewReading(page);
  await goOn(page, "Ports", "Confirm");
  await confirmedBoard(page);
  const [request] = await Promise.all([page.waitForRequest("**/codes"), shareCode(page)]);
  const { board, photo } = await stored(page, "board");
  assert.deepEqual(request.postDataJSON(), board);
  assert.ok(!request.postData().includes(photo.name));

  await goOffline(page);
  await button(page, "Back").tap();
  await generate(page, 2);
  await waitForStoredPhotos(page, 1);
  await openFromMenu(page, "Recent boards");
  await button(page, /^Remove: Scanned/).tap();
  await text(page, /with its photo/).waitFor();
  await button(page, "Remove board").tap();
  await waitForStoredPhotos(page, 0);
});
