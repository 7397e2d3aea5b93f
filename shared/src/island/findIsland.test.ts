import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { nearestIndex } from "../board/geometry";
import { seededRandom } from "../random";
import { handleFault } from "../scan/handles";
import { findIsland } from "./findIsland";
import { drawBoard } from "./testing/drawing";
import { handleError, loadPhotos, loadSample, TOLERANCE, type Picture } from "./testing/photos";
import { VARIATIONS } from "./testing/variations";

const find = ({ rgba, width, height }: Picture) => findIsland(rgba, width, height);

function assertFound(picture: Picture) {
  const error = handleError(find(picture), picture.corners);
  assert.ok(error <= TOLERANCE, `a handle is ${error} tile radii off`);
}

test("finds a board at any rotation, lean and size, clockwise from the top left", () => {
  const scenes = fc.record({
    seed: fc.nat(),
    angle: fc.nat(359).map((degrees) => (degrees * Math.PI) / 180),
    lean: fc.nat(50).map((degrees) => (degrees * Math.PI) / 180),
    tileRadius: fc.integer({ min: 12, max: 25 }),
  });
  const property = fc.property(scenes, (scene) => {
    const picture = drawBoard(scene);
    const corners = find(picture) ?? [];
    assertFound(picture);
    assert.equal(handleFault(corners), null);
    const pixels = corners.map(({ x, y }) => ({ x: x * picture.width, y: y * picture.height }));
    assert.equal(nearestIndex(pixels, { x: 0, y: 0 }), 0);
  });
  fc.assert(property, { seed: 1, numRuns: 10 });
});

test("finds a board without tokens by its coast", () =>
  assertFound(drawBoard({ tokens: false, angle: 0.3 })));

test("finds a board without a frame by its tokens", () =>
  assertFound(drawBoard({ sea: [120, 85, 55], angle: 0.3 })));

test("finds a board on a blue table", () => assertFound(drawBoard({ table: [30, 100, 210], lean: 0.5 })));

test("puts a clipped island's handles outside the picture", () => {
  const picture = drawBoard({ tileRadius: 26, centre: { x: 85, y: 120 } });
  assertFound(picture);
  assert.ok(find(picture)?.some(({ x }) => x < 0));
});

test("finds the sample board, however it is changed", async (context) => {
  const sample = await loadSample();
  for (const [name, vary] of Object.entries(VARIATIONS))
    await context.test(name, async () => assertFound(await vary(sample)));
});

test("finds nothing in bare land on blue", () => assert.equal(find(drawBoard({ tiles: false })), null));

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

const folder = process.env.SCAN_PHOTOS_DIR;

test("finds 95% of whole boards and 80% of clipped ones in real photos", { skip: !folder }, async () => {
  const boards = (await loadPhotos(folder ?? "")).filter((photo) => !photo.refuse);
  for (const clipped of [false, true]) {
    const group = boards.filter((photo) => photo.clipped === clipped);
    const found = group.filter((photo) => handleError(find(photo), photo.corners) <= TOLERANCE);
    assert.ok(found.length >= (clipped ? 0.8 : 0.95) * group.length, `${found.length} of ${group.length}`);
  }
});
