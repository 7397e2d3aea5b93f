import assert from "node:assert/strict";
import { test } from "node:test";
import { pairReachText, VERTICES } from "@island/shared";
import type { Page } from "playwright-core";
import { chipWords } from "../mobile/src/lib/advisor/captions";
import { turnsAt } from "../shared/src/advisor/testing/examples";
import {
  answered,
  assertInView,
  assertPinned,
  boardPixels,
  labelsOf,
  namesIn,
  openAnalysis,
  placementsOf,
  rulesAdvise,
  turnShows,
  turnTo,
  until,
  zoomIn,
} from "./support/advisor";
import { setUpApp } from "./support/app";
import { assertNothingClipped } from "./support/clipping";
import { confirmedBoard, goOn, reviewReading } from "./support/editor";
import { assertAccessible, button, goOffline, radio, stored } from "./support/phone";
import { TABLE_COLOUR } from "./support/scan";
import { onScreen, tapBoard } from "./support/touch";

const app = setUpApp();
/** All that the photo of `reviewReading` shows. */
const TABLE = Buffer.from(TABLE_COLOUR.slice(1), "hex");

async function isOnMap(page: Page, vertexId: number) {
  const map = await page.getByTestId("board").boundingBox();
  const { x, y } = await onScreen(page, VERTICES[vertexId]);
  return x > map.x && x < map.x + map.width && y > map.y && y < map.y + map.height;
}

test("acceptance 4: Generate, then Analyze, shows ten spots, the recommended pair and six pairs", async () => {
  const page = await app.open("/");
  await page.getByTestId("tile-9").waitFor();
  await button(page, "Generate").tap();
  await button(page, "Analyze").tap();
  const rows = page.getByTestId("spot-row");
  await rows.nth(9).waitFor();
  const { spots, recommended, pairs, sites, name } = await rulesAdvise(page);
  assert.deepEqual(
    await labelsOf(rows.getByRole("button")),
    spots.map(
      ({ vertexId, score, pips, resources }, rank) =>
        `Spot ${rank + 1}: ${chipWords(sites, vertexId)}. ${score.toFixed(1)}. ${pips} pips · ${resources.join(", ")}.`,
    ),
  );
  const { a, b } = recommended;
  assert.deepEqual(await namesIn(page.getByTestId("recommended-pair")), [name(a), name(b)]);
  await assertPinned(page, [a, b, ...spots.map(({ vertexId }) => vertexId)]);
  await assertInView(page, page.getByTestId("recommended-pair").or(rows.first()));
  await assertAccessible(page);

  await turnTo(page, "Explore pairs");
  assert.equal(await page.getByTestId("pair-row").count(), 6);
  await page.getByTestId("pair-row").last().getByText(pairs[5].note).tap();
  await assertPinned(page, [pairs[5].a, pairs[5].b]);
  await assertAccessible(page);
});

test("any corner shows its score and how it compares, and the board stays put", async () => {
  const page = await openAnalysis(app);
  const before = await page.getByTestId("board").boundingBox();
  const breakdown = page.getByTestId("score-breakdown");
  await tapBoard(page, VERTICES[41]);
  assert.match(
    await breakdown.innerText(),
    /^8th of 54 free corners, 2.5 behind the best\sPips, 5 \+ 4 \+ 2\s\+11\s2 different resources × 1.5\s\+3$/,
  );
  await assertInView(page, breakdown);

  const { ranking, name } = await rulesAdvise(page);
  await tapBoard(page, VERTICES[ranking[40]]);
  await breakdown.getByText("41st of 54 free corners").waitFor();
  assert.deepEqual(await namesIn(page.getByTestId("corner-row")), [name(ranking[40])]);
  await assertInView(page, page.getByTestId("corner-row"));
  assert.deepEqual(await page.getByTestId("board").boundingBox(), before);
  assert.ok(before.height >= 300);
  await assertAccessible(page);
});

test("the seat is asked once, each pair says what it can expect, and colours follow the table", async () => {
  const page = await openAnalysis(app);
  await turnTo(page, "Explore pairs");
  await radio(page, "Seat 3, Orange").tap();
  const { seatPlans } = await rulesAdvise(page);
  for (let place = 0; place < 6; place++)
    await page.getByTestId("pair-row").nth(place).getByText(pairReachText(seatPlans[3], place)).waitFor();

  await button(page, "Your table").tap();
  await page.getByLabel("Colour of seat 1").getByLabel("Green").tap();
  await assertAccessible(page);
  await button(page, "Done").tap();
  await page.reload();
  await turnTo(page, "Setup");
  await turnShows(page, "Seat 1 · Green");
  assert.equal(await page.getByText("Which seat is yours?").count(), 0);
  assert.deepEqual(await stored(page, "seat"), { seat: 3, colours: ["Green", "Blue", "Orange", "White"] });
});

test("a change of players asks before dropping turns, and seat 4 then chooses again", async () => {
  const page = await openAnalysis(app, { placements: turnsAt([12, 14, 39, 41]), seat: 4 });
  const assertPlanOf = async (seat: number) => {
    const { seatPlans, name } = await rulesAdvise(page);
    await button(page, /^Best choice/)
      .getByLabel(name(seatPlans[seat].picks[0].vertexId))
      .waitFor();
  };
  await turnTo(page, "Your seat");
  await assertPlanOf(4);
  await assertAccessible(page);

  await radio(page, "3 players").tap();
  assert.equal((await placementsOf(page)).length, 4);
  await button(page, "Change players").tap();
  await page.getByText("Which seat is yours?").waitFor();
  assert.equal(await radio(page, /^Seat/).count(), 3);
  assert.deepEqual(await placementsOf(page), turnsAt([12, 14, 39]));
  await radio(page, "Seat 3, Orange").tap();
  await assertPlanOf(3);
});

test("a row chosen while zoomed comes into view", async () => {
  const page = await openAnalysis(app);
  const [{ vertexId }] = (await rulesAdvise(page)).spots;
  await zoomIn(page, VERTICES[41]);
  assert.ok(!(await isOnMap(page, vertexId)));
  await button(page, /^Spot 1:/).tap();
  await until(async () => assert.ok(await isOnMap(page, vertexId)));
});

test("a scanned board's advice is drawn on its photo, which is sent nowhere", async () => {
  const page = await reviewReading(await app.open("/"));
  await goOn(page, "Ports", "Confirm");
  await confirmedBoard(page);
  const sent: string[] = [];
  page.on("request", (request) => sent.push(request.postData() ?? ""));
  await page.goto(`${app.url}/analysis`);
  await page.getByTestId("spot-row").first().waitFor();
  const showsPhoto = async () =>
    (await boardPixels(page))({ x: 0, y: 0 }).every(
      (level, channel) => Math.abs(level - TABLE[channel]) < 16,
    );

  await button(page, "Show your photo").tap();
  await until(async () => assert.ok(await showsPhoto()));
  const { spots, recommended } = await rulesAdvise(page);
  await assertPinned(page, [recommended.a, recommended.b, ...spots.map(({ vertexId }) => vertexId)]);
  await turnTo(page, "Setup");
  await tapBoard(page, VERTICES[12]);
  await turnShows(page, "Tap an edge");
  await answered(page);
  assert.equal((await placementsOf(page))[0].vertexId, 12);
  assert.ok(await showsPhoto());

  await button(page, "Show the drawn board").tap();
  await until(async () => assert.ok(!(await showsPhoto())));
  const { photo } = await stored(page, "board");
  assert.deepEqual(
    sent.filter((body) => body.length > 3000 || body.includes(photo.name)),
    [],
  );
});

test("no text is clipped at 200% in dark mode, and Retry stays within reach", async () => {
  const page = await openAnalysis(app, { placements: turnsAt([12, 39]), seat: 3, textScale: 2, dark: true });
  assert.equal(await button(page, "Show your photo").count(), 0);
  for (const tab of ["Spots", "Explore pairs", "Your seat", "Setup"] as const) {
    await turnTo(page, tab);
    await assertNothingClipped(page);
  }
  await button(page, "Your table").tap();
  await assertNothingClipped(page);
  await button(page, "Done").tap();
  await button(page, "List every free corner").tap();
  await assertNothingClipped(page);
  await button(page, /^Place on/).tap();
  await turnShows(page, "Choose your road");
  await answered(page);
  await assertNothingClipped(page);

  await goOffline(page);
  await button(page, /^Best road/).tap();
  await button(page, "Retry").tap({ trial: true });
  await assertNothingClipped(page);
  await assertAccessible(page);
});
