import { distance } from "../board/geometry";
import { HANDLE_POINTS } from "../scan/handles";
import { compose, invert, project, type Homography } from "../scan/homography";
import { guessFromCoast } from "./coast";
import { guessFromTokens } from "./lattice";
import type { Planes } from "./planes";
import { bestFirst, judge, refine, type Fit } from "./refine";

/** A guess this good needs no rivals, which saves much of the work on a clear photo. */
const CONVINCING = 0.55;
const FITS_PER_CUE = 3;
/** Each round refines fewer fits, in finer steps (in tile radii). */
const ROUNDS = [
  { fits: 2 * FITS_PER_CUE, step: 0.27 },
  { fits: 2, step: 0.13 },
  { fits: 1, step: 0.06 },
];
/** Fits whose handles are this close, in tile radii, would climb to the same place. */
const SAME_PLACE = 0.4;

function samePlace(a: Fit, b: Fit): boolean {
  const between = compose(invert(a.map), b.map);
  return HANDLE_POINTS.every((handle) => {
    const moved = project(between, handle);
    return HANDLE_POINTS.some((other) => distance(moved, other) < SAME_PLACE);
  });
}

function bestDistinct(fits: Fit[], count: number): Fit[] {
  const kept: Fit[] = [];
  for (const fit of fits.sort(bestFirst)) {
    if (kept.length < count && !kept.some((other) => samePlace(fit, other))) kept.push(fit);
  }
  return kept;
}

function shortlist(planes: Planes, guesses: Homography[][]): Fit[] {
  const fits = guesses.map((maps) => maps.map((map) => judge(planes, map)).sort(bestFirst)[0]);
  return bestDistinct(fits, FITS_PER_CUE);
}

function startingFits(planes: Planes): Fit[] {
  const fromTokens = shortlist(planes, guessFromTokens(planes));
  if (fromTokens.length > 0 && fromTokens[0].likeness >= CONVINCING) return [fromTokens[0]];
  // Guesses from the coast start rougher, so the two cues compete only after a first climb.
  return [...fromTokens, ...shortlist(planes, guessFromCoast(planes.blueness))];
}

/** The place where the picture looks most like an island, however little that is. */
export function searchIsland(planes: Planes): Fit | undefined {
  let fits = startingFits(planes);
  for (const round of ROUNDS)
    fits = bestDistinct(fits, round.fits).map((fit) => refine(planes, fit, round.step));
  return fits[0];
}
