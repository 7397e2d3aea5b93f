import assert from "node:assert/strict";
import { test } from "node:test";
import { boardMismatches, coastOf, EDGES, isRed, VERTICES } from "@island/shared";
import { boardColor, pieceColor } from "../mobile/src/theme";
import { setUpApp } from "./support/app";
import { assertNothingClipped } from "./support/clipping";
import { eventually } from "./support/eventually";
import { assertAccessible, button, radio, restartWith, stored } from "./support/phone";
import { drawnIn, seaBesideIsland } from "./support/pixels";
import { openFromMenu, text, watchServerCalls } from "./support/screens";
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

function balancedSwitch(page, checked) {
  return page.getByRole("switch", { name: "Balanced", checked });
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

test("Balanced is off for options stored without it, and once on it holds offline and after a restart", async () => {
  const page = await app.open("/", { offline: true });
  const options = { desert: "edge", shuffleHarbors: true, allowAdjacent68: false };
  await restartWith(page, "board", { options });
  await button(page, "Options").tap();
  await balancedSwitch(page, false).tap();
  await button(page, "Save and generate").tap();
  await text(page, "Balanced board").waitFor();

  await page.reload();
  for (let round = 0; round < 8; round++) {
    const board = await generate(page);
    assert.deepEqual(board.options, { ...options, balanced: true });
    assert.ok(EDGES.every(({ tiles: [a, b] }) => board.tiles[a].number !== board.tiles[b]?.number));
  }
  await button(page, "Options").tap();
  await balancedSwitch(page, true).waitFor();
});

test("a scanned board leads to Analyze, is replaced without a question, and can be brought back", async () => {
  const page = await app.open();
  await restartWith(page, "board", { board: { ...(await generate(page)), source: "scan" } });
  const scanned = await spokenBoard(page);
  await button(page, "Generate").tap();
  await text(page, "Generated board").waitFor();
  assert.equal(await button(page, "Analyze this board").count(), 0);

  await button(page, "Previous board").tap();
  await button(page, "Analyze this board").waitFor();
  assert.deepEqual(await spokenBoard(page), scanned);
  await button(page, "Analyze this board").tap();
  await page.getByTestId("spot-row").nth(9).waitFor();
});

test("a setup's pieces are drawn on Board, with the way back into it", async () => {
  const page = await app.open();
  const corner = VERTICES[23];
  const placements = [{ order: 1, seat: 1, vertexId: 23, edgeId: corner.edges[0] }];
  await restartWith(page, "board", { placements });
  const house = { x: corner.x + 0.2, y: corner.y + 0.15 };
  for (const piece of [house, EDGES[corner.edges[0]]]) await drawnIn(page, piece, pieceColor.Red.fill);
  await button(page, "Continue setup").tap();
  await page
    .getByTestId("turn")
    .getByText(/Seat 2|Blue/)
    .first()
    .waitFor();
});

test("the menu opens any board for correction", async () => {
  const page = await app.open();
  const [firstTile] = await spokenBoard(page);
  await openFromMenu(page, "Correct this board");
  await button(page, firstTile).waitFor();
});

test("the island with its harbors has even margins, also on a turned frame", async () => {
  const page = await app.open();
  const board = await generate(page);
  for (const turn of [0, 15, 2]) {
    const harbors = board.harbors
      .map((harbor) => ({ ...harbor, coast: (coastOf(harbor) + turn) % 30 }))
      .sort((a, b) => a.coast - b.coast)
      .map((harbor, slot) => ({ ...harbor, slot }));
    await restartWith(page, "board", { board: { ...board, harbors } });
    await drawnIn(page, VERTICES[23], boardColor.sand);
    assert.equal(await page.getByTestId(`harbor-${turn}`).count(), 1);
    const [left, right] = await seaBesideIsland(page);
    assert.ok(Math.min(left, right) >= 8 && Math.abs(left - right) <= 2, `margins of ${left} and ${right}`);
  }
});

test("a finger that explores the island finds each tile and harbor", async () => {
  const page = await app.open();
  const spoken = await spokenBoard(page);
  const found = await page.getByTestId(/^(tile|harbor)-/).evaluateAll((parts) =>
    parts.map((part) => {
      const { x, y, width, height } = part.getBoundingClientRect();
      return document.elementFromPoint(x + width / 2, y + height / 2).ariaLabel;
    }),
  );
  assert.deepEqual(found, spoken);
});

test("the screen stays awake on Board, Analysis and Dice, and not on About", async () => {
  const page = await app.open("/about");
  await button(page, "Back").waitFor();
  await page.evaluate(`window.locks = [];
    void (navigator.wakeLock.request = async () => {
      const lock = { held: true, release: () => (lock.held = false) };
      return locks.push(lock), lock;
    })`);
  const holds = (...locks) =>
    eventually(async () =>
      assert.deepEqual(await page.evaluate("locks.flatMap(({ held }, nth) => (held ? nth : []))"), locks),
    );
  for (const [nth, control] of ["Back", "Analyze", "Back", "Dice", "Back"].entries()) {
    await button(page, control).tap();
    await holds(nth);
  }
  await openFromMenu(page, "About");
  await holds();
});

test("a browser without WebGL says why the board is missing, and the rest works", async () => {
  const page = await app.open();
  await page.addInitScript(`const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (kind, ...rest) {
      return /webgl/.test(kind) ? null : getContext.call(this, kind, ...rest);
    }`);
  await spokenBoard(page);
  await page.reload();
  await text(page, "This picture needs WebGL").waitFor();
  await generate(page);
  await button(page, "Dice").tap();
  await button(page, "Roll").tap();
  await text(page, "1 roll").waitFor();
  await text(page, /bars need WebGL/).waitFor();
});

test("Board and its sheets hold text at 200% in dark mode", async () => {
  const page = await app.open("/", { textScale: 2, dark: true });
  await restartWith(page, "board", { board: { ...(await generate(page)), source: "scan" } });
  await button(page, "Analyze this board").waitFor();
  for (const sheet of ["Options", "Menu"]) {
    await assertNothingClipped(page);
    await button(page, sheet).tap();
    await button(page, "Close").waitFor();
    await assertNothingClipped(page);
    await assertAccessible(page);
    await button(page, "Close").tap();
  }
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
