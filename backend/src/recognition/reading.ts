import type { Point } from "@island/shared";
import type { Net } from "./nets";
import { mean, softmax } from "./statistics";

export interface Reading {
  at: Point;
  /** For each kind of piece, then for no piece. */
  chances: number[];
}

/** A net is surer of an unfamiliar edition than it should be. */
const TRUST = 0.9;
const EXTRA_TURNS = [1, 2, 3].map((step) => step * 1.7);

/** Reads a piece that may lie at any angle in each place. A doubtful one is read again, turned. */
export async function readPieces(
  net: Net,
  places: readonly Point[],
  clearAtAGlance: number,
  patchAt: (at: Point, turn: number) => Float32Array,
): Promise<Reading[]> {
  const glances = await net(places.map((at) => patchAt(at, 0)));
  const readings: Reading[] = [];
  for (const [index, at] of places.entries()) {
    const looks = [glances[index]];
    if (Math.max(...softmax([...looks[0]])) < clearAtAGlance)
      looks.push(...(await net(EXTRA_TURNS.map((turn) => patchAt(at, turn)))));
    readings.push({
      at,
      chances: softmax([...looks[0]].map((_, label) => TRUST * mean(looks.map((look) => look[label])))),
    });
  }
  return readings;
}
