import assert from "node:assert/strict";
import { test } from "node:test";
import { TILES } from "@island/shared";
import type { Page } from "playwright-core";
import sharp from "sharp";
import { islandFrame } from "../mobile/src/lib/board/frame";
import { terrainColor } from "../mobile/src/theme";
import { setUpApp } from "./support/app";
import { assertAccessible, button, goOffline, goOnline, stored } from "./support/phone";
import { field, openFromMenu, shareCode, text, watchServerCalls } from "./support/screens";
import { onScreen, spokenBoard, swipe } from "./support/touch";

const app = setUpApp();

async function shareFromNewPhone() {
  const page = await app.open();
  const board = await spokenBoard(page);
  return { page, board, code: await shareCode(page) };
}

async function submitCode(page: Page, typed: string) {
  await field(page, "Map code").fill(typed);
  await button(page, "Open board").tap();
}

async function sharedBoard(page: Page) {
  await text(page, "Shared board").waitFor();
  return spokenBoard(page);
}

async function copy(page: Page, name: "code" | "link") {
  await button(page, `Copy ${name}`).tap();
  await button(page, "Copied").first().waitFor();
  await button(page, `Copy ${name}`).waitFor();
  return page.evaluate<string>("navigator.clipboard.readText()");
}

async function downloadPicture(page: Page) {
  await button(page, "Share").tap();
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Share picture").tap()]);
  await button(page, "Back").tap();
  return sharp(await download.path());
}

test("acceptance 8: a code made on one phone gives the same layout on another, however it is typed", async () => {
  const { page: sender, board, code } = await shareFromNewPhone();
  assert.match(code, /^[2-9A-HJ-NP-Z]{8}$/);
  await assertAccessible(sender);
  assert.equal(await copy(sender, "code"), code);
  const link = await copy(sender, "link");
  assert.equal(link, `${app.url}/b/${code}`);

  const friend = await app.open();
  for (const typed of [
    code,
    ` ${code.slice(0, 4)} - ${code.slice(4)} `.toLowerCase(),
    `Try this one: ${link}`,
    `Code: "${code}".`,
  ]) {
    await button(friend, "Generate").tap();
    await text(friend, "Generated board").waitFor();
    await openFromMenu(friend, "Open code");
    await submitCode(friend, typed);
    assert.deepEqual(await sharedBoard(friend), board);
  }
});

test("acceptance 9: an unknown or impossible code is not found, and the board stays", async () => {
  const page = await app.open();
  const board = await spokenBoard(page);
  await openFromMenu(page, "Open code");
  await submitCode(page, "");
  await text(page, "Enter a code first.").waitFor();
  for (const typed of ["ABCD2345", "ABCD0O1I", "ABC"]) {
    await submitCode(page, typed);
    await text(page, "Code not found").waitFor();
    assert.equal(await field(page, "Map code").inputValue(), typed);
  }
  await assertAccessible(page);
  await button(page, "Back").tap();
  assert.deepEqual(await spokenBoard(page), board);
});

test("a first launch by link shows the friend's board first, and the guide on a later launch", async () => {
  const { board, code } = await shareFromNewPhone();
  const friend = await app.open(`/b/${code}`, { fresh: true });
  assert.equal(
    await friend.getByRole("link", { name: "Open in Island Setup" }).getAttribute("href"),
    `islandsetup://b/${code}`,
  );
  await friend.getByRole("link", { name: "Open in this browser" }).tap();
  assert.deepEqual(await sharedBoard(friend), board);
  await button(friend, "Generate").tap();
  await text(friend, "Generated board").waitFor();
  await friend.reload();
  await button(friend, "Skip").waitFor();
});

test("saving and opening a code need a connection, and Retry finishes them", async () => {
  const sender = await app.open("/", { offline: true });
  const board = await spokenBoard(sender);
  await button(sender, "Share").tap();
  await button(sender, "Share link / code").tap();
  await text(sender, "Needs a connection").waitFor();
  await assertAccessible(sender);
  await goOnline(sender);
  await button(sender, "Retry").tap();
  const code = await sender.getByTestId("shared-code").innerText();

  const friend = await app.open(`/open?code=${code}`, { offline: true });
  await text(friend, "Needs a connection").waitFor();
  await goOnline(friend);
  await button(friend, "Retry").tap();
  assert.deepEqual(await sharedBoard(friend), board);
});

test("a text with several codes says so, and opens the chosen one", async () => {
  const { board, code } = await shareFromNewPhone();
  const friend = await app.open("/open");
  await submitCode(friend, `Not ABCD2345, but "${code}".`);
  await text(friend, /^There are several codes/).waitFor();
  await assertAccessible(friend);
  await button(friend, `Open ${code}`).tap();
  assert.deepEqual(await sharedBoard(friend), board);
});

test("sharing a board again gives the same code, also after opening its link", async () => {
  const { page, code } = await shareFromNewPhone();
  await page.goto(`${app.url}/open?code=${code}`);
  assert.equal(await shareCode(page), code);
});

test("Share picture gives a sharp PNG of the whole board, whatever the zoom, with no server", async () => {
  const page = await app.open();
  await goOffline(page);
  const calls = watchServerCalls(page);
  await button(page, "Generate").tap();
  const picture = await downloadPicture(page);
  assert.equal((await picture.metadata()).format, "png");
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  assert.ok(info.width >= 1600);

  // Left of its token, each tile shows its plain colour.
  const { tiles, harbors } = (await stored(page, "board")).board;
  const frame = islandFrame(harbors);
  const unit = info.width / Math.max(frame.width, frame.height);
  for (const { index, terrain } of tiles) {
    const x = Math.round(info.width / 2 + (TILES[index].x - 0.66 - frame.x) * unit);
    const y = Math.round(info.height / 2 + (TILES[index].y - frame.y) * unit);
    const at = (y * info.width + x) * info.channels;
    assert.equal(
      `#${data.toString("hex", at, at + 3).toUpperCase()}`,
      terrainColor[terrain as keyof typeof terrainColor].fill,
    );
  }

  const [west, east, farWest, farEast] = await Promise.all(
    [-1, 1, -4, 4].map((x) => onScreen(page, { x, y: 0 })),
  );
  await swipe(page, [west, farWest], [east, farEast]);
  await button(page, "Reset view").waitFor();
  assert.ok(data.equals(await (await downloadPicture(page)).raw().toBuffer()));
  assert.deepEqual(calls, []);
});
