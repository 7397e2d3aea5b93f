import assert from "node:assert/strict";
import { test } from "node:test";
import { EDGES, reasonText, startingCardsText, surveySites, VERTICES } from "@island/shared";
import type { Page } from "playwright-core";
import { EXAMPLE_BOARD, turnsAt } from "../shared/src/advisor/testing/examples";
import {
  answered,
  assertInView,
  assertPinned,
  labelsOf,
  namesIn,
  openAnalysis,
  placementsOf,
  rulesAdvise,
  turnShows,
  turnTo,
} from "./support/advisor";
import { setUpApp } from "./support/app";
import { assertAccessible, button, radio } from "./support/phone";
import { tapBoard } from "./support/touch";

const app = setUpApp();

async function rankedSpots(page: Page) {
  await turnTo(page, "Spots");
  await answered(page);
  const names = await namesIn(page.getByTestId("spot-row"));
  await turnTo(page, "Setup");
  return names;
}

/** Asserts that every tab shows what the rules plan for seat 3, and resolves to that plan. It ends on Setup. */
async function agreedPlan(page: Page, playing: number) {
  await turnShows(page, playing === 3 ? "Your turn" : `Seat ${playing}`);
  const { seatPlans, spots, name } = await rulesAdvise(page);
  const { picks, choices, takenBefore } = seatPlans[3];
  const [best] = choices;
  const rows = page.getByTestId("choice");
  const choicesShown = () => labelsOf(rows.getByRole("button"));

  await turnTo(page, "Your seat");
  const told = await choicesShown();
  assert.equal(told.length, 3);
  for (const [place, { vertexId, reasons }] of choices.entries()) {
    assert.equal((await namesIn(rows.nth(place)))[0], name(vertexId));
    for (const words of reasons.map(reasonText))
      assert.ok(told[place].includes(words), `${told[place]} lacks ${words}`);
  }
  assert.ok((await namesIn(rows.first())).includes(name(best.partner)));
  await rows.first().getByText(startingCardsText(best.startingCards)).waitFor();
  assert.deepEqual(await namesIn(page.getByTestId("expected-to-go")), takenBefore.map(name));
  await assertInView(page, rows.first());

  await turnTo(page, "Spots");
  assert.deepEqual(
    await namesIn(page.getByTestId("spot-row").filter({ hasText: "Your pick" })),
    spots.filter(({ vertexId }) => vertexId === best.vertexId).map(({ vertexId }) => name(vertexId)),
  );

  await turnTo(page, "Explore pairs");
  assert.deepEqual(await choicesShown(), picks.length === 1 ? told : []);

  await turnTo(page, "Setup");
  if (playing === 3) {
    assert.deepEqual(await choicesShown(), told);
    await assertInView(page, rows);
  } else {
    assert.deepEqual(await namesIn(page.getByTestId("own-pick")), [name(best.vertexId)]);
    assert.deepEqual(await namesIn(page.getByTestId("expected-pick")), [name(takenBefore[0])]);
    await assertPinned(page, [best.vertexId]);
  }
  return { best, takenBefore, name };
}

async function recordAdvisedRoad(page: Page, seat: number) {
  await turnShows(page, "Tap an edge");
  await tapBoard(page, EDGES[(await rulesAdvise(page)).seatPlans[seat].roads[0].edgeId]);
  await page.getByTestId("road-choice").first().waitFor({ state: "detached" });
}

async function recordAsExpected(page: Page, seat: number) {
  await page.getByTestId("expected-pick").tap();
  await recordAdvisedRoad(page, seat);
}

async function takeTheAdvice(page: Page) {
  const { best, name } = await agreedPlan(page, 3);
  await assertAccessible(page);
  await button(page, `Place on ${name(best.vertexId)}`).tap();
  await turnShows(page, "Choose your road");
  const road = button(page, /^Best road/);
  assert.deepEqual(await namesIn(road), best.target === null ? [] : [name(best.target)]);
  const { roads } = (await rulesAdvise(page)).seatPlans[3];
  await assertPinned(
    page,
    roads.flatMap(({ target }) => target ?? []),
  );
  await assertInView(page, page.getByTestId("road-choice"));
  await road.tap();
  await road.waitFor({ state: "detached" });
  const { vertexId, edgeId } = (await placementsOf(page)).at(-1);
  assert.deepEqual([vertexId, edgeId], [best.vertexId, best.edgeId]);
  return best;
}

test("seat 3 finds the same advice everywhere, through a whole setup with a surprise from a rival", async () => {
  const page = await openAnalysis(app);
  await turnTo(page, "Setup");
  await radio(page, "Seat 3, Orange").tap();
  await page.getByTestId("own-pick").waitFor();
  const opening = await agreedPlan(page, 1);
  await recordAsExpected(page, 1);
  assert.deepEqual((await agreedPlan(page, 2)).best, opening.best);

  await tapBoard(page, VERTICES[opening.best.vertexId]);
  await recordAdvisedRoad(page, 2);
  const first = await takeTheAdvice(page);
  assert.notEqual(first.vertexId, opening.best.vertexId);

  const { takenBefore } = await agreedPlan(page, 4);
  await recordAsExpected(page, 4);
  await agreedPlan(page, 4);
  await recordAsExpected(page, 4);
  await takeTheAdvice(page);
  for (const seat of [2, 1]) await recordAsExpected(page, seat);
  await turnShows(page, "Setup complete");
  assert.deepEqual(
    (await placementsOf(page)).slice(0, 6).map(({ vertexId }) => vertexId),
    [opening.takenBefore[0], opening.best.vertexId, first.vertexId, ...takenBefore, first.partner],
  );
});

test("acceptance 5: a placement blocks spots, and two undos restore the start", async () => {
  const page = await openAnalysis(app);
  const start = await rankedSpots(page);
  assert.ok(await button(page, "Undo").isDisabled());
  await assertAccessible(page);

  await tapBoard(page, { x: VERTICES[12].x + 0.2, y: VERTICES[12].y + 0.2 });
  await turnShows(page, "Tap an edge");
  await assertAccessible(page);
  await tapBoard(page, EDGES[VERTICES[12].edges[0]]);
  await turnShows(page, "Seat 2 · Blue");
  assert.deepEqual(await placementsOf(page), turnsAt([12]));
  const after = await rankedSpots(page);
  const { spots, name } = await rulesAdvise(page);
  assert.deepEqual(
    after,
    spots.map(({ vertexId }) => name(vertexId)),
  );
  for (const blocked of [12, 8, 17].map(name)) assert.ok(start.includes(blocked) && !after.includes(blocked));

  for (const left of [[{ order: 1, seat: 1, vertexId: 12, edgeId: null }], []]) {
    const asked = page.waitForRequest("**/analysis");
    await button(page, "Undo").tap();
    assert.deepEqual((await asked).postDataJSON().placements, left);
  }
  assert.deepEqual(await placementsOf(page), []);
  assert.deepEqual(await rankedSpots(page), start);
  assert.ok(await button(page, "Undo").isDisabled());
});

test("the lists alone play a setup for three, which ends with each seat's production", async () => {
  const page = await openAnalysis(app);
  await button(page, "Your table").tap();
  await radio(page, "3 players").tap();
  await button(page, "Done").tap();
  await turnTo(page, "Setup");
  for (const seat of [1, 2, 3, 3, 2, 1]) {
    await turnShows(page, `Seat ${seat}`);
    await button(page, /^Settle on/)
      .first()
      .tap();
    await button(page, /^Road:/)
      .first()
      .tap();
  }
  await turnShows(page, "Setup complete");
  const sites = surveySites(EXAMPLE_BOARD);
  const pips = (await placementsOf(page)).map(({ vertexId }) => sites[vertexId].pips);
  assert.equal(await page.getByTestId("production-row").count(), 3);
  await page.getByRole("img", { name: `Seat 1, Red: ${pips[0] + pips[5]} pips` }).waitFor();
  await assertAccessible(page);

  await button(page, "Start over").tap();
  await button(page, "Clear setup").tap();
  await turnShows(page, "Tap a corner");
  assert.deepEqual(await placementsOf(page), []);
});
