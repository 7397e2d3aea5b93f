import assert from "node:assert/strict";
import { test } from "node:test";
import { boardToHandles, distance, HANDLE_POINTS, project, TILES } from "@island/shared";
import { Sampler } from "../../training/sampler";
import { fitLattice } from "./align";

test("the lattice is found through slipped handles, missing marks and a stray one", () => {
  for (let seed = 1; seed <= 40; seed++) {
    const sampler = new Sampler(seed);
    const slip = boardToHandles(HANDLE_POINTS.map((handle) => sampler.near(handle, 0.35)));
    assert.ok(slip);
    const centres = TILES.map((tile) => project(slip, tile));
    const marks = [...centres.filter((_, tile) => tile % 7 !== seed % 7), { x: 4.9, y: 1 }];
    const map = fitLattice(marks.map((mark) => ({ ...sampler.near(mark, 0.02), strength: 0.9 })));
    assert.ok(
      TILES.every((tile, index) => distance(project(map, tile), centres[index]) < 0.1),
      `seed ${seed}`,
    );
  }
});

test("without marks the handles stand", () => {
  assert.deepEqual(project(fitLattice([]), { x: 2, y: 3 }), { x: 2, y: 3 });
});
