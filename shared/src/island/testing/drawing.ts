import { distance, HEX_CORNERS, nearestIndex, TILES, type Point } from "../../board/geometry";
import { seededRandom, shuffled } from "../../random";
import { HANDLE_POINTS } from "../../scan/handles";
import { compose, invert, project } from "../../scan/homography";
import { turn } from "../moves";
import type { Picture } from "./photos";

type Colour = number[];

export interface Scene {
  seed?: number;
  /** In radians. */
  angle?: number;
  /** The camera's lean from straight above, in radians. */
  lean?: number;
  /** In pixels. */
  tileRadius?: number;
  centre?: Point;
  table?: Colour;
  sea?: Colour;
  tokens?: boolean;
  /** Without them the island is bare sand. */
  tiles?: boolean;
}

const [WIDTH, HEIGHT] = [320, 240];
const CAMERA_DISTANCE = 16;
const SAND = [225, 200, 145];
const TOKEN = [240, 230, 205];
const TERRAINS = [
  [40, 85, 45],
  [135, 180, 60],
  [215, 170, 60],
  [170, 90, 50],
  [125, 120, 130],
];

/** How far out a point lies in a flat-top hexagon, measured toward its nearest side. */
function hexReach(x: number, y: number) {
  return Math.max(...HEX_CORNERS.map((corner) => corner.x * x + corner.y * y));
}

/** A plain board on a table, as a slightly noisy camera would see it. */
export function drawBoard(scene: Scene = {}): Picture {
  const { seed = 1, angle = 0, lean = 0, tileRadius = 20, centre = { x: WIDTH / 2, y: HEIGHT / 2 } } = scene;
  const { table = [120, 85, 55], sea = [40, 125, 200], tokens = true, tiles = true } = scene;
  const random = seededRandom(seed);
  const terrains = shuffled(
    TILES.map((_, tile) => TERRAINS[tile % TERRAINS.length]),
    random,
  );
  const tokenPlaces = TILES.map(({ x, y }) => ({
    x: x + 0.3 * (random() - 0.5),
    y: y + 0.3 * (random() - 0.5),
  }));
  const leaning = [1, 0, 0, 0, Math.cos(lean), 0, 0, -Math.sin(lean) / CAMERA_DISTANCE, 1];
  const map = compose(
    [tileRadius, 0, centre.x, 0, tileRadius, centre.y, 0, 0, 1],
    compose(leaning, turn(angle)),
  );

  function colourAt(point: Point): Colour {
    if (hexReach(point.x, point.y) > 5.4) return table;
    const tile = nearestIndex(TILES, point);
    const reach = hexReach(point.y - TILES[tile].y, point.x - TILES[tile].x);
    if (reach > 1) return sea;
    if (reach > 0.75 || !tiles) return SAND;
    return tokens && distance(point, tokenPlaces[tile]) < 0.28 ? TOKEN : terrains[tile];
  }

  const toBoard = invert(map);
  const rgba = new Uint8Array(4 * WIDTH * HEIGHT).fill(255);
  for (let pixel = 0; pixel < WIDTH * HEIGHT; pixel++) {
    const point = project(toBoard, { x: (pixel % WIDTH) + 0.5, y: Math.floor(pixel / WIDTH) + 0.5 });
    rgba.set(
      colourAt(point).map((level) => level * (1 - 0.15 * random())),
      4 * pixel,
    );
  }
  const corners = HANDLE_POINTS.map((handle) => project(map, handle)).map(({ x, y }) => ({
    x: x / WIDTH,
    y: y / HEIGHT,
  }));
  return { rgba, width: WIDTH, height: HEIGHT, corners };
}
