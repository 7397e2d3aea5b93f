import { COAST, FRAME_PIECES, SIDE_LENGTH, type FramePiece, type HarborType } from "@island/shared";

/** The harbors of a frame whose pieces are joined in this order. */
export function joinPieces(pieces: readonly FramePiece[]): { coast: number; type: HarborType }[] {
  return pieces.flatMap((piece, side) =>
    piece.map(({ offset, type }) => ({ coast: side * SIDE_LENGTH + offset, type })),
  );
}

function everyOrder(pieces: readonly FramePiece[]): FramePiece[][] {
  if (pieces.length === 0) return [[]];
  return pieces.flatMap((first, at) => everyOrder(pieces.toSpliced(at, 1)).map((rest) => [first, ...rest]));
}

const SHAPES = new Map<string, { coasts: number[]; orders: HarborType[][] }>();
for (const harbors of everyOrder(FRAME_PIECES).map(joinPieces)) {
  const coasts = harbors.map(({ coast }) => coast);
  const orders = SHAPES.get(coasts.join())?.orders ?? [];
  SHAPES.set(coasts.join(), { coasts, orders: [...orders, harbors.map(({ type }) => type)] });
}

/** The 20 sets of coast positions at which a frame can have its harbors. */
export const FRAME_SHAPES: readonly number[][] = [...SHAPES.values()].map(({ coasts }) => coasts);

/** The 36 orders of types that a frame can print at these positions, or none where no frame has their shape. */
export function printedOrders(coasts: readonly number[]): HarborType[][] {
  return SHAPES.get(coasts.join())?.orders ?? [];
}

/** The coast positions that each of the 18 sea tiles touches, clockwise. */
const SEA_TILES = [...COAST.keys()]
  .filter((coast) => coast % SIDE_LENGTH === 0)
  .flatMap((corner) => [[corner], [corner + 1, corner + 2], [corner + 3, corner + 4]]);

/** The 128 sets of positions in editions without a frame, where every other sea tile is a harbor that faces the land. */
export const SEA_TILE_SHAPES: readonly number[][] = [0, 1].flatMap((first) =>
  SEA_TILES.filter((_, tile) => tile % 2 === first).reduce<number[][]>(
    (shapes, coasts) => shapes.flatMap((shape) => coasts.map((coast) => [...shape, coast])),
    [[]],
  ),
);
