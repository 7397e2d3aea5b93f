import assert from "node:assert/strict";
import { test } from "node:test";
import { EDGES, TILES, VERTICES } from "@island/shared";
import type { Page } from "playwright-core";
import { turnsAt } from "../shared/src/advisor/testing/examples";
import {
  answered,
  namesIn,
  openAnalysis,
  placementsOf,
  rulesAdvise,
  turnShows,
  turnTo,
  zoomIn,
} from "./support/advisor";
import { setUpApp } from "./support/app";
import { assertAccessible, button, goOffline, goOnline } from "./support/phone";
import { centreOf, doubleTap, onScreen, quickTaps, swipe, tapBoard } from "./support/touch";

const app = setUpApp();
const firstRoad = (vertexId: number) => EDGES[VERTICES[vertexId].edges[0]];

/** Holds back the reply to the request that `act` causes. Resolves to what delivers it. */
async function withSlowReply(page: Page, act: () => Promise<void>) {
  let hold;
  const held = new Promise((resolve) => (hold = resolve));
  await page.route("**/analysis", (route) => (hold ? hold(route) : route.continue()));
  await act();
  const route = await held;
  hold = null;
  const response = await route.fetch();
  return () => route.fulfill({ response });
}

async function assertListsBestSpots(page: Page, testId: string) {
  const { spots, name } = await rulesAdvise(page);
  assert.deepEqual(
    await namesIn(page.getByTestId(testId)),
    spots.map(({ vertexId }) => name(vertexId)),
  );
}

/** Each button of the list, by what it places and where it stands. */
function buttonPlaces(page: Page) {
  return page
    .getByTestId("advice-list")
    .getByRole("button")
    .evaluateAll((buttons) =>
      buttons.map((element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        return `${element.ariaLabel.replace(/^.*road: |, between.*|\. .*/gi, "")} at ${[x, y, width, height]}`;
      }),
    );
}

test("a tap that is not plain places nothing and says why, and neither does a pan or a pinch", async () => {
  const page = await openAnalysis(app, { placements: turnsAt([12]) });
  const [blocked, free] = [VERTICES[8], VERTICES[13]];
  const nearMiss = { x: 0.7 * blocked.x + 0.3 * free.x, y: 0.7 * blocked.y + 0.3 * free.y };
  for (const [point, why] of [
    [nearMiss, "Too close to Red’s settlement"],
    [TILES[14], "That is a tile"],
    [firstRoad(41), "between two corners"],
  ] as const) {
    await Promise.all([page.getByRole("alert").getByText(why).waitFor(), tapBoard(page, point)]);
  }
  await assertAccessible(page);

  const { x, y } = await onScreen(page, VERTICES[24]);
  const pan = () =>
    swipe(page, [
      { x, y },
      { x: x - 30, y: y + 20 },
    ]);
  await pan();
  await zoomIn(page, VERTICES[24]);
  await pan();
  assert.deepEqual(await placementsOf(page), turnsAt([12]));

  await tapBoard(page, { x: VERTICES[24].x - 0.2, y: VERTICES[24].y });
  await turnShows(page, "Tap an edge");
  assert.equal((await placementsOf(page))[1].vertexId, 24);
});

test("a double tap records one piece, while each quick tap on Undo takes one back", async () => {
  const page = await openAnalysis(app, { placements: turnsAt([12]), seat: 3 });
  const roadsDown = async () => (await placementsOf(page)).map(({ edgeId }) => edgeId !== null);
  for (const [target, next, expected] of [
    [await onScreen(page, VERTICES[39]), "Tap an edge", [true, false]],
    [button(page, /^Road:/).first(), "Choose your spot", [true, true]],
    [button(page, /^Place on/), "Choose your road", [true, true, false]],
    [button(page, /^Best road/), "Seat 4", [true, true, true]],
    [button(page, /^Settle on/).first(), "Tap an edge", [true, true, true, false]],
  ] as const) {
    await doubleTap(page, target);
    await turnShows(page, next);
    assert.deepEqual(await roadsDown(), expected);
  }
  await quickTaps(page, Array(5).fill(await centreOf(button(page, "Undo"))));
  assert.deepEqual(await placementsOf(page), turnsAt([12]));
});

test("a slow reply moves no button, on a rival's turn or the player's", async () => {
  const page = await openAnalysis(app, { seat: 3 });
  await turnTo(page, "Setup");
  for (const [point, prompt, shown] of [
    [VERTICES[12], "Tap an edge", 4],
    [firstRoad(12), "Tap a corner", 12],
    [VERTICES[39], "Tap an edge", 4],
    [firstRoad(39), "Choose your spot", 0],
    [VERTICES[14], "Choose your road", 4],
  ] as const) {
    const deliver = await withSlowReply(page, () => tapBoard(page, point));
    await page.getByText(prompt).waitFor();
    await page.getByRole("progressbar").waitFor();
    const waiting = await buttonPlaces(page);
    assert.equal(waiting.length, shown);
    await deliver();
    await answered(page);
    const settled = await buttonPlaces(page);
    assert.deepEqual(
      waiting.filter((place) => !settled.includes(place)),
      [],
    );
  }
});

test("while a reply is awaited no blocked spot is shown, and a late one replaces nothing", async () => {
  const page = await openAnalysis(app);
  await turnTo(page, "Setup");
  const deliver = await withSlowReply(page, () => tapBoard(page, VERTICES[12]));
  await page.getByText("Tap an edge").waitFor();
  await turnTo(page, "Spots");
  await assertListsBestSpots(page, "spot-row");

  await turnTo(page, "Setup");
  await button(page, "Undo").tap();
  await turnShows(page, "Tap a corner");
  await tapBoard(page, VERTICES[39]);
  await turnShows(page, "Tap an edge");
  await deliver();
  await turnTo(page, "Spots");
  await assertListsBestSpots(page, "spot-row");
});

test("a failed request keeps the legal spots and choices, and Retry renews them", async () => {
  const page = await openAnalysis(app, { placements: turnsAt([12]), seat: 3 });
  const { seatPlans, name } = await rulesAdvise(page);
  await goOffline(page);
  await tapBoard(page, VERTICES[21]);
  await turnShows(page, "Tap an edge");
  await tapBoard(page, firstRoad(21));
  await turnShows(page, "Your turn");
  await page.getByText("Needs a connection").waitFor();
  await assertListsBestSpots(page, "spot-choice");
  await page.getByText("Earlier advice").waitFor();
  await button(page, `Place on ${name(seatPlans[3].picks[0].vertexId)}`).waitFor();
  await assertAccessible(page);

  await goOnline(page);
  await button(page, "Retry").tap();
  await page.getByText("Earlier advice").waitFor({ state: "detached" });
  await button(page, `Place on ${name((await rulesAdvise(page)).seatPlans[3].picks[0].vertexId)}`).waitFor();
  assert.equal(await page.getByText("Needs a connection").count(), 0);
});

test("offline, placements survive a restart and go on, and Retry sends them", async () => {
  const page = await openAnalysis(app, { placements: turnsAt([12]), offline: true });
  await page.getByText("Needs a connection").waitFor();
  await button(page, "List every free corner").tap();
  assert.equal(new Set(await namesIn(page.getByTestId("spot-choice"))).size, 50);
  await button(page, /^Settle on/)
    .getByLabel((await rulesAdvise(page)).name(2), { exact: true })
    .tap();
  await turnShows(page, "Tap an edge");

  await page.reload();
  await page.getByText("Needs a connection").waitFor();
  assert.deepEqual(await placementsOf(page), [
    ...turnsAt([12]),
    { order: 2, seat: 2, vertexId: 2, edgeId: null },
  ]);
  await turnTo(page, "Spots");
  await goOnline(page);
  await button(page, "Retry").tap();
  await page.getByTestId("spot-row").first().waitFor();
  await assertListsBestSpots(page, "spot-row");
});
