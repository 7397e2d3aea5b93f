import assert from "node:assert/strict";
import { BOX_TERRAINS, BOX_TOKENS, COAST, HANDLE_POINTS, TILES, type HarborType } from "@island/shared";
import type { Page } from "playwright-core";
import { button, radio, stored } from "./phone";
import { atStep, boardlessPhoto, scanToReview } from "./scan";
import { text } from "./screens";
import { centreOf, tapBoard } from "./touch";

/** The box in order: forests 2 3 3 4, pastures 4 5 5 6, fields 6 8 8 9, hills 9 10 10, mountains, the desert. */
export const FACES = BOX_TERRAINS.map((terrain, index) => ({
  index,
  terrain,
  number: BOX_TOKENS.at(index) ?? null,
}));

/** A standard frame that is neither in the classic order nor at the fixed slots. */
export const FRAME =
  "2 ore, 5 generic3, 8 sheep, 10 generic3, 13 brick, 17 wood, 22 generic3, 25 generic3, 28 wheat"
    .split(", ")
    .map((entry, slot) => ({ slot, coast: parseInt(entry), type: entry.split(" ")[1] as HarborType }));

export const DOUBTFUL = { confidence: 0.5 };
export const UNREAD = { type: null, confidence: 0.2 };

/** How a reading differs from a sure one of FACES and FRAME, by tile index and by coast. Null harbors are out of view. */
export interface Reading {
  tiles?: Record<number, object>;
  harbors?: Record<number, object> | null;
}

/** From Board to Review on a fixed reading, so that a test holds whatever the recogniser makes of a photo. */
export async function reviewReading(page: Page, { tiles = {}, harbors = {} }: Reading = {}) {
  const job = {
    id: "reading",
    imageUrl: null,
    corners: HANDLE_POINTS,
    status: "review",
    suggestions: FACES.map((face) => ({ ...face, confidence: 1, ...tiles[face.index] })),
    harborSuggestions: harbors
      ? FRAME.map((harbor) => ({ ...harbor, confidence: 1, ...harbors[harbor.coast] }))
      : [],
  };
  await page.route("**/scans", (route) => route.fulfill({ json: job }));
  await scanToReview(page, await boardlessPhoto());
  return page;
}

export function see(page: Page, words: string) {
  return text(page, words).waitFor();
}

export async function goOn(page: Page, ...steps: ("Ports" | "Confirm")[]) {
  for (const step of steps) {
    await button(page, "Continue").tap();
    await atStep(page, step);
  }
}

/** The key of a terrain, a number or a harbor type. */
export function key(page: Page, piece: string | number) {
  return radio(page, new RegExp(`^${piece === "generic3" ? "3:1" : piece}$`, "i"));
}

export function tileSays(page: Page, index: number, words: string) {
  return button(page, `Tile ${index + 1}: ${words}`).waitFor();
}

export function coastSays(page: Page, coast: number, words: string) {
  return button(page, `Coast ${coast + 1}, beside tile ${COAST[coast].tiles[0] + 1}: ${words}`).waitFor();
}

/** The board takes the room that the panel leaves, and its canvas follows a moment later. */
function boardAtRest(page: Page) {
  return page.waitForFunction(() =>
    [...document.querySelectorAll("[data-testid=board]")].some(
      (board) =>
        board.clientHeight > 0 &&
        Math.abs((board.querySelector("canvas")?.clientHeight ?? NaN) - board.clientHeight) <= 1,
    ),
  );
}

export async function tapTile(page: Page, index: number) {
  await boardAtRest(page);
  await tapBoard(page, TILES[index]);
}

export async function tapCoast(page: Page, coast: number) {
  await boardAtRest(page);
  const { x, y } = await centreOf(page.getByTestId(`coast-${coast}`));
  await page.touchscreen.tap(x, y);
}

/** Enters FACES, a terrain and then a number for each. */
export async function enterTiles(page: Page) {
  for (const { terrain, number } of FACES) {
    await key(page, terrain).tap();
    if (number) await key(page, number).tap();
  }
  await see(page, "All 19 tiles match the box");
}

export async function confirmedBoard(page: Page) {
  await button(page, "Confirm").tap();
  await button(page, "Menu").waitFor();
  const { board } = await stored(page, "board");
  assert.equal(board.source, "scan");
  return {
    tiles: board.tiles.map(({ index, terrain, number }: (typeof FACES)[0]) => ({ index, terrain, number })),
    harbors: board.harbors,
  };
}
