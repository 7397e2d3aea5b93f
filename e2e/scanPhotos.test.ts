// These follow a photo through the app and the real recogniser. They measure no accuracy: its weights know these photos.
import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { COAST, FRAME_PIECES, nearestIndex, SIDE_LENGTH, TILES, type Point } from "@island/shared";
import { labelledPhotos, NEEDS_PHOTOS, type Truth } from "@island/shared/testing";
import type { Page } from "playwright-core";
import sharp from "sharp";
import { setUpApp } from "./support/app";
import { confirmedBoard, goOn, key, tapTile } from "./support/editor";
import { button, stored } from "./support/phone";
import {
  atStep,
  countTouches,
  draftOf,
  SAMPLE_PHOTO,
  sampleTruth,
  scansLeft,
  scanToAlign,
  scanToReview,
  worstSlip,
} from "./support/scan";
import { centreOf, swipe } from "./support/touch";

const app = setUpApp();

/** The pieces as the app numbers them, which may start from another corner than a label does. */
function turned({ tiles, harbors }: Truth, sides: number) {
  const [cos, sin] = [Math.cos((sides * Math.PI) / 3), Math.sin((sides * Math.PI) / 3)];
  return {
    tiles: TILES.map(({ x, y }, index) => {
      const { terrain, number } = tiles[nearestIndex(TILES, { x: x * cos - y * sin, y: x * sin + y * cos })];
      return { index, terrain, number };
    }),
    harbors: harbors
      .map(({ coast, type }) => ({
        coast: (coast + COAST.length - SIDE_LENGTH * sides) % COAST.length,
        type,
      }))
      .sort((a, b) => a.coast - b.coast)
      .map((harbor, slot) => ({ ...harbor, slot })),
  };
}

/** The tile or coast position that the step asks about, or null once it offers Continue. */
async function askedAbout(page: Page) {
  const crop = page.getByRole("img", { name: /^Photo of (tile|coast) \d+/ });
  const label = await crop.or(button(page, "Continue")).getAttribute("aria-label");
  return label === "Continue" ? null : Number(label.match(/\d+/)) - 1;
}

/** From Board to ten ranked spots, answering whatever is asked. Checks all 28 pieces, and resolves to the taps taken. */
async function scanToSpots(path: string, corners: Point[], truth: Truth) {
  const page = await app.open();
  const touches = await countTouches(page);
  await scanToReview(page, path);
  await scansLeft(page, 0);
  const { tiles, harbors } = turned(truth, nearestIndex(corners, (await draftOf(page)).corners[0]));
  for (let index; (index = await askedAbout(page)) !== null;) {
    await button(page, "Change").tap();
    await key(page, tiles[index].terrain).tap();
    if (tiles[index].number) await key(page, tiles[index].number).tap();
    await button(page, "Done").tap();
  }
  await goOn(page, "Ports");
  for (let coast; (coast = await askedAbout(page)) !== null;)
    await key(page, harbors.find((harbor) => harbor.coast === coast).type).tap();
  await goOn(page, "Confirm");
  assert.deepEqual(await confirmedBoard(page), { tiles, harbors });
  await button(page, "Analyze this board").tap();
  await page.getByTestId("spot-row").nth(9).waitFor();
  assert.equal(await page.getByTestId("spot-row").count(), 10);
  return touches().finally(() => page.close());
}

test("the sample goes from Scan to ten ranked spots in seven taps, with all 28 pieces right", async () => {
  const truth = sampleTruth();
  assert.equal(await scanToSpots(SAMPLE_PHOTO, truth.corners, truth), 7);
});

test("after a sloppy Align, the crops and the board's photo follow the corners that the server fitted", async () => {
  const { corners } = sampleTruth();
  const page = await app.open();
  await scanToAlign(page);
  const middle = await centreOf(page.getByTestId("align-stage"));
  await swipe(page, [middle, { x: middle.x + 8, y: middle.y + 8 }]);
  await button(page, "Reset the handles").waitFor();
  assert.ok(worstSlip((await draftOf(page)).corners, corners) > 0.3);
  await button(page, "Continue").tap();
  await atStep(page, "Review");

  await tapTile(page, 4);
  const address = await page.getByRole("img", { name: "Photo of tile 5" }).locator("img").getAttribute("src");
  const side = 40;
  const crop = sharp(Buffer.from(address.split(",")[1], "base64")).resize(side, side);
  const blues = await crop.extractChannel("blue").raw().toBuffer();
  const token = [...blues.keys()].filter((pixel) => blues[pixel] > 0.75 * Math.max(...blues));
  for (const along of [(pixel) => pixel % side, (pixel) => Math.floor(pixel / side)]) {
    const centre = token.map(along).sort((a, b) => a - b)[token.length >> 1];
    assert.ok(Math.abs(centre + 0.5 - side / 2) < 3, `the token's middle is at ${centre} of ${side}`);
  }

  await button(page, "Done").tap();
  await goOn(page, "Ports", "Confirm");
  await confirmedBoard(page);
  assert.ok(worstSlip((await stored(page, "board")).photo.corners, corners) < 0.15);
});

function hasLooseHarbors({ harbors }: Truth) {
  const printed = FRAME_PIECES.flat();
  return harbors.some(
    ({ coast, type }) => !printed.some((sign) => sign.offset === coast % SIDE_LENGTH && sign.type === type),
  );
}

describe("real photos", NEEDS_PHOTOS, () => {
  const whole = labelledPhotos().filter(
    ({ truth }) =>
      truth?.standard &&
      truth.harbors.filter(({ type }) => type).length === 9 &&
      truth.tiles.every(({ number }) => number !== undefined),
  );
  const plain = whole.filter(({ tags }) => tags.every((tag) => tag.startsWith("art-")));

  test("the plain ones with loose harbors end with all 28 pieces right, and one takes seven taps", async (context) => {
    const taps = {};
    for (const { name, path, corners, truth } of plain.filter(({ truth }) => hasLooseHarbors(truth)))
      taps[name] = await scanToSpots(path, corners, truth);
    context.diagnostic(JSON.stringify(taps));
    assert.equal(Math.min(...Object.values<number>(taps)), 7);
  });

  for (const { name, path, corners, truth } of whole.filter(
    (_, rank) => rank % Math.ceil(whole.length / 4) === 0,
  )) {
    test(`${name} ends right with no drag`, async (context) => {
      context.diagnostic(`${await scanToSpots(path, corners, truth)} taps`);
    });
  }
});
