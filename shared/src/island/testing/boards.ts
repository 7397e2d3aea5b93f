// Drawn boards, and what other editions, a game in progress and a table do to any board.
import { EDGES, offshore, TILES, type Point } from "../../board/geometry";
import { SLOT_COASTS } from "../../board/harbors";
import { pickOne, seededRandom, shuffled, type Random } from "../../random";
import type { Colour, Surface } from "./camera";

export const WOOD = [120, 85, 55];
const SEA = [40, 125, 200];
const SAND = [225, 200, 145];
const CREAM = [240, 230, 205];
const WHITE = [235, 238, 240];
const TERRAINS = [
  [40, 85, 45],
  [135, 180, 60],
  [215, 170, 60],
  [170, 90, 50],
  [125, 120, 130],
];
const PLAYERS = [[200, 30, 30], [25, 60, 170], [240, 130, 20], WHITE];
const APOTHEM = Math.sqrt(3) / 2;
const FRAME_APOTHEM = 5.05;

/** How far out a point lies in a pointy-top hexagon, measured toward its nearest side. */
const hexReach = (x: number, y: number) => Math.max(Math.abs(x), Math.abs(x) / 2 + APOTHEM * Math.abs(y));

const mixed = (from: Colour, to: Colour, share: number) =>
  from.map((level, channel) => level + share * (to[channel] - level));

/** The hexagon that holds a point, in the endless grid of tiles, and the point's place in it. */
function cellAt(point: Point) {
  let row = Math.floor(point.y / 1.5);
  const columnIn = (row: number) => Math.round(point.x / (2 * APOTHEM) - row / 2);
  const across = (row: number) => point.x - APOTHEM * (2 * columnIn(row) + row);
  if (hexReach(across(row), point.y - 1.5 * row) > APOTHEM) row++;
  const column = columnIn(row);
  const x = across(row);
  const y = point.y - 1.5 * row;
  const ring = Math.max(Math.abs(row), Math.abs(column), Math.abs(row + column));
  return { x, y, reach: hexReach(x, y), ring, id: 100 * row + column };
}

export interface Artwork {
  seed?: number;
  sea?: Colour;
  terrains?: Colour[];
  border?: Colour;
  borderWidth?: number;
  tokenRadius?: number;
  /** How far below its tile's centre each token lies. */
  tokenDrop?: number;
}

/** Flat, bright tiles between dull borders, with a large label under each tile's picture. */
export const ON_SCREEN: Artwork = {
  terrains: TERRAINS.map((colour) => colour.map((level) => 1.3 * level)),
  border: [205, 160, 85],
  tokenRadius: 0.38,
  tokenDrop: 0.3,
};

export function drawnBoard(artwork: Artwork = {}): Surface {
  const {
    seed = 1,
    sea = SEA,
    terrains = TERRAINS,
    border = SAND,
    borderWidth = 0.12,
    tokenRadius = 0.28,
    tokenDrop = 0,
  } = artwork;
  const random = seededRandom(seed);
  const tiles = new Map(
    shuffled(TILES, random).map((tile, index) => [
      cellAt(tile).id,
      {
        terrain: terrains[index % terrains.length],
        token: { x: 0.3 * (random() - 0.5), y: tokenDrop + 0.3 * (random() - 0.5) },
      },
    ]),
  );
  const flat: Surface = (point) => {
    const { x, y, reach, id } = cellAt(point);
    const tile = tiles.get(id);
    if (!tile) return sea;
    if (reach > APOTHEM - borderWidth) return border;
    return (x - tile.token.x) ** 2 + (y - tile.token.y) ** 2 < tokenRadius ** 2 ? CREAM : tile.terrain;
  };
  const board = onTable(flat, () => WOOD);
  return (point) => board(point).map((level) => level * (1 - 0.15 * random()));
}

/** Stretches each tile's picture over its sand, as the oldest editions print it. */
export function withoutBorders(board: Surface): Surface {
  return (point) => {
    const { x, y, reach, ring } = cellAt(point);
    if (ring > 2 || reach < 0.4) return board(point);
    const pull = 0.55 * (1 - 0.4 / reach);
    return board({ x: point.x - pull * x, y: point.y - pull * y });
  };
}

/** A ring of sea tiles that pale toward their rims, every other with a large harbor sign, in place of the frame. */
export function withSeaTiles(board: Surface, table: Colour): Surface {
  const harbors = new Set(SLOT_COASTS.map((coast) => cellAt(offshore(coast, APOTHEM)).id));
  return (point) => {
    const { x, y, reach, ring, id } = cellAt(point);
    if (ring !== 3) return ring < 3 ? board(point) : table;
    return harbors.has(id) && x * x + y * y < 0.2 ? WHITE : mixed(SEA, WHITE, reach ** 2 * 0.8);
  };
}

/** Roads on half of the edges. */
export function withRoads(board: Surface, random: Random): Surface {
  const key = ({ x, y }: Point) => 100 * Math.round(y / 0.75) + Math.round((2 * x) / APOTHEM);
  const built = shuffled(EDGES, random).slice(EDGES.length / 2);
  const roads = new Map(built.map((edge) => [key(edge), pickOne(PLAYERS, random)]));
  return (point) => {
    const { x, y, reach } = cellAt(point);
    if (reach < 0.75 || x * x + y * y - reach * reach > 0.1) return board(point);
    const side = (Math.round((3 * Math.atan2(y, x)) / Math.PI) * Math.PI) / 3;
    const middle = { x: point.x - x + APOTHEM * Math.cos(side), y: point.y - y + APOTHEM * Math.sin(side) };
    return roads.get(key(middle)) ?? board(point);
  };
}

export function onTable(board: Surface, table: Surface): Surface {
  return (point) => (hexReach(point.y, point.x) < FRAME_APOTHEM ? board(point) : table(point));
}

/** Cards, boxes and pale counters of every colour and size. */
export function busyTable(random: Random): Surface {
  const things = Array.from({ length: 97 }, () => ({
    colour: pickOne([...PLAYERS, ...TERRAINS, SEA, SAND], random),
    size: 0.9 * random() - 0.4,
  }));
  return ({ x, y }) => {
    for (let pitch = 1.7; pitch < 12; pitch *= 2.5) {
      const across = (x + y / pitch) / pitch;
      const down = (y - x / pitch) / pitch;
      const column = Math.round(across);
      const row = Math.round(down);
      const { colour, size } = things[Math.abs(column * column + 31 * row + 7 * column) % things.length];
      const reach = Math.max(Math.abs(across - column), Math.abs(down - row));
      if (reach < size) return reach * pitch < 0.27 ? CREAM : colour;
    }
    return WOOD;
  };
}
