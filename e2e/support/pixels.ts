// What a canvas shows can be learned only from a screenshot.
import assert from "node:assert/strict";
import type { Point } from "@island/shared";
import type { Page } from "playwright-core";
import sharp from "sharp";
import { eventually } from "./eventually";
import { onScreen } from "./touch";

async function colourAt(page: Page, point: Point) {
  const picture = await page.screenshot({ clip: { ...(await onScreen(page, point)), width: 1, height: 1 } });
  return `#${(await sharp(picture).raw().toBuffer()).toString("hex", 0, 3).toUpperCase()}`;
}

/** Waits until this point of board space has this colour. */
export async function drawnIn(page: Page, point: Point, colour: string) {
  await eventually(async () => assert.equal(await colourAt(page, point), colour));
}

/** How many columns of pixels at the board's left and right hold nothing but water. */
export async function seaBesideIsland(page: Page) {
  const { data, info } = await sharp(await page.getByTestId("board").screenshot())
    .raw()
    .toBuffer({ resolveWithObject: true });
  const dry = Array<boolean>(info.width).fill(false);
  for (let pixel = 0; pixel < info.width * info.height; pixel++) {
    const [red, , blue] = data.subarray(pixel * info.channels);
    if (red >= blue) dry[pixel % info.width] = true;
  }
  return [dry.indexOf(true), info.width - 1 - dry.lastIndexOf(true)];
}
