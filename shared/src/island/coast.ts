import { HEX_CORNERS } from "../board/geometry";
import { compose, type Homography } from "../scan/homography";
import { rotation, tilt } from "../scan/moves";
import { samePlace, type Fit } from "./fits";
import { findLandmasses } from "./landmasses";
import { ranked } from "./likeness";
import { centreShift, ISLAND_RADIUS } from "./perspective";
import type { Planes } from "./planes";
import { findRings } from "./rings";

/** The island looks the same after each 60 degrees. */
const ROTATIONS = [0, 1, 2, 3, 4].map((step) => rotation((step * Math.PI) / 15));
/** Of the perspective that is expected. A cropped or zoomed photo has less, and a screenshot none. */
const PERSPECTIVES = [0, 0.45, 0.75, 1, 1.25];
/** How far a phone that is held askew moves the centre tile, in tile radii. */
const ASKEW = 0.55;
/** In tile radii. */
const SAME_OUTLINE = 0.4;
const GUESSES_PER_OUTLINE = 2;

/** The ways to lay the island in an outline, which gives neither rotation nor perspective. Best first. */
function fillOutline(planes: Planes, outline: Homography): Fit[] {
  const rise = centreShift(outline, planes);
  const centres = [
    ...PERSPECTIVES.map((share) => ({ x: 0, y: -share * rise })),
    ...HEX_CORNERS.map(({ x, y }) => ({ x: ASKEW * x, y: ASKEW * y - 0.75 * rise })),
  ];
  const tilted = centres.map((centre) => compose(outline, tilt(centre, ISLAND_RADIUS)));
  return ranked(
    planes,
    tilted.flatMap((map) => ROTATIONS.map((turn) => compose(map, turn))),
  );
}

/** Landmasses are quick to find, but only rings show an island that is small, clipped or in a dull sea. */
export function* guessFromCoast(planes: Planes): Generator<Fit> {
  const tried: Homography[] = [];
  for (const findOutlines of [findLandmasses, findRings]) {
    for (const outline of findOutlines(planes)) {
      if (tried.some((other) => samePlace(other, outline, SAME_OUTLINE))) continue;
      tried.push(outline);
      yield* fillOutline(planes, outline).slice(0, GUESSES_PER_OUTLINE);
    }
  }
}
