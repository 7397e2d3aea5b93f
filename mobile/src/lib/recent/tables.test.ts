import assert from "node:assert/strict";
import { test } from "node:test";
import { DEFAULT_OPTIONS, generateLayout, layoutKey, seededRandom } from "@island/shared";
import fc from "fast-check";
import { allTables, droppedPhotos, isUsed, RECENT_LIMITS, withBoard, withTable } from "./tables";

const SETUP = [{ order: 1, seat: 1, vertexId: 20, edgeId: null }];

function board(seed, source = "generated") {
  const layout = generateLayout(DEFAULT_OPTIONS, seededRandom(seed));
  return {
    ...layout,
    id: `${source} ${seed}`,
    source,
    options: DEFAULT_OPTIONS,
    createdAt: "2027-01-06T19:30:00Z",
  };
}

const photo = (name) => ({ name, width: 4, height: 3, corners: [] });

const SCANNED = {
  board: board(0, "scan"),
  placements: SETUP,
  players: 3,
  photo: photo("first.jpg"),
  chosen: false,
  recent: [],
};

function afterBoards(count, source, tables) {
  for (let seed = 1000; seed < 1000 + count; seed++) tables = withBoard(tables, board(seed, source), null);
  return tables;
}

test("no run of generated boards pushes out one that was used, and none is listed twice", () => {
  const step = fc.tuple(fc.nat(60), fc.constantFrom("generated", "code", "scan"), fc.boolean());
  fc.assert(
    fc.property(fc.array(step, { maxLength: 80, size: "max" }), (steps) => {
      let before = SCANNED;
      for (const [seed, source, setUp] of steps)
        before = { ...withBoard(before, board(seed, source), null), ...(setUp && { placements: SETUP }) };
      const after = afterBoards(RECENT_LIMITS.unused + 5, "generated", before);
      assert.deepEqual(
        after.recent.filter(isUsed),
        allTables(before).filter(isUsed).slice(0, RECENT_LIMITS.used),
      );
      assert.equal(allTables(after).filter((table) => !isUsed(table)).length, RECENT_LIMITS.unused);
      assert.equal(new Set(after.recent.map((table) => layoutKey(table.board))).size, after.recent.length);
    }),
    { seed: 1, numRuns: 20 },
  );
});

test("Generate pushes nothing out of a full list", () => {
  const full = afterBoards(2 * RECENT_LIMITS.used, "code", SCANNED);
  assert.deepEqual(withBoard(full, board(1), null).recent, allTables(full));
});

test("opening the present board again changes nothing", () => {
  for (const tables of [SCANNED, { ...SCANNED, chosen: true }])
    assert.deepEqual(withBoard(tables, board(0, "code"), null), tables);
});

test("opening a recent board again brings it back as it was", () => {
  const { recent, ...present } = withBoard(afterBoards(2, "generated", SCANNED), board(0, "code"), null);
  assert.deepEqual({ ...present, recent: [] }, SCANNED);
  assert.deepEqual(
    recent.map((table) => table.board.id),
    ["generated 1001", "generated 1000"],
  );
});

test("a generated board counts as used once its code is opened", () => {
  const generated = afterBoards(1, "generated", SCANNED);
  assert.deepEqual(
    [isUsed(generated), isUsed(withBoard(generated, board(1000, "code"), null))],
    [false, true],
  );
});

test("going back twice returns to where it began", () => {
  const start = afterBoards(3, "generated", SCANNED);
  const back = (tables) => withTable(tables, tables.recent[0]);
  assert.deepEqual(back(back(start)), start);
});

test("a photo goes only with its board, or for a newer scan of that board", () => {
  assert.deepEqual(droppedPhotos(SCANNED, afterBoards(RECENT_LIMITS.used - 1, "code", SCANNED)), []);
  assert.deepEqual(droppedPhotos(SCANNED, afterBoards(RECENT_LIMITS.used, "code", SCANNED)), ["first.jpg"]);
  assert.deepEqual(droppedPhotos(SCANNED, withBoard(SCANNED, board(0, "scan"), null)), []);

  const again = withBoard(SCANNED, board(0, "scan"), photo("second.jpg"));
  assert.deepEqual([droppedPhotos(SCANNED, again), again.placements], [["first.jpg"], SETUP]);
});
