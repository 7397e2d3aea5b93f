import assert from "node:assert/strict";
import { test } from "node:test";
import { boardMismatches, EDGES, isRed } from "@island/shared";
import { setUpApp } from "./support/app";
import { assertAccessible, button, radio, stored } from "./support/phone";
import { watchServerCalls } from "./support/screens";
import { centreOf, spokenBoard, swipe } from "./support/touch";

const app = setUpApp();

async function generate(page) {
  const before = (await spokenBoard(page)).join();
  await button(page, "Generate").tap();
  await page.waitForFunction(
    (old) =>
      [...document.querySelectorAll("[data-testid=board] [role=img]")]
        .map((part) => part.ariaLabel)
        .join() !== old,
    before,
  );
  return (await stored(page, "board")).board;
}

async function tileSpacing(page) {
  return (await centreOf(page.getByTestId("tile-10"))).x - (await centreOf(page.getByTestId("tile-9"))).x;
}

test("acceptance 1: a fresh install without a network finishes the guide and generates a full board", async () => {
  const page = await app.open("/", { fresh: true, offline: true });
  const calls = watchServerCalls(page);
  for (let step = 1; step < 5; step++) await button(page, "Next").tap();
  await button(page, "Go to the board").tap();

  assert.deepEqual(boardMismatches(await generate(page)), []);
  const spoken = await spokenBoard(page);
  const counts = [/^Tile/, /^Tile \d+: \w+ \d+$/, /^Harbor/].map(
    (kind) => spoken.filter((part) => kind.test(part)).length,
  );
  assert.deepEqual(counts, [19, 18, 9]);
  assert.deepEqual(calls, []);
  await assertAccessible(page);
});

test("acceptance 2: no two red tokens touch on 50 boards", async () => {
  const page = await app.open();
  for (let round = 0; round < 50; round++) {
    const { tiles } = await generate(page);
    assert.ok(EDGES.every((edge) => edge.tiles.filter((tile) => isRed(tiles[tile].number)).length < 2));
  }
});

test("acceptance 3: with the centre rule the desert is the centre tile and has no number, after a restart too", async () => {
  const page = await app.open();
  await button(page, "Options").tap();
  await radio(page, "Centre only").tap();
  await assertAccessible(page);
  await button(page, "Save and generate").tap();
  await page.getByRole("img", { name: "Tile 10: desert", exact: true }).waitFor();

  const shown = await spokenBoard(page);
  await page.reload();
  assert.deepEqual(await spokenBoard(page), shown);
  assert.deepEqual((await generate(page)).tiles[9], { index: 9, terrain: "desert", number: null, pips: 0 });
});

test("the board of a first launch is still there after a restart", async () => {
  const page = await app.open();
  const shown = await spokenBoard(page);
  await page.reload();
  assert.deepEqual(await spokenBoard(page), shown);
});

test("a scanned board is replaced only after asking, and can be brought back", async () => {
  const page = await app.open();
  await generate(page);
  await page.evaluate(
    (key) => localStorage.setItem(key, localStorage[key].replace('"generated"', '"scan"')),
    "island-setup/board",
  );
  await page.reload();
  const scanned = await spokenBoard(page);

  await button(page, "Generate").tap();
  await button(page, "Cancel").tap();
  assert.deepEqual(await spokenBoard(page), scanned);

  await button(page, "Options").tap();
  await button(page, "Save and generate").tap();
  await button(page, "Replace").tap();
  await page.getByText("Generated board").waitFor();
  await button(page, "Previous board").tap();
  await page.getByText("Scanned board").waitFor();
  assert.deepEqual(await spokenBoard(page), scanned);
});

test("a pinch zooms up to 4x, a drag pans, and Reset view shows the whole board", async () => {
  const page = await app.open();
  const whole = await tileSpacing(page);
  const { x, y } = await centreOf(page.getByTestId("board"));
  const spread = () =>
    swipe(
      page,
      [
        { x: x - 20, y },
        { x: x - 160, y },
      ],
      [
        { x: x + 20, y },
        { x: x + 160, y },
      ],
    );
  await spread();
  await spread();
  await button(page, "Reset view").waitFor();
  const zoom = (await tileSpacing(page)) / whole;
  assert.ok(zoom > 3 && zoom < 4.01, `zoom is ${zoom}`);

  const before = await centreOf(page.getByTestId("tile-9"));
  await swipe(page, [
    { x, y },
    { x: x + 120, y },
  ]);
  assert.ok((await centreOf(page.getByTestId("tile-9"))).x > before.x + 50);

  await button(page, "Reset view").tap();
  await button(page, "Reset view").waitFor({ state: "detached" });
  assert.ok((await tileSpacing(page)) / whole < 1.02);
});

test("the seven tools are thumb-sized and fit 360 px", async () => {
  const page = await app.open();
  for (const tool of ["Generate", "Options", "Analyze", "Dice", "Share", "Scan", "Menu"]) {
    const { x, width, height } = await button(page, tool).boundingBox();
    assert.ok(x >= 0 && x + width <= 360 && width >= 44 && height >= 44, tool);
  }
  await button(page, "Menu").tap();
  await button(page, "About").waitFor();
  await assertAccessible(page);
});
