import assert from "node:assert/strict";
import { test } from "node:test";
import { setUpApp } from "./support/app";
import {
  confirmedBoard,
  enterTiles,
  FACES,
  FRAME,
  goOn,
  key,
  see,
  tapCoast,
  tileSays,
} from "./support/editor";
import { assertAccessible, button, stored } from "./support/phone";
import { boardlessPhoto, countTouches, reopenScan, scansLeft, scanToAlign } from "./support/scan";
import { text } from "./support/screens";
import { doubleTap } from "./support/touch";

const app = setUpApp();

test("offline, a board is entered with one tap per terrain and number, and at most 14 for its harbors", async () => {
  const page = await app.open("/", { offline: true });
  await button(page, "Scan").tap();
  await button(page, "Enter by hand").tap();
  await see(page, "Tile 1. Which terrain?");
  await assertAccessible(page);
  const touches = await countTouches(page);
  await enterTiles(page);
  assert.equal(await touches(), 19 + 18);

  await goOn(page, "Ports");
  await assertAccessible(page);
  for (const { slot, coast, type } of FRAME) {
    await see(page, `${slot} of 9`);
    if (await text(page, /^Tap where/).isVisible()) await tapCoast(page, coast);
    await key(page, type).tap();
  }
  assert.ok((await touches()) <= 19 + 18 + 1 + 14);
  await goOn(page, "Confirm");
  assert.deepEqual(await confirmedBoard(page), { tiles: FACES, harbors: FRAME });

  await button(page, "Scan").tap();
  await button(page, "Enter by hand").tap();
  await see(page, "19 tiles to go");
});

test("a double tap answers one tile, and what was entered outlasts the app until Start over", async () => {
  const page = await app.open("/enter");
  await doubleTap(page, key(page, "desert"));
  await see(page, "Tile 2. Which terrain?");
  await doubleTap(page, key(page, "hill"));
  await doubleTap(page, key(page, 9));
  await see(page, "Tile 3. Which terrain?");

  await reopenScan(page);
  await scansLeft(page, 1);
  await button(page, "Enter by hand").tap();
  await tileSays(page, 1, "hill 9");
  await see(page, "17 tiles to go");
  await button(page, "Start over").tap();
  await button(page, "Clear the board").tap();
  await see(page, "19 tiles to go");
});

test("after a failed reading, the board is entered beside its photo, which it keeps", async () => {
  const page = await app.open();
  await scanToAlign(page, await boardlessPhoto());
  await button(page, "Continue").tap();
  await button(page, "Enter by hand").tap();
  await page.getByRole("img", { name: "Photo of tile 1" }).waitFor();
  await enterTiles(page);
  await goOn(page, "Ports");
  await button(page, "Classic frame").tap();
  await button(page, "Yes").tap();
  await goOn(page, "Confirm");
  await scansLeft(page, 1);
  assert.deepEqual((await confirmedBoard(page)).tiles, FACES);
  assert.notEqual((await stored(page, "board")).photo, null);
});
