import assert from "node:assert/strict";
import { test } from "node:test";
import { analyse, blockedBy, EDGES, siteNumbers, surveySites, VERTICES } from "@island/shared";
import type { Page } from "playwright-core";
import sharp from "sharp";
import { siteCaption } from "../mobile/src/lib/advisor/captions";
import { EXAMPLE_BOARD, turnsAt } from "../shared/src/advisor/testing/examples";
import { setUpApp } from "./support/app";
import {
  assertAccessible,
  button,
  goOffline,
  goOnline,
  radio,
  stored,
  type PhoneOptions,
} from "./support/phone";
import { onScreen, swipe, tapBoard } from "./support/touch";

const app = setUpApp();
const SITES = surveySites(EXAMPLE_BOARD);
const ROAD = VERTICES[12].edges[0];

/** Analysis of the worked example's board. */
async function openExample(placements = turnsAt([]), options: PhoneOptions = {}) {
  const page = await app.open("/health", options);
  const saved = JSON.stringify({ state: { board: EXAMPLE_BOARD, placements, players: 4 }, version: 1 });
  await page.evaluate((value) => localStorage.setItem("island-setup/board", value), saved);
  await page.goto(`${app.url}/analysis`);
  await page.getByTestId("tile-9").waitFor();
  return page;
}

const placementsOf = async (page: Page) => (await stored(page, "board")).placements;
const turnShows = (page: Page, text: string) => page.getByTestId("turn").getByText(text).waitFor();
const settled = (page: Page) => page.getByRole("progressbar").waitFor({ state: "detached" });

function labelsOf(page: Page, testId: string) {
  const rows = page.getByTestId(testId).getByRole("button");
  return rows.evaluateAll((elements) => elements.map((element) => element.getAttribute("aria-label")));
}

async function rankedSpots(page: Page) {
  await radio(page, "Spots").click();
  await page.getByTestId("spot-row").nth(9).waitFor();
  await settled(page);
  return labelsOf(page, "spot-row");
}

const rowWords = (site) => `${siteNumbers(site)}, ${site.score.toFixed(1)}, ${siteCaption(site)}`;

/** The labels that the list should have, from the rules themselves. */
function expectedSpots(board, placements) {
  const sites = surveySites(board);
  return analyse({ board, placements, players: 4 }).spots.map(
    ({ vertexId }, rank) => `Spot ${rank + 1}: ${rowWords(sites[vertexId])}`,
  );
}

/** Waits until the corners drawn with a pin, which is darker there than any sand or tile, are exactly these. */
async function assertPinned(page: Page, vertexIds: number[]) {
  const [centre, east] = [await onScreen(page, { x: 0, y: 0 }), await onScreen(page, { x: 1, y: 0 })];
  const unit = east.x - centre.x;
  const expected = [...vertexIds].sort((a, b) => a - b);
  let pinned: number[] = [];
  for (let attempt = 0; attempt < 20 && String(pinned) !== String(expected); attempt++) {
    const { data, info } = await sharp(await page.screenshot())
      .raw()
      .toBuffer({ resolveWithObject: true });
    pinned = VERTICES.flatMap(({ x, y }, vertexId) => {
      const row = Math.floor(centre.y + (y + 0.22) * unit);
      const at = (row * info.width + Math.floor(centre.x + x * unit)) * info.channels;
      const [red, green, blue] = data.subarray(at, at + 3);
      return red < 110 && blue > green ? [vertexId] : [];
    });
  }
  assert.deepEqual(pinned, expected);
}

test("acceptance 4: Generate, then Analyze, shows ten spots, the recommended pair and six pairs", async () => {
  const page = await app.open("/");
  await page.getByTestId("tile-9").waitFor();
  // A seeded deal, since on some boards a pair's dotted link crosses a pixel that `assertPinned` reads.
  await page.evaluate(
    "{ let state = 7; Math.random = () => (state = (state * 48271) % 2147483647) / 2147483647 }",
  );
  await button(page, "Generate").click();
  await button(page, "Analyze").click();
  await page.getByRole("heading", { name: "Analysis" }).waitFor();
  const spots = await rankedSpots(page);
  const { board } = await stored(page, "board");
  const result = analyse({ board, placements: [], players: 4 });
  assert.deepEqual(spots, expectedSpots(board, []));
  await assertPinned(
    page,
    result.spots.map(({ vertexId }) => vertexId),
  );
  assert.equal(await button(page, /^Recommended pair/).count(), 1);
  await assertAccessible(page);

  await radio(page, "Explore pairs").click();
  assert.equal(await page.getByTestId("pair-row").count(), 6);
  await page.getByTestId("pair-row").last().getByText(result.pairs[5].note).click();
  await assertPinned(page, [result.pairs[5].a, result.pairs[5].b]);
  await assertAccessible(page);
});

test("acceptance 5: a placement blocks spots, and two undos restore the start", async () => {
  const page = await openExample();
  const start = await rankedSpots(page);
  await radio(page, "Setup").click();
  assert.ok(await button(page, "Undo").isDisabled());
  await assertAccessible(page);

  await tapBoard(page, { x: VERTICES[12].x + 0.2, y: VERTICES[12].y + 0.2 });
  await turnShows(page, "Tap an edge");
  await assertAccessible(page);
  await tapBoard(page, EDGES[ROAD]);
  await turnShows(page, "Seat 2 · Blue");
  assert.deepEqual(await placementsOf(page), turnsAt([12]));
  const after = await rankedSpots(page);
  assert.deepEqual(after, expectedSpots(EXAMPLE_BOARD, turnsAt([12])));
  for (const blocked of [12, 8, 17]) {
    assert.ok(start.join().includes(rowWords(SITES[blocked])));
    assert.ok(!after.join().includes(rowWords(SITES[blocked])));
  }

  await radio(page, "Setup").click();
  for (const left of [[{ order: 1, seat: 1, vertexId: 12, edgeId: null }], []]) {
    const asked = page.waitForRequest("**/analysis");
    await button(page, "Undo").click();
    assert.deepEqual((await asked).postDataJSON().placements, left);
  }
  assert.deepEqual(await placementsOf(page), []);
  assert.ok(await button(page, "Undo").isDisabled());
  assert.deepEqual(await rankedSpots(page), start);
});

test("tapping a spot on the board brings its breakdown into view, and the board stays put", async () => {
  const page = await openExample();
  await rankedSpots(page);
  const before = await page.getByTestId("board").boundingBox();
  await tapBoard(page, VERTICES[41]);
  const breakdown = page.getByTestId("score-breakdown");
  assert.match(
    await breakdown.innerText(),
    /6 on sheep\s\+5\s.*9 on sheep\s\+4\s.*3 on wheat\s\+2\s2 different resources × 1.5\s\+3$/,
  );
  await page.waitForFunction(
    (element) => element.getBoundingClientRect().bottom <= 640,
    await breakdown.elementHandle(),
  );
  assert.deepEqual(await page.getByTestId("board").boundingBox(), before);
  assert.ok(before.height >= 300);
  await assertAccessible(page);
});

test("seat advice follows the seat and the player count, and a change of players asks before dropping turns", async () => {
  const page = await openExample(turnsAt([12, 14, 39, 41]));
  await radio(page, "Your seat").click();
  await radio(page, "Seat 4, White").click();
  await page
    .getByTestId("seat-advice")
    .getByText(/^Complete your 6-9-3 with the 9-4-3/)
    .waitFor();
  await assertAccessible(page);

  await radio(page, "3 players").click();
  assert.equal((await placementsOf(page)).length, 4);
  await button(page, "Change players").click();
  await page
    .getByTestId("seat-advice")
    .getByText(/^Complete your 8-4-10/)
    .waitFor();
  assert.equal(await radio(page, /^Seat/).count(), 3);
  assert.deepEqual(await placementsOf(page), turnsAt([12, 14, 39]));
});

test("an illegal tap says why, a pan or pinch never places, and a tap snaps when zoomed", async () => {
  const page = await openExample(turnsAt([12]));
  await tapBoard(page, VERTICES[17]);
  await page.getByRole("alert").getByText("Too close to seat 1").waitFor();
  await assertAccessible(page);

  const { x, y } = await onScreen(page, VERTICES[24]);
  await swipe(page, [
    { x, y },
    { x: x + 40, y },
  ]);
  await swipe(
    page,
    [
      { x: x - 20, y },
      { x: x - 90, y },
    ],
    [
      { x: x + 20, y },
      { x: x + 90, y },
    ],
  );
  await button(page, "Reset view").waitFor();
  await swipe(page, [
    { x, y },
    { x: x - 30, y: y + 20 },
  ]);
  assert.deepEqual(await placementsOf(page), turnsAt([12]));

  await tapBoard(page, { x: VERTICES[24].x - 0.2, y: VERTICES[24].y });
  await turnShows(page, "Tap an edge");
  assert.equal((await placementsOf(page))[1].vertexId, 24);
});

test("the lists alone play a whole setup, which ends with each seat's production", async () => {
  const page = await openExample();
  await radio(page, "Setup").click();
  await radio(page, "3 players").click();
  for (const seat of [1, 2, 3, 3, 2, 1]) {
    await turnShows(page, `Seat ${seat}`);
    await button(page, /^Suggested:/).click();
    await button(page, /^Suggested road:/).click();
  }
  await turnShows(page, "Setup complete");
  const placements = await placementsOf(page);
  const pips = SITES[placements[0].vertexId].pips + SITES[placements[5].vertexId].pips;
  assert.equal(await page.getByTestId("production-row").count(), 3);
  await page.getByRole("img", { name: `Seat 1, Red: ${pips} pips` }).waitFor();
  await assertAccessible(page);

  await button(page, "Start over").click();
  await button(page, "Clear setup").click();
  await turnShows(page, "Tap a corner");
  assert.deepEqual(await placementsOf(page), []);
});

test("while a reply is awaited no blocked spot is shown, and a late one replaces nothing", async () => {
  const page = await openExample();
  await rankedSpots(page);
  await radio(page, "Setup").click();
  let release;
  const released = new Promise((resolve) => (release = resolve));
  let delivered;
  await page.route("**/analysis", (route) => {
    if (delivered) return route.continue();
    delivered = route.fetch().then((response) => released.then(() => route.fulfill({ response })));
  });

  const asked = page.waitForRequest("**/analysis");
  await tapBoard(page, VERTICES[12]);
  await asked;
  await radio(page, "Spots").click();
  const blocked = blockedBy(turnsAt([12]));
  const stillFree = analyse({ board: EXAMPLE_BOARD, placements: [], players: 4 })
    .spots.map(({ vertexId }) => vertexId)
    .filter((vertexId) => !blocked[vertexId]);
  assert.equal(await page.getByTestId("spot-row").count(), stillFree.length);
  await assertPinned(page, stillFree);

  await radio(page, "Setup").click();
  await button(page, "Undo").click();
  await tapBoard(page, VERTICES[39]);
  await turnShows(page, "Tap an edge");
  const newest = expectedSpots(EXAMPLE_BOARD, turnsAt([39]));
  assert.deepEqual(await rankedSpots(page), newest);
  release();
  await delivered;
  assert.deepEqual(await rankedSpots(page), newest);
});

test("offline, placements go on and survive a restart, and Retry sends them", async () => {
  const page = await openExample();
  await rankedSpots(page);
  await goOffline(page);
  await radio(page, "Setup").click();
  await tapBoard(page, VERTICES[12]);
  await page.getByText("Needs a connection").waitFor();
  await tapBoard(page, EDGES[ROAD]);
  await turnShows(page, "Seat 2");
  await settled(page);
  assert.equal(await page.getByTestId("spot-choice").count(), 0);

  await page.reload();
  await page.getByText("Needs a connection").waitFor();
  await button(page, "List every free corner").click();
  assert.equal(await page.getByTestId("corner-choice").count(), 50);
  await assertAccessible(page);
  await button(page, /North corner of the 8 mountain/).click();
  await page.getByText("Needs a connection").waitFor();
  const placements = [...turnsAt([12]), { order: 2, seat: 2, vertexId: 2, edgeId: null }];
  assert.deepEqual(await placementsOf(page), placements);

  await goOnline(page);
  await button(page, "Retry").click();
  assert.deepEqual(await rankedSpots(page), expectedSpots(EXAMPLE_BOARD, placements));
});
