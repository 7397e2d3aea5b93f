import assert from "node:assert/strict";
import { test } from "node:test";
import { COAST, SURE_CONFIDENCE } from "@island/shared";
import { placeHarbors } from "./coast";

const FRAMED = [0, 3, 5, 8, 12, 17, 20, 23, 27];
const ON_SEA_TILES = [0, 3, 7, 10, 14, 17, 20, 23, 27];
const ANYWHERE = [1, 4, 7, 11, 14, 17, 21, 24, 27];

function placesFrom(seen: number[], strength = 0.9) {
  return placeHarbors(
    COAST.map((_, coast) => {
      const marked = seen.includes(coast) ? strength : 0;
      return { marked, signed: marked, unlikeSea: marked / 3 };
    }),
  );
}

const doubtful = (places: ReturnType<typeof placesFrom>) =>
  places.filter(({ chance }) => chance < SURE_CONFIDENCE);

test("harbors keep their own places: on a frame, on sea tiles, or anywhere", () => {
  for (const coasts of [FRAMED, ON_SEA_TILES, ANYWHERE]) {
    const places = placesFrom(coasts);
    assert.deepEqual([places.map(({ coast }) => coast), doubtful(places)], [coasts, []]);
  }
});

test("the frame fills in a side that is out of view", () => {
  assert.deepEqual(
    placesFrom(FRAMED.slice(2)).map(({ coast }) => coast),
    FRAMED,
  );
});

test("where two unlike sides are out of view, their three places are in doubt", () => {
  assert.equal(doubtful(placesFrom(FRAMED.slice(2, -1))).length, 3);
});

test("a coast without harbors gets none", () => {
  assert.deepEqual(placesFrom(FRAMED, 0.03), []);
});
