import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { nearestIndex } from "../board/geometry";
import { seededRandom } from "../random";
import { handleFault } from "../scan/handles";
import { labelledPhotos, NEEDS_PHOTOS } from "../testing";
import { findIsland } from "./findIsland";
import { busyTable, drawnBoard, ON_SCREEN, WOOD } from "./testing/boards";
import { photograph } from "./testing/camera";
import { DRAWINGS, handleError, loadPicture, thumbnailOf, TOLERANCE, type Picture } from "./testing/pictures";
import { VARIATIONS } from "./testing/variations";

async function find(picture: Picture) {
  const { rgba, width, height } = await thumbnailOf(picture);
  return findIsland(rgba, width, height);
}

async function assertFound(picture: Picture) {
  const corners = await find(picture);
  const error = handleError(corners, picture.corners);
  assert.ok(corners && error <= TOLERANCE, `a handle is ${error} tile radii off`);
  return corners;
}

test("finds a board at any rotation, lean and size, clockwise from the top left", async () => {
  const cameras = fc.record({
    angle: fc.nat(359),
    lean: fc.nat(60),
    fill: fc.integer({ min: 25, max: 75 }).map((percent) => percent / 100),
  });
  const property = fc.asyncProperty(fc.nat(), cameras, async (seed, camera) => {
    const picture = photograph(drawnBoard({ seed }), camera);
    const corners = await assertFound(picture);
    assert.equal(handleFault(corners), null);
    const pixels = corners.map(({ x, y }) => ({ x: x * picture.width, y: y * picture.height }));
    assert.equal(nearestIndex(pixels, { x: 0, y: 0 }), 0);
  });
  await fc.assert(property, { seed: 1, numRuns: 10 });
});

const ARTWORKS = {
  "without tokens by its coast": { tokenRadius: 0 },
  "without a frame by its tokens": { sea: WOOD },
  "on a screen, whose tiles are brighter than their borders": ON_SCREEN,
  "on a screen, with dark lines between its tiles": { ...ON_SCREEN, border: [40, 30, 20], borderWidth: 0.09 },
};

for (const [name, artwork] of Object.entries(ARTWORKS)) {
  test(`finds a board ${name}`, async () => {
    for (const angle of [0, 17]) await assertFound(photograph(drawnBoard(artwork), { angle }));
  });
}

test("puts a clipped island's handles outside the picture", async () => {
  const corners = await assertFound(photograph(drawnBoard(), { fill: 0.7, centre: { x: 0.27, y: 0.5 } }));
  assert.ok(corners.some(({ x }) => x < 0));
});

for (const drawing of DRAWINGS) {
  test(`finds the board in ${drawing.name}, however it is changed`, async (context) => {
    const picture = await loadPicture(drawing);
    for (const [name, vary] of Object.entries(VARIATIONS))
      await context.test(name, async () => void (await assertFound(await vary(picture, seededRandom(1)))));
  });
}

test("finds nothing in bare land on blue", async () => {
  const sand = [225, 200, 145];
  assert.equal(await find(photograph(drawnBoard({ terrains: [sand], border: sand, tokenRadius: 0 }))), null);
});

test("finds nothing on a busy table", async () => {
  for (let seed = 0; seed < 8; seed++) {
    const table = photograph(busyTable(seededRandom(seed)), { angle: 40 * seed, fill: 0.2 + 0.1 * seed });
    assert.equal(await find(table), null);
  }
});

test("finds nothing in blank or noisy pictures of any shape", () => {
  const random = seededRandom(1);
  for (const [width, height] of [
    [0, 0],
    [1, 1],
    [320, 1],
    [2, 320],
    [32, 32],
    [320, 32],
    [320, 240],
  ]) {
    const blank = new Uint8ClampedArray(4 * width * height);
    const noise = blank.map(() => 256 * random());
    assert.equal(findIsland(blank, width, height), null);
    assert.equal(findIsland(noise, width, height), null);
  }
});

test("refuses pixels that do not match the size", () => {
  assert.throws(() => findIsland(new Uint8Array(300), 10, 10), /400 bytes, not 300/);
});

test("finds every board in the real photos that its constants were chosen on", NEEDS_PHOTOS, async () => {
  const missed = [];
  for (const photo of labelledPhotos().filter(({ truth }) => truth)) {
    if (handleError(await find(await loadPicture(photo)), photo.corners) > TOLERANCE) missed.push(photo.name);
  }
  assert.deepEqual(missed, []);
});

test("finds nothing in real photos of a box or a covered board", NEEDS_PHOTOS, async () => {
  for (const photo of labelledPhotos().filter(({ name }) => /^refuse-(box|covered)/.test(name)))
    assert.equal(await find(await loadPicture(photo)), null, photo.name);
});
