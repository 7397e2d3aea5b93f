import type { Sharp } from "sharp";
import type { Point } from "../../board/geometry";
import { pickOne, type Random } from "../../random";
import { busyTable, onTable, withoutBorders, withRoads, withSeaTiles, WOOD } from "./boards";
import { photograph, surfaceOf, type Camera, type Surface } from "./camera";
import { imageOf, pictureOf, type Picture } from "./pictures";

export type Variation = (picture: Picture, random: Random) => Picture | Promise<Picture>;

const between = (min: number, max: number, random: Random) => min + (max - min) * random();

function edited(picture: Picture, edit: (image: Sharp) => Sharp, move = (point: Point) => point) {
  return pictureOf(edit(imageOf(picture)), picture.corners.map(move));
}

function tinted(gains: number[], haze = 0): Variation {
  return (picture) => edited(picture, (image) => image.linear([...gains, 1], [haze, haze, haze, 0]));
}

/** Cuts a tenth of the island off, with all that lies to its left. */
const cut: Variation = (picture) => {
  const { width, height, corners } = picture;
  const xs = corners.map(({ x }) => x * width);
  const left = Math.max(0, Math.round(0.9 * Math.min(...xs) + 0.1 * Math.max(...xs)));
  return edited(
    picture,
    (image) => image.extract({ left, top: 0, width: width - left, height }),
    ({ x, y }) => ({ x: (x * width - left) / (width - left), y }),
  );
};

/** Photographs the picture's board again from any side, after a change to it. */
function retaken(
  change: (board: Surface, random: Random) => Surface,
  camera: (random: Random) => Camera = () => ({}),
): Variation {
  return (picture, random) =>
    photograph(change(surfaceOf(picture), random), {
      angle: between(0, 360, random),
      lean: between(0, 45, random),
      fill: between(0.45, 0.7, random),
      ...camera(random),
    });
}

const onWood = (board: Surface) => onTable(board, () => WOOD);
const onBusyTable = (board: Surface, random: Random) => onTable(board, busyTable(random));

/** What another camera, lamp, table or edition would make of a picture, with the true handles moved to match. */
export const VARIATIONS: Record<string, Variation> = {
  "as taken": (picture) => picture,
  "on its side": (picture) =>
    edited(
      picture,
      (image) => image.rotate(90),
      ({ x, y }) => ({ x: 1 - y, y: x }),
    ),
  "a tenth cut off": cut,
  "warm cast": tinted([1.2, 0.9, 0.45]),
  "cold cast": tinted([0.6, 0.95, 1.4]),
  dark: tinted([0.15, 0.15, 0.15]),
  overexposed: tinted([1.6, 1.6, 1.6]),
  hazy: tinted([0.4, 0.4, 0.4], 130),
  blurred: (picture) => edited(picture, (image) => image.blur(3)),
  "steep close-up": retaken(onWood, (random) => ({
    lean: between(45, 60, random),
    range: between(8, 13, random),
    fill: between(0.85, 1.2, random),
    centre: { x: between(0.42, 0.58, random), y: between(0.35, 0.45, random) },
  })),
  "low camera": retaken(onWood, (random) => ({ lean: between(55, 68, random) })),
  "small, on a busy table": retaken(onBusyTable, (random) => ({
    range: 40,
    fill: between(0.14, 0.3, random),
    centre: { x: between(0.25, 0.75, random), y: between(0.3, 0.7, random) },
    width: 960,
  })),
  "busy table": retaken(onBusyTable),
  "blue table": retaken((board) => onTable(board, () => [35, 105, 190])),
  "roads built": retaken((board, random) => onWood(withRoads(board, random))),
  "sea tiles, no borders": retaken((board, random) =>
    withSeaTiles(withoutBorders(board), pickOne([WOOD, [190, 190, 200]], random)),
  ),
};
