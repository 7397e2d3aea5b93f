// Board space: one unit is a tile's radius, the centre tile is at the origin, and y points down.

export interface Point {
  x: number;
  y: number;
}

export interface TileSite extends Point {
  /** Clockwise from the top. */
  vertices: number[];
  neighbours: number[];
}

export interface Vertex extends Point {
  tiles: number[];
  edges: number[];
  neighbours: number[];
}

/** Its point is the edge's middle. */
export interface Edge extends Point {
  vertices: [number, number];
  tiles: number[];
}

export interface CoastSite extends Edge {
  /** Unit vector toward the sea. */
  outward: Point;
}

const ROW_LENGTHS = [3, 4, 5, 4, 3];
const TILE_WIDTH = Math.sqrt(3);
const TOLERANCE = 1e-6;

export const CENTRE_TILE = 9;

/** A tile's corners relative to its centre, clockwise from the top. */
export const HEX_CORNERS: readonly Point[] = [0, 1, 2, 3, 4, 5].map((corner) => ({
  x: Math.sin((corner * Math.PI) / 3),
  y: -Math.cos((corner * Math.PI) / 3),
}));

export function distance(a: Point, b: Point): number {
  "worklet";
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** The index of the point that lies nearest to `target`. */
export function nearestIndex(points: readonly Point[], target: Point): number {
  "worklet";
  let best = 0;
  for (let index = 1; index < points.length; index++) {
    if (distance(points[index], target) < distance(points[best], target)) best = index;
  }
  return best;
}

function idsAt(points: readonly Point[], from: Point, gap: number): number[] {
  return points.flatMap((point, id) => (Math.abs(distance(point, from) - gap) < TOLERANCE ? [id] : []));
}

function distinctInReadingOrder(points: Point[]): Point[] {
  return points
    .sort((a, b) => (Math.abs(a.y - b.y) > TOLERANCE ? a.y - b.y : a.x - b.x))
    .filter((point, index) => index === 0 || distance(point, points[index - 1]) > TOLERANCE);
}

const centres = ROW_LENGTHS.flatMap((length, row) =>
  Array.from({ length }, (_, column) => ({
    x: TILE_WIDTH * (column - (length - 1) / 2),
    y: 1.5 * (row - 2),
  })),
);
const outlines = centres.map((centre) =>
  HEX_CORNERS.map(({ x, y }) => ({ x: centre.x + x, y: centre.y + y })),
);
const corners = distinctInReadingOrder(outlines.flat());
const middles = distinctInReadingOrder(
  outlines.flatMap((outline) =>
    outline.map((from, side) => {
      const to = outline[(side + 1) % 6];
      return { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
    }),
  ),
);

/** The 19 tiles in reading order. */
export const TILES: readonly TileSite[] = centres.map((centre, index) => ({
  ...centre,
  vertices: outlines[index].map((corner) => nearestIndex(corners, corner)),
  neighbours: idsAt(centres, centre, TILE_WIDTH),
}));

/** The 54 vertices, top to bottom and then left to right. */
export const VERTICES: readonly Vertex[] = corners.map((corner) => ({
  ...corner,
  tiles: idsAt(centres, corner, 1),
  edges: idsAt(middles, corner, 0.5),
  neighbours: idsAt(corners, corner, 1),
}));

/** The 72 edges, ordered by their middles as the vertices are. */
export const EDGES: readonly Edge[] = middles.map((middle) => {
  const [first, second] = idsAt(corners, middle, 0.5);
  return { ...middle, vertices: [first, second], tiles: idsAt(centres, middle, TILE_WIDTH / 2) };
});

function clockwiseFromFirstCorner({ x, y }: Point): number {
  const turn = 2 * Math.PI;
  return (Math.atan2(y, x) - Math.atan2(centres[0].y, centres[0].x) + turn + TOLERANCE) % turn;
}

/** The 30 coastal edges, clockwise from tile 0's north-west side. */
export const COAST: readonly CoastSite[] = EDGES.filter((edge) => edge.tiles.length === 1)
  .sort((a, b) => clockwiseFromFirstCorner(a) - clockwiseFromFirstCorner(b))
  .map((edge) => {
    const centre = centres[edge.tiles[0]];
    const reach = TILE_WIDTH / 2;
    return { ...edge, outward: { x: (edge.x - centre.x) / reach, y: (edge.y - centre.y) / reach } };
  });

/** The point `reach` tile radii out to sea from a coast position. */
export function offshore(coast: number, reach: number): Point {
  const { x, y, outward } = COAST[coast];
  return { x: x + outward.x * reach, y: y + outward.y * reach };
}
