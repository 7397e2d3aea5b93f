import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { COAST, distance, offshore } from "../board/geometry";
import { cropToPhoto, planUpload, shrunkTo, UPLOAD_LIMIT } from "./crop";
import { HANDLE_POINTS, handleFault } from "./handles";

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });

test("the crop holds a ring of sea tiles and little else", () => {
  const photo = { width: 4000, height: 3000 };
  const inPixels = ({ x, y }: { x: number; y: number }) => ({ x: 1500 + 100 * x, y: 1200 + 100 * y });
  const corners = HANDLE_POINTS.map(inPixels).map(({ x, y }) => ({ x: x / 4000, y: y / 3000 }));
  const { crop, size } = planUpload(photo, corners);
  for (const { x, y } of COAST.map((_, coast) => inPixels(offshore(coast, Math.sqrt(3))))) {
    assert.ok(x > crop.x && x < crop.x + crop.width && y > crop.y && y < crop.y + crop.height);
  }
  assert.ok(crop.width < 1250 && crop.height < 1100);
  assert.deepEqual(size, { width: crop.width, height: crop.height });
});

test("any valid handles give a crop inside the photo, and stay valid and on the same pixels", () => {
  const sides = fc.integer({ min: 40, max: 5000 });
  const slips = fc.array(between(-0.9, 0.9), { minLength: 12, maxLength: 12 });
  const centre = between(-0.3, 1.3);
  fc.assert(
    fc.property(
      sides,
      sides,
      centre,
      centre,
      between(0.01, 0.16),
      slips,
      (width, height, x, y, unit, slip) => {
        const corners = HANDLE_POINTS.map((point, index) => ({
          x: x + unit * (point.x + slip[index]),
          y: y + unit * (point.y + slip[index + 6]),
        }));
        fc.pre(!handleFault(corners));
        const { crop, size, corners: sent } = planUpload({ width, height }, corners);
        assert.ok(Object.values(crop).every((value) => Number.isInteger(value) && value >= 0));
        assert.ok(crop.x + crop.width <= width && crop.y + crop.height <= height);
        assert.ok(Math.max(size.width, size.height) <= UPLOAD_LIMIT.side);
        assert.equal(handleFault(sent), null);
        const back = cropToPhoto({ width, height }, corners, sent);
        sent.forEach((corner, index) => {
          assert.ok(distance(back[index], corners[index]) < 1e-9);
          assert.ok(Math.abs(crop.x + corner.x * crop.width - corners[index].x * width) < 1e-6);
          assert.ok(Math.abs(crop.y + corner.y * crop.height - corners[index].y * height) < 1e-6);
        });
      },
    ),
    { seed: 4, numRuns: 500 },
  );
});

test("shrinking keeps proportions and never enlarges", () => {
  assert.deepEqual(shrunkTo({ width: 3000, height: 4000 }, 1600), { width: 1200, height: 1600 });
  assert.deepEqual(shrunkTo({ width: 640, height: 480 }, 1600), { width: 640, height: 480 });
  assert.deepEqual(shrunkTo({ width: 9000, height: 1 }, 320), { width: 320, height: 1 });
});
