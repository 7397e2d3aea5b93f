import type { Point } from "../../board/geometry";
import { boardToHandles, HANDLE_POINTS } from "../../scan/handles";
import { compose, invert, project } from "../../scan/homography";
import { composeAll, IDENTITY, leaning, rotation, scaling, translation } from "../../scan/moves";
import type { Picture } from "./pictures";

export type Colour = number[];
/** What lies at each point of board space. */
export type Surface = (point: Point) => Colour;

export interface Camera {
  /** In degrees, as is the lean from straight above. */
  angle?: number;
  lean?: number;
  /** From the centre tile, in tile radii. */
  range?: number;
  /** How much of the picture's width the island takes. */
  fill?: number;
  /** Where the centre tile lies, in fractions of the picture. */
  centre?: Point;
  width?: number;
}

const ISLAND_WIDTH = 5 * Math.sqrt(3);
const DEGREE = Math.PI / 180;

export function photograph(surface: Surface, camera: Camera = {}): Picture {
  const { angle = 0, lean = 0, range = 16, fill = 0.55, centre = { x: 0.5, y: 0.5 }, width = 480 } = camera;
  const height = 0.75 * width;
  const toFractions = composeAll(
    translation(centre),
    scaling(fill / ISLAND_WIDTH, (fill / ISLAND_WIDTH) * (width / height)),
    leaning(lean * DEGREE, range),
    rotation(angle * DEGREE),
  );
  const toBoard = invert(compose(scaling(width, height), toFractions));
  const rgba = new Uint8ClampedArray(4 * width * height).fill(255);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const colour = surface(
      project(toBoard, { x: (pixel % width) + 0.5, y: Math.floor(pixel / width) + 0.5 }),
    );
    for (let channel = 0; channel < 3; channel++) rgba[4 * pixel + channel] = colour[channel];
  }
  return { rgba, width, height, corners: HANDLE_POINTS.map((handle) => project(toFractions, handle)) };
}

/** The board that a picture shows, to be photographed anew. The picture's edges run on for ever. */
export function surfaceOf({ rgba, width, height, corners }: Picture): Surface {
  const toPixels = compose(scaling(width, height), boardToHandles(corners) ?? IDENTITY);
  const within = (place: number, length: number) => Math.max(0, Math.min(length - 1, Math.floor(place)));
  return (point) => {
    const { x, y } = project(toPixels, point);
    const at = 4 * (within(y, height) * width + within(x, width));
    return [rgba[at], rgba[at + 1], rgba[at + 2]];
  };
}
