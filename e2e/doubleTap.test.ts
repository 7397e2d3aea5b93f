import assert from "node:assert/strict";
import { test } from "node:test";
import { EDGES, VERTICES, type Point } from "@island/shared";
import type { Locator, Page } from "playwright-core";
import { answered, placementsOf } from "./support/advisor";
import { setUpApp } from "./support/app";
import { DOUBTFUL, key, reviewReading, see } from "./support/editor";
import { button, radio, stored } from "./support/phone";
import { atStep, createAccount } from "./support/scan";
import { field, text } from "./support/screens";
import { centreOf, doubleTap, onScreen, quickTaps } from "./support/touch";

const app = setUpApp();

let doubleTaps = 0;

/** Double taps each in turn, now fast and now slow. A string names a button. */
async function hurry(page: Page, ...targets: (string | Locator | Point)[]) {
  for (const target of targets)
    await doubleTap(
      page,
      typeof target === "string" ? button(page, target) : target,
      [120, 250][doubleTaps++ % 2],
    );
}

async function repeat(page: Page, name: string, times: number) {
  await button(page, name).tap({ trial: true });
  await quickTaps(page, Array(times).fill(await centreOf(button(page, name))), 120);
}

/** A stray Generate would add one. */
async function assertEarlierBoards(page: Page, count: number) {
  await button(page, "Generate").waitFor();
  assert.equal((await stored(page, "board")).recent.length, count);
}

async function guide(page: Page) {
  for (let step = 2; step <= 5; step++) {
    await hurry(page, "Next");
    await see(page, `Step ${step} of 5`);
  }
  await hurry(page, "Go to the board");
  await assertEarlierBoards(page, 0);
}

async function generating(page: Page) {
  await hurry(page, "Options", page.getByRole("switch", { name: "Balanced" }), "Save and generate");
  await see(page, "Balanced board");
  await assertEarlierBoards(page, 1);
  await repeat(page, "Generate", 3);
  await assertEarlierBoards(page, 4);
}

async function dice(page: Page) {
  const totals = async () => (await stored(page, "dice")).rolls.map(({ total }) => total);
  await hurry(page, "Dice", "Roll", "Reset", "Cancel");
  assert.equal((await totals()).length, 1);
  await hurry(page, radio(page, "Manual"), "Reset", "Clear all rolls", "Back", "Dice");
  await repeat(page, "8", 3);
  assert.deepEqual(await totals(), [8, 8, 8]);
  await repeat(page, "Undo", 2);
  assert.deepEqual(await totals(), [8]);
  await hurry(page, "Back");
}

async function scan(page: Page) {
  await reviewReading(page, { tiles: { 1: DOUBTFUL, 5: DOUBTFUL }, harbors: { 5: DOUBTFUL, 13: DOUBTFUL } });
  await hurry(page, "Yes", "Yes");
  await atStep(page, "Review");
  await hurry(page, "Continue");
  await see(page, "7 of 9");
  await hurry(page, key(page, "generic3"));
  await see(page, "8 of 9");
  await hurry(page, key(page, "brick"), "Continue");
  await atStep(page, "Confirm");
  await hurry(page, "Confirm");
  await see(page, "Scanned board");
  await assertEarlierBoards(page, 5);
}

async function setup(page: Page) {
  const pieces = async () => (await placementsOf(page)).map(({ vertexId, edgeId }) => [vertexId, edgeId]);
  const [corner, road] = [23, VERTICES[23].edges[0]];
  await hurry(page, "Analyze this board", radio(page, "Setup"));
  await hurry(page, await onScreen(page, VERTICES[corner]));
  assert.deepEqual(await pieces(), [[corner, null]]);
  await hurry(page, await onScreen(page, EDGES[road]));
  assert.deepEqual(await pieces(), [[corner, road]]);

  await answered(page);
  await hurry(page, page.getByTestId("spot-choice").first());
  assert.deepEqual(
    (await pieces()).map(([, edge]) => edge),
    [road, null],
  );
  await hurry(page, page.getByTestId("road-choice").first());
  await repeat(page, "Undo", 2);
  assert.deepEqual(await pieces(), [[corner, road]]);
  await hurry(page, "Back");
}

async function codes(page: Page) {
  await hurry(page, "Share", "Share link / code");
  const code = await page.getByTestId("shared-code").innerText();
  await hurry(page, "Back", "Menu", "Open code");
  await field(page, "Map code").fill(code);
  await hurry(page, "Open board");
  await assertEarlierBoards(page, 5);

  await hurry(page, "Menu", "Account", `Delete ${code}`, "Delete code");
  await text(page, /^None yet/).waitFor();
}

async function account(page: Page) {
  await hurry(page, "Create account");
  await createAccount(page);
  await hurry(page, "Delete account", "Delete for good");
  await see(page, "Playing as a guest");
  await hurry(page, "Back");
}

async function recentBoards(page: Page) {
  await hurry(
    page,
    "Menu",
    "Recent boards",
    button(page, /^Remove: /).first(),
    button(page, /^Board: /).last(),
  );
  await assertEarlierBoards(page, 4);
}

async function handEntry(page: Page) {
  await hurry(page, "Scan", "Enter by hand", key(page, "desert"));
  await see(page, "Tile 2. Which terrain?");
  await hurry(page, key(page, "hill"), key(page, 9));
  await see(page, "Tile 3. Which terrain?");
}

// A question that had answered or closed itself would leave the next step nothing to tap.
test("in every flow a double tap does what one tap does, and deliberate repeats all count", async () => {
  const page = await app.open("/", { fresh: true });
  for (const flow of [guide, generating, dice, scan, setup, codes, account, recentBoards, handEntry])
    await flow(page);
});
