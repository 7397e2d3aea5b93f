import assert from "node:assert/strict";
import { test } from "node:test";
import { BOX_TERRAINS, BOX_TOKENS, COAST, HANDLE_POINTS, TILES, type HarborType } from "@island/shared";
import type { Page } from "playwright-core";
import { setUpApp } from "./support/app";
import { assertAccessible, button, goOffline, radio, stored } from "./support/phone";
import { atStep, boardlessPhoto, draftOf, reopenScan, scanToAlign } from "./support/scan";
import { centreOf, tapBoard } from "./support/touch";

const app = setUpApp();

/** The box in order: forests 2 3 3 4, pastures 4 5 5 6, and so on to the desert at 18. */
const FACES = BOX_TERRAINS.map((terrain, index) => ({
  index,
  terrain,
  number: BOX_TOKENS.at(index) ?? null,
}));
/** A standard frame that is neither in the classic order nor at the fixed slots. */
const FRAME = "2 ore, 5 generic3, 8 sheep, 10 generic3, 13 brick, 17 wood, 22 generic3, 25 generic3, 28 wheat"
  .split(", ")
  .map((entry, slot) => ({ slot, coast: parseInt(entry), type: entry.split(" ")[1] as HarborType }));

/** Opens Review on a fixed reading, so that these tests hold whatever the recogniser makes of a photo. */
async function openReview({ doubtful = [] as number[], places = FRAME, failed = false } = {}) {
  const page = await app.open();
  const job = {
    id: "reading",
    imageUrl: null,
    corners: HANDLE_POINTS,
    status: failed ? "failed" : "review",
    suggestions: failed
      ? []
      : FACES.map((face) => ({ ...face, confidence: doubtful.includes(face.index) ? 0.5 : 1 })),
    harborSuggestions: failed ? [] : places.map(({ coast }) => ({ coast, type: null, confidence: 1 })),
  };
  await page.route("**/scans", (route) => route.fulfill({ json: job }));
  await scanToAlign(page, await boardlessPhoto());
  await button(page, "Continue").tap();
  if (failed) await button(page, /by hand/).tap();
  await atStep(page, "Review");
  return page;
}

async function goOn(page: Page, step: "Ports" | "Confirm") {
  await button(page, "Continue").tap();
  await atStep(page, step);
}

const see = (page: Page, text: string) => page.getByText(text, { exact: true }).waitFor();
const sheet = (page: Page) => page.getByRole("dialog");
const inSheet = (page: Page, name: string) => sheet(page).getByRole("button", { name, exact: true });
const atTile = (page: Page, index: number) =>
  page.getByRole("img", { name: `Photo of tile ${index + 1}`, exact: true }).waitFor();
const pick = (page: Page, name: string) => radio(page, new RegExp(`^${name},`, "i")).tap();
const tileSays = (page: Page, index: number, words: string) =>
  button(page, `Tile ${index + 1}: ${words}`).waitFor();
const coastSays = (page: Page, coast: number, words: string) =>
  button(page, `Coast ${coast + 1}, beside tile ${COAST[coast].tiles[0] + 1}: ${words}`).waitFor();

async function openTile(page: Page, index: number) {
  await tapBoard(page, TILES[index]);
  await atTile(page, index);
}

async function tapCoast(page: Page, coast: number) {
  const { x, y } = await centreOf(page.getByTestId(`coast-${coast}`));
  await page.touchscreen.tap(x, y);
}

async function selectCoast(page: Page, coast: number) {
  await tapCoast(page, coast);
  await page.getByRole("img", { name: `Photo of coast ${coast + 1}`, exact: true }).waitFor();
}

async function answerChooser(page: Page) {
  for (const type of ["ore", "sheep", "brick", "wood"]) await pick(page, type);
  await see(page, "9 of 9");
}

async function confirmedBoard(page: Page) {
  await button(page, "Confirm").tap();
  await see(page, "Scanned board");
  const { board } = await stored(page, "board");
  assert.equal(board.source, "scan");
  return {
    tiles: board.tiles.map(({ index, terrain, number }: (typeof FACES)[0]) => ({ index, terrain, number })),
    harbors: board.harbors,
  };
}

test("acceptance 11: a second desert blocks Confirm, with the mismatch listed", async () => {
  const page = await openReview();
  await openTile(page, 1);
  await pick(page, "desert");
  await radio(page, "Desert, 1 extra").waitFor();
  await inSheet(page, "Done").tap();
  await see(page, "2 deserts, expected 1");
  await assertAccessible(page);
  await goOn(page, "Ports");
  await answerChooser(page);
  await goOn(page, "Confirm");
  assert.deepEqual((await page.getByRole("listitem").allTextContents()).slice(0, 3), [
    "3 forests, expected 4",
    "2 deserts, expected 1",
    "1 token numbered 3, expected 2",
  ]);
  assert.ok(await button(page, "Confirm").isDisabled());
  await assertAccessible(page);

  await button(page, "Edit tiles").tap();
  await button(page, "Undo").tap();
  await goOn(page, "Ports");
  await goOn(page, "Confirm");
  assert.deepEqual(await confirmedBoard(page), { tiles: FACES, harbors: FRAME });
});

test("Next walks through the outlined tiles, and edits, swaps and Undo follow the box", async () => {
  const page = await openReview({ doubtful: [2, 11] });
  await see(page, "2 tiles to check");
  await tileSays(page, 2, "forest 3, to check");
  await radio(page, "Photo").tap();
  await assertAccessible(page);

  await button(page, "Next").tap();
  await atTile(page, 2);
  await assertAccessible(page);
  await inSheet(page, "Next").tap();
  await atTile(page, 11);
  await pick(page, "12");
  await radio(page, "9, 1 left").waitFor();
  await radio(page, "12, 1 extra").waitFor();
  await inSheet(page, "Undo").tap();
  await radio(page, "12, 0 left").waitFor();
  await inSheet(page, "Done").tap();
  await see(page, "All 19 tiles match the box");

  await openTile(page, 0);
  await inSheet(page, "Swap terrain").tap();
  await see(page, "Swap the forest with…");
  await tapBoard(page, TILES[7]);
  await tileSays(page, 0, "pasture 2");
  await tileSays(page, 7, "forest 6");

  // A screen reader or a keyboard presses the marks over the canvas.
  await button(page, "Tile 1: pasture 2").press("Enter");
  await inSheet(page, "Swap number").tap();
  await button(page, "Tile 18: mountain 12").press("Enter");
  await tileSays(page, 0, "pasture 12");
  await tileSays(page, 17, "mountain 2");

  await button(page, "Undo").tap();
  await button(page, "Undo").tap();
  await tileSays(page, 0, "forest 2");
  await see(page, "All 19 tiles match the box");
  assert.ok(await button(page, "Undo").isDisabled());
});

test("four choices set a standard frame, and a harbor can be moved, removed and overridden", async () => {
  const page = await openReview();
  await goOn(page, "Ports");
  await see(page, "3 of 9");
  await radio(page, "3:1, 1 left").waitFor();
  await assertAccessible(page);
  await answerChooser(page);
  await see(page, "Check the 5 filled in");
  await coastSays(page, 2, "2:1 ore, chosen");
  await coastSays(page, 28, "2:1 wheat, filled in");
  await assertAccessible(page);

  await selectCoast(page, 17);
  await button(page, "Move").tap();
  await tapCoast(page, 19);
  await coastSays(page, 19, "2:1 wood, chosen");
  await coastSays(page, 17, "no harbor");
  await see(page, "9 of 9");
  await button(page, "Remove").tap();
  await coastSays(page, 19, "no harbor");
  await see(page, "8 of 9");
  await button(page, "Undo").tap();
  await button(page, "Undo").tap();
  await coastSays(page, 17, "2:1 wood, chosen");

  // A loose token where the frame has a 3:1 leaves only that type for the rest.
  await button(page, "Harbor at coast 6: 3:1, filled in").tap();
  await pick(page, "wheat");
  await coastSays(page, 5, "2:1 wheat, chosen");
  await coastSays(page, 28, "3:1, filled in");
  await goOn(page, "Confirm");
  const { harbors } = await confirmedBoard(page);
  assert.deepEqual(
    [harbors[1], harbors[8]],
    [
      { slot: 1, coast: 5, type: "wheat" },
      { slot: 8, coast: 28, type: "generic3" },
    ],
  );
});

test("with no harbor in view, Confirm is blocked until the classic frame is laid and turned", async () => {
  const page = await openReview({ places: [] });
  await goOn(page, "Ports");
  await see(page, "0 of 9");
  await assertAccessible(page);
  await goOn(page, "Confirm");
  await see(page, "0 harbors, expected 9");
  assert.ok(await button(page, "Confirm").isDisabled());

  await button(page, "Edit harbors").tap();
  await button(page, "Classic frame").tap();
  await coastSays(page, 3, "2:1 wheat, filled in");
  await button(page, "Rotate frame").tap();
  await coastSays(page, 8, "2:1 wheat, filled in");
  await goOn(page, "Confirm");
  const { harbors } = await confirmedBoard(page);
  assert.deepEqual(
    harbors.map(({ coast }: { coast: number }) => coast),
    [2, 5, 8, 12, 15, 18, 22, 25, 28],
  );
});

test("after a failed reading, the whole board is entered by hand over the photo", async () => {
  const page = await openReview({ failed: true });
  await see(page, "19 tiles still to enter");
  await assertAccessible(page);
  await button(page, "Next").tap();
  for (const { index, terrain, number } of FACES) {
    await atTile(page, index);
    await pick(page, terrain);
    if (number) await pick(page, String(number));
  }
  await sheet(page).waitFor({ state: "detached" });
  await goOn(page, "Ports");
  for (const [coast, type] of [
    [2, "ore"],
    [8, "sheep"],
    [13, "brick"],
    [17, "wood"],
  ] as const) {
    await selectCoast(page, coast);
    await pick(page, type);
  }
  await see(page, "6 of 9");
  await tapCoast(page, 22);
  await see(page, "9 of 9");
  await goOn(page, "Confirm");
  assert.deepEqual(await confirmedBoard(page), { tiles: FACES, harbors: FRAME });
});

test("edits, harbors, the step and Undo survive Back and the app being killed", async () => {
  const page = await openReview();
  await openTile(page, 4);
  await pick(page, "hill");
  await inSheet(page, "Done").tap();
  await goOn(page, "Ports");
  await pick(page, "ore");
  await coastSays(page, 2, "2:1 ore, chosen");

  await reopenScan(page);
  await button(page, "Resume").tap();
  await coastSays(page, 2, "2:1 ore, chosen");
  await button(page, "Back").tap();
  await button(page, "Back").tap();
  await atStep(page, "Align");
  await button(page, "Continue").tap();
  await tileSays(page, 4, "hill 4, one of too many");
  await button(page, "Undo").tap();
  await tileSays(page, 4, "pasture 4");
});

test("Confirm opens the board without a connection, and tells the server once there is one", async () => {
  const page = await openReview();
  await goOffline(page);
  await goOn(page, "Ports");
  await answerChooser(page);
  await goOn(page, "Confirm");
  await assertAccessible(page);
  const dropped = page.waitForEvent("requestfailed", (request) => request.url().endsWith("/reading/confirm"));
  assert.deepEqual(await confirmedBoard(page), { tiles: FACES, harbors: FRAME });
  assert.equal(await draftOf(page), null);
  await dropped;

  const told = page.waitForResponse("**/scans/reading/confirm");
  await page.route("**/scans/reading/confirm", (route) =>
    route.fulfill({ body: route.request().postData() ?? "" }),
  );
  assert.deepEqual((await told).request().postDataJSON().harbors, FRAME);
});
