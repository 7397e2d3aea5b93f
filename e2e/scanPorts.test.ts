import assert from "node:assert/strict";
import { test } from "node:test";
import { setUpApp } from "./support/app";
import {
  coastSays,
  confirmedBoard,
  DOUBTFUL,
  FRAME,
  goOn,
  key,
  reviewReading,
  see,
  tapCoast,
  UNREAD,
  type Reading,
} from "./support/editor";
import { assertAccessible, button } from "./support/phone";
import { doubleTap } from "./support/touch";

const app = setUpApp();

async function openPorts(harbors: Reading["harbors"] = {}) {
  const page = await reviewReading(await app.open(), { harbors });
  await goOn(page, "Ports");
  return page;
}

test("all nine readings stand beside their crops, and only a doubtful one is asked about", async () => {
  const page = await openPorts({ 13: DOUBTFUL });
  await see(page, "Brick harbor. Is that right?");
  await see(page, "8 of 9");
  await page.getByRole("img", { name: "Photo of coast 14" }).waitFor();
  await assertAccessible(page);
  await button(page, "Yes").tap();

  await see(page, "9 of 9");
  const cells = button(page, /^Harbor at coast/);
  await cells.nth(8).locator("img").waitFor({ state: "attached" });
  assert.equal(
    (await cells.allInnerTexts()).join(", ").replaceAll("\n", " "),
    "Ore Read, 3:1 Read, Sheep Read, 3:1 Read, Brick Chosen, Wood Read, 3:1 Read, 3:1 Read, Wheat Read",
  );
  const { y, height } = await cells.last().boundingBox();
  assert.ok(y + height < (await button(page, "Continue").boundingBox()).y, "all are in view");
  await assertAccessible(page);
});

test("with loose tokens each answer raises the count by one, even as a double tap, and no guess is kept", async () => {
  const loose = FRAME.map((harbor, slot) => ({ ...harbor, type: FRAME.at(slot - 1).type }));
  const page = await openPorts(Object.fromEntries(FRAME.map(({ coast }) => [coast, UNREAD])));
  for (const { slot, type } of loose) {
    await see(page, `${slot} of 9`);
    await doubleTap(page, key(page, type));
  }
  await goOn(page, "Confirm");
  assert.deepEqual((await confirmedBoard(page)).harbors, loose);
});

test("Confirm says how many harbors still need a type, and stays blocked", async () => {
  const page = await openPorts({ 2: UNREAD, 8: UNREAD, 13: UNREAD, 17: UNREAD, 22: UNREAD, 28: UNREAD });
  await see(page, "3 of 9");
  await button(page, "See all").tap();
  await goOn(page, "Confirm");
  await see(page, "Six harbors still need a type");
  assert.ok(await button(page, "Confirm").isDisabled());
  await button(page, "Edit harbors").tap();
  await see(page, "Which harbor is this?");
});

test("Move names a harbor that is in the way and drops none, and Undo takes back a move and a removal", async () => {
  const page = await openPorts();
  await tapCoast(page, 17);
  await button(page, "Move").tap();
  await tapCoast(page, 14);
  await see(page, "The brick harbor is in the way");
  await coastSays(page, 13, "2:1 brick, read");
  await tapCoast(page, 19);
  await coastSays(page, 19, "2:1 wood, read");
  await coastSays(page, 17, "no harbor");
  await see(page, "9 of 9");

  await button(page, /^Harbor at coast 20:/).tap();
  await button(page, "Remove").tap();
  await see(page, "8 of 9");
  await doubleTap(page, button(page, "Undo"));
  await goOn(page, "Confirm");
  assert.deepEqual((await confirmedBoard(page)).harbors, FRAME);
});

test("Classic frame says which harbors it would replace, and changes none until it is agreed to", async () => {
  const page = await openPorts();
  await button(page, "Classic frame").tap();
  await page.getByText(/^It replaces \d of your harbors$/).waitFor();
  await button(page, "Replace").waitFor();
  await assertAccessible(page);
  await button(page, "Cancel").tap();
  await goOn(page, "Confirm");
  assert.deepEqual((await confirmedBoard(page)).harbors, FRAME);
});

test("with no harbor in view, the classic frame is laid and turned", async () => {
  const page = await openPorts(null);
  await see(page, "0 of 9");
  await assertAccessible(page);
  await button(page, "Classic frame").tap();
  await coastSays(page, 3, "2:1 wheat, chosen");
  await button(page, "Rotate").tap();
  await coastSays(page, 8, "2:1 wheat, chosen");
  await button(page, "Yes").tap();
  await goOn(page, "Confirm");
  const { harbors } = await confirmedBoard(page);
  assert.deepEqual(
    harbors.map(({ coast }) => coast),
    [2, 5, 8, 12, 15, 18, 22, 25, 28],
  );
});
