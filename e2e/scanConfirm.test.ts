import assert from "node:assert/strict";
import { test } from "node:test";
import { VERTICES } from "@island/shared";
import { placementsOf, turnTo } from "./support/advisor";
import { setUpApp } from "./support/app";
import {
  confirmedBoard,
  FACES,
  FRAME,
  goOn,
  key,
  reviewReading,
  see,
  tapCoast,
  tapTile,
  tileSays,
} from "./support/editor";
import { assertAccessible, button, goOffline, stored } from "./support/phone";
import { draftOf } from "./support/scan";
import { openFromMenu, watchServerCalls } from "./support/screens";
import { tapBoard } from "./support/touch";

const app = setUpApp();

test("acceptance 11: a second desert blocks Confirm, with the mismatch listed", async () => {
  const page = await reviewReading(await app.open());
  await tapTile(page, 1);
  await key(page, "desert").tap();
  await button(page, "Done").tap();
  await see(page, "2 deserts, expected 1");
  await assertAccessible(page);
  await goOn(page, "Ports", "Confirm");
  assert.deepEqual(await page.getByRole("alert").getByRole("listitem").allTextContents(), [
    "2 deserts, expected 1",
    "3 forests, expected 4",
    "One 3, expected two",
  ]);
  assert.ok(await button(page, "Confirm").isDisabled());
  await assertAccessible(page);

  await button(page, "Edit tiles").tap();
  await button(page, "Undo").tap();
  await goOn(page, "Ports", "Confirm");
  assert.deepEqual(await confirmedBoard(page), { tiles: FACES, harbors: FRAME });
});

test("a mixed set is shown as it lies, and Confirm names the surplus and offers the smallest fix", async () => {
  const page = await reviewReading(await app.open(), { tiles: { 0: { number: 10 } } });
  await goOn(page, "Ports", "Confirm");
  await see(page, "Three 10s, expected two");
  await see(page, "Count the forest 10 as forest 2.");
  assert.ok(await button(page, "Confirm").isDisabled());
  await button(page, "Apply fix").tap();
  await see(page, "All match the box");
  await button(page, "Undo").tap();

  await tapTile(page, 13);
  await see(page, "Count the hill 10 as hill 2.");
  await button(page, "Apply fix").tap();
  assert.deepEqual(
    (await confirmedBoard(page)).tiles,
    FACES.with(0, { ...FACES[0], number: 10 }).with(13, { ...FACES[13], number: 2 }),
  );
});

test("Confirm opens the board without a connection, and tells the server once there is one", async () => {
  const page = await reviewReading(await app.open());
  await goOffline(page);
  await goOn(page, "Ports", "Confirm");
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

test("a confirmed board is corrected beside its photo, at no cost, and keeps its setup", async () => {
  const page = await reviewReading(await app.open());
  await goOn(page, "Ports", "Confirm");
  await confirmedBoard(page);
  await button(page, "Analyze this board").tap();
  await turnTo(page, "Setup");
  await tapBoard(page, VERTICES[18]);
  await button(page, "Back").tap();
  const { photo, placements } = await stored(page, "board");
  assert.equal(placements.length, 1);

  const calls = watchServerCalls(page);
  await openFromMenu(page, "Correct this board");
  await tapTile(page, 0);
  await page.getByRole("img", { name: "Photo of tile 1" }).waitFor();
  await button(page, "Swap").tap();
  await tapTile(page, 17);
  await goOn(page, "Ports");
  for (const [coast, type] of [
    [2, "wood"],
    [17, "ore"],
  ] as const) {
    await tapCoast(page, coast);
    await key(page, type).tap();
  }
  await goOn(page, "Confirm");
  const { tiles, harbors } = await confirmedBoard(page);
  assert.deepEqual(
    [tiles[0].number, tiles[17].number, harbors[0].type, harbors[5].type],
    [12, 2, "wood", "ore"],
  );
  assert.deepEqual(await placementsOf(page), placements);
  assert.deepEqual((await stored(page, "board")).photo, photo);
  assert.deepEqual(
    calls.filter((path) => path !== "/analysis"),
    [],
  );
});

test("a generated board can be corrected too, and leaving asks before it drops a change", async () => {
  const page = await app.open("/", { offline: true });
  await openFromMenu(page, "Correct this board");
  const { board } = await stored(page, "board");
  await tapTile(page, board.tiles.find(({ terrain }) => terrain === "hill").index);
  await key(page, "forest").tap();
  await button(page, "Back").tap();
  await button(page, "Discard").tap();
  await button(page, "Menu").waitFor();
  assert.deepEqual((await stored(page, "board")).board, board);
});

test("an unconfirmed correction outlasts a restart, until it is discarded or the board is replaced", async () => {
  const page = await app.open("/");
  await openFromMenu(page, "Correct this board");
  const { board } = await stored(page, "board");
  const { index, number } = board.tiles.find(({ terrain }) => terrain === "hill");
  async function plantForest() {
    await tapTile(page, index);
    await key(page, "forest").tap();
    await tileSays(page, index, `forest ${number}, one of too many`);
  }

  await plantForest();
  await page.reload();
  await tileSays(page, index, `forest ${number}, one of too many`);

  await button(page, "Back").tap();
  await button(page, "Discard").tap();
  await openFromMenu(page, "Correct this board");
  await tileSays(page, index, `hill ${number}`);

  await plantForest();
  await page.goBack();
  await button(page, "Generate").tap();
  await openFromMenu(page, "Correct this board");
  for (const tile of (await stored(page, "board")).board.tiles)
    if (tile.number) await tileSays(page, tile.index, `${tile.terrain} ${tile.number}`);
});
