import assert from "node:assert/strict";
import { test } from "node:test";
import type { Page } from "playwright-core";
import { setUpApp } from "./support/app";
import { assertAccessible, button, stored } from "./support/phone";
import { text } from "./support/screens";
import { fillStorage, VERSION_ONE } from "./support/storage";
import { spokenBoard } from "./support/touch";

const BOARD_KEY = "island-setup/board";
const app = setUpApp();

/** A page script that makes this call to the storage fail until `mended` is set. */
const failing = (call: "getItem" | "setItem") => `{
  const works = Storage.prototype.${call};
  Storage.prototype.${call} = function (key, value) {
    if (key.startsWith("island-setup/") && !window.mended) throw new Error("The storage failed");
    return works.call(this, key, value);
  };
}`;

async function launch(values: Record<string, string>, script = "") {
  const page = await app.open("/health", { fresh: true, offline: true });
  await fillStorage(page, values);
  await page.addInitScript(script);
  await page.goto(app.url);
  return page;
}

function wholeStorage(page: Page) {
  return page.evaluate(() => ({ ...localStorage }));
}

test("a failed read is told, and Retry opens what was stored", async () => {
  const page = await launch(VERSION_ONE, failing("getItem"));
  await text(page, "Can't read saved data").waitFor();
  await button(page, "Retry").tap();
  await text(page, "That didn't help").waitFor();
  await assertAccessible(page);
  await page.evaluate("window.mended = true");
  await button(page, "Retry").tap();
  await button(page, "Generate").tap();
  const [{ board, placements }] = (await stored(page, "board")).recent;
  const { state } = JSON.parse(VERSION_ONE[BOARD_KEY]);
  assert.deepEqual([board, placements], [state.board, state.placements]);
});

test("going on after a failed read writes over nothing", async () => {
  const page = await launch(VERSION_ONE, failing("getItem"));
  await button(page, "Go on anyway").tap();
  await button(page, "Skip").tap();
  await button(page, "Generate").tap();
  await spokenBoard(page);
  assert.deepEqual(await wholeStorage(page), VERSION_ONE);
});

test("what a newer version saved is left as it is", async () => {
  const newer = JSON.stringify({ state: { islands: [] }, version: 99 });
  const page = await launch({ ...VERSION_ONE, [BOARD_KEY]: newer });
  await text(page, "Saved by a newer version").waitFor();
  await button(page, "Go on anyway").tap();
  await button(page, "Generate").tap();
  assert.equal((await wholeStorage(page))[BOARD_KEY], newer);
});

test("a damaged value is told once, and a copy of it is kept", async () => {
  const cut = VERSION_ONE[BOARD_KEY].slice(0, 500);
  const page = await launch({ ...VERSION_ONE, [BOARD_KEY]: cut });
  await text(page, "Saved data is damaged").waitFor();
  await button(page, "Go on anyway").tap();
  const board = await spokenBoard(page);
  await page.reload();
  assert.deepEqual(await spokenBoard(page), board);
  assert.equal((await wholeStorage(page))[`${BOARD_KEY}/damaged`], cut);
});

test("a failed write is told, and saved by itself once it can be", async () => {
  const page = await app.open();
  await spokenBoard(page);
  await page.evaluate(`${failing("setItem")}; null`);
  await button(page, "Generate").tap();
  await text(page, "Not saved").waitFor();
  await page.evaluate("window.mended = true");
  await text(page, "Not saved").waitFor({ state: "detached" });
  const board = await spokenBoard(page);
  await page.reload();
  assert.deepEqual(await spokenBoard(page), board);
});

test("two tabs keep each other's boards", async () => {
  const first = await app.open();
  await spokenBoard(first);
  const second = await first.context().newPage();
  await second.goto(app.url);
  await button(second, "Generate").tap();
  await first.bringToFront();
  await button(first, "Previous board").tap({ trial: true });
  await button(first, "Generate").tap();
  assert.equal((await stored(first, "board")).recent.length, 2);
});
