import { compose } from "../scan/homography";
import { translation } from "../scan/moves";
import { guessFromCoast } from "./coast";
import { bestFirst, samePlace, type Fit } from "./fits";
import { growIsland, TO_NEIGHBOURS } from "./lattice";
import { ranked } from "./likeness";
import type { Planes } from "./planes";
import { refine } from "./refine";
import { findSeeds } from "./seeds";

/** A fit this good needs no rivals, which saves most of the work on a clear photo. */
const CONVINCING = 0.46;
/** Nor does one this good that two guesses have led to. */
const CONVINCING_TWICE = 0.37;
/** Of the best likeness so far. A guess that starts lower does not catch up. */
const WORTH_CLIMBING = 0.4;
/** In tile radii. */
const SAME_FIT = 0.4;
const STEPS = { rough: 0.27, close: 0.13, last: 0.06 };
const EARLY_SEEDS = 2;
const FINALISTS = 2;

/** Likeliest first, and each worked out only when it is asked for. */
function* guesses(planes: Planes): Generator<Fit> {
  const seeds = findSeeds(planes);
  for (const seed of seeds.slice(0, EARLY_SEEDS)) yield growIsland(planes, seed);
  yield* guessFromCoast(planes);
  for (const seed of seeds.slice(EARLY_SEEDS)) yield growIsland(planes, seed);
}

/** A guess that is a whole tile off still fits most tiles, so its six neighbours are tried as well. */
function climb(planes: Planes, guess: Fit): Fit {
  const fit = refine(planes, guess, STEPS.rough);
  const neighbours = TO_NEIGHBOURS.map((step) => compose(fit.map, translation(step)));
  const [rival] = ranked(planes, neighbours);
  if (rival.likeness < 0.8 * fit.likeness) return fit;
  return [fit, refine(planes, rival, STEPS.rough)].sort(bestFirst)[0];
}

function roughFits(planes: Planes): Fit[] {
  const fits: Fit[] = [];
  for (const guess of guesses(planes)) {
    const best = fits.at(0);
    if (best && guess.likeness < WORTH_CLIMBING * best.likeness) continue;
    const fit = climb(planes, guess);
    fits.push(fit);
    fits.sort(bestFirst);
    const enough = best && samePlace(best.map, fit.map, SAME_FIT) ? CONVINCING_TWICE : CONVINCING;
    if (fits[0].likeness >= enough) return [fits[0]];
  }
  return fits.slice(0, FINALISTS);
}

/** The place where the picture looks most like an island, however little that is. */
export function searchIsland(planes: Planes): Fit | undefined {
  const best = roughFits(planes)
    .map((fit) => refine(planes, fit, STEPS.close))
    .sort(bestFirst)
    .at(0);
  return best && refine(planes, best, STEPS.last);
}
