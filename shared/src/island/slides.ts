import { distance, HEX_CORNERS, type Point } from "../board/geometry";
import { compose, fitHomography, project, type Homography } from "../scan/homography";

/** A point of board space, where the picture would rather have it, and how much that counts. */
export interface Pull {
  from: Point;
  to: Point;
  weight: number;
}

const REFITS = 2;

export function moved(point: Point, by: Point): Point {
  return { x: point.x + by.x, y: point.y + by.y };
}

/** The slide of up to two steps that scores best, with its score and its lead over the mean. */
export function bestSlide(
  step: number,
  score: (slide: Point) => number,
): { slide: Point; likeness: number; lead: number } {
  let slide = { x: 0, y: 0 };
  let likeness = score(slide);
  let sum = likeness;
  let tries = 1;
  function attempt(x: number, y: number): number {
    const tried = { x: step * x, y: step * y };
    const scored = score(tried);
    if (scored > likeness) {
      slide = tried;
      likeness = scored;
    }
    sum += scored;
    tries++;
    return scored;
  }
  const firstSteps = HEX_CORNERS.map(({ x, y }) => attempt(x, y));
  // A second step is tried only onward from the best first one, which halves the work.
  const way = firstSteps.indexOf(Math.max(...firstSteps));
  for (let turn = 5; turn <= 7; turn++) {
    const onward = HEX_CORNERS[(way + turn) % 6];
    attempt(HEX_CORNERS[way].x + onward.x, HEX_CORNERS[way].y + onward.y);
  }
  return { slide, likeness, lead: likeness - sum / tries };
}

/** Bends a map to follow the pulls that agree. One that misses by a step counts a third. */
export function pulled(map: Homography, pulls: readonly Pull[], step: number): Homography {
  const from = pulls.map((pull) => pull.from);
  const to = pulls.map((pull) => pull.to);
  let move = fitHomography(
    from,
    to,
    pulls.map((pull) => pull.weight),
  );
  for (let refit = 0; move && refit < REFITS; refit++) {
    const rough = move;
    const weights = pulls.map(
      (pull) => pull.weight / (1 + 2 * (distance(project(rough, pull.from), pull.to) / step) ** 2),
    );
    move = fitHomography(from, to, weights);
  }
  return move ? compose(map, move) : map;
}
