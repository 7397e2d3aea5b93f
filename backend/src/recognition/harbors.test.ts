import assert from "node:assert/strict";
import { test } from "node:test";
import { COAST } from "@island/shared";
import { suggestHarbors } from "./harbors";

const FRAMED = [0, 3, 5, 8, 12, 17, 20, 23, 27];

function suggestedFrom(seen: number[]) {
  return suggestHarbors(
    COAST.map((_, coast) =>
      seen.includes(coast) ? { marked: 0.9, unlikeSea: 0.3 } : { marked: 0, unlikeSea: 0 },
    ),
  );
}

test("a frame implies the 3:1 harbor of each piece with two, and no other type", () => {
  assert.deepEqual(
    suggestedFrom(FRAMED).map(({ coast, type }) => [coast, type]),
    FRAMED.map((coast) => [coast, coast % 5 === 0 ? "generic3" : null]),
  );
});

test("the frame fills in a side that is out of view", () => {
  assert.deepEqual(
    suggestedFrom(FRAMED.slice(2)).map(({ coast }) => coast),
    FRAMED,
  );
});

test("loose harbors keep their own places and get no type", () => {
  const loose = [1, 4, 7, 11, 14, 17, 21, 24, 27];
  assert.deepEqual(
    suggestedFrom(loose).map(({ coast, type }) => [coast, type]),
    loose.map((coast) => [coast, null]),
  );
});

test("a coast without harbors gets none", () => {
  assert.deepEqual(suggestedFrom([]), []);
});
