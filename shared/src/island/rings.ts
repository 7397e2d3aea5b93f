import { compose, type Homography } from "../scan/homography";
import { composeAll, rotation, scaling, tilt, translation } from "../scan/moves";
import { bestFirst, samePlace, type Fit } from "./fits";
import { packed, seaVotes } from "./likeness";
import { centreShift, ISLAND_RADIUS } from "./perspective";
import type { Planes } from "./planes";

/** From the island's middle, in tile radii. */
const SEA_RADIUS = 4.7;
const LAND_RADIUS = 3.4;

function circles(spokes: number, radii: number[]): Float64Array {
  const angles = Array.from({ length: spokes }, (_, spoke) => (2 * Math.PI * spoke) / spokes);
  return packed(
    angles.flatMap((angle) =>
      radii.map((radius) => ({ x: radius * Math.cos(angle), y: radius * Math.sin(angle) })),
    ),
  );
}

const ROUGH_RING = circles(16, [SEA_RADIUS, LAND_RADIUS]);
const CLOSE_RING = circles(30, [SEA_RADIUS, LAND_RADIUS, 4.4, 3.85]);

/** Tile radii in pixels. Each class gives one outline, since small rings turn up by chance and would crowd out the rest. */
const SIZE_CLASSES = [4.7, 7.5, 12, 19, 31].map((size) => [size, 1.17 * size, 1.37 * size]);
/** Heights, in widths. */
const SHAPES = [1.2, 1, 0.82, 0.66, 0.52, 0.4];
/** How much bluer than the land the sea must be on the left and right, for a place to be worth a closer look. */
const MIN_BLUER = 0.25;
const MIN_ROUGH_VOTES = 2;
const STARTS_PER_CLASS = 3;
/** In tile radii. */
const MIN_START_GAP = 1.5;
const MAX_PASSES = 4;

/** Ways to move a ring's edge by about this many tile radii, coarse and then fine. */
const NUDGES = [0.3, 0.12].map((size) =>
  [size, -size].flatMap((by) => {
    const grown = 1 + by / ISLAND_RADIUS;
    return [
      translation({ x: by, y: 0 }),
      translation({ x: 0, y: by }),
      scaling(grown, 1),
      scaling(1, grown),
      composeAll(rotation(Math.PI / 4), scaling(grown, 1 / grown), rotation(-Math.PI / 4)),
    ];
  }),
);

/** The far sea looks narrower than the near one. */
function expectedTilt(planes: Planes, outline: Homography): Homography {
  return tilt({ x: 0, y: -0.85 * centreShift(outline, planes) }, ISLAND_RADIUS);
}

/** Tries rings of one width all over the picture. */
function roughRings(planes: Planes, size: number): Fit[] {
  const { red, blue, width, height } = planes;
  const [across, down, margin, land, sea] = [0.7, 0.5, 2, LAND_RADIUS, SEA_RADIUS].map((radii) =>
    Math.round(radii * size),
  );
  const shapes = SHAPES.map((shape) => scaling(size, shape * size));
  const tilted = shapes.map((shape) => compose(shape, expectedTilt(planes, shape)));
  const rings: Fit[] = [];
  for (let y = margin; y < height - margin; y += down) {
    for (let x = margin, at = y * width + x; x < width - margin; x += across, at += across) {
      if (x >= sea && blue[at - sea] - red[at - sea] - blue[at - land] + red[at - land] < MIN_BLUER) continue;
      if (x + sea < width && blue[at + sea] - red[at + sea] - blue[at + land] + red[at + land] < MIN_BLUER)
        continue;
      const place = translation({ x, y });
      for (let shape = 0; shape < shapes.length; shape++) {
        const likeness = seaVotes(planes, ROUGH_RING, compose(place, tilted[shape]));
        if (likeness > MIN_ROUGH_VOTES) rings.push({ map: compose(place, shapes[shape]), likeness });
      }
    }
  }
  return rings;
}

/** Nudges a ring until it hugs the coast. */
function tightened(planes: Planes, start: Homography): Fit {
  const slant = expectedTilt(planes, start);
  const fitOf = (map: Homography): Fit => ({
    map,
    likeness: seaVotes(planes, CLOSE_RING, compose(map, slant)),
  });
  let best = fitOf(start);
  for (const nudges of NUDGES) {
    for (let pass = 0; pass < MAX_PASSES; pass++) {
      const before = best;
      for (const nudge of nudges) {
        const fit = fitOf(compose(best.map, nudge));
        if (fit.likeness > best.likeness) best = fit;
      }
      if (best === before) break;
    }
  }
  return best;
}

/** Outlines with bluer water just outside than inside, clearest first. They may run out of the picture. */
export function findRings(planes: Planes): Homography[] {
  const rings = SIZE_CLASSES.flatMap((sizes) => {
    const starts: Homography[] = [];
    for (const { map } of sizes.flatMap((size) => roughRings(planes, size)).sort(bestFirst)) {
      if (starts.some((start) => samePlace(start, map, MIN_START_GAP))) continue;
      if (starts.push(map) === STARTS_PER_CLASS) break;
    }
    return starts
      .map((start) => tightened(planes, start))
      .sort(bestFirst)
      .slice(0, 1);
  });
  return rings.sort(bestFirst).map(({ map }) => map);
}
