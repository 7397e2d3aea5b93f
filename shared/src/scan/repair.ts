import { TILES } from "../board/geometry";
import { BOX_HARBORS, BOX_TERRAINS, BOX_TOKENS, pipsOf } from "../board/pieces";
import { chosenHarbor, type KnownHarbor } from "./harborPlan";
import type { DraftTile } from "./tileEdits";

// The smallest change that turns a mixed set into the box's. Each terrain, token and harbor counts as one piece.

const LAND = BOX_TERRAINS.filter((terrain) => terrain !== "desert");

/**
 * Keeps each piece, first to last, for as long as the box has one like it. What the box has left over replaces
 * the others, paired in order of `worth`. A piece beyond the box's size comes back undefined.
 */
function fitToBox<Piece>(
  pieces: readonly (Piece | null)[],
  box: readonly Piece[],
  worth: (piece: Piece | null) => number = () => 0,
): Piece[] {
  const spare = [...box];
  const kept = pieces.map((piece) =>
    piece !== null && spare.includes(piece) ? spare.splice(spare.indexOf(piece), 1)[0] : null,
  );
  const gaps = [...kept.keys()].filter((at) => kept[at] === null);
  gaps.sort((a, b) => worth(pieces[a]) - worth(pieces[b]));
  spare.sort((a, b) => worth(a) - worth(b));
  return kept.map((piece, at) => piece ?? spare[gaps.indexOf(at)]);
}

/** The tiles, in their order, as the box's set with its desert at one of them. */
function withDesertAt(tiles: readonly DraftTile[], desert: DraftTile): DraftTile[] {
  const land = tiles.filter((tile) => tile !== desert);
  const terrains = fitToBox(
    land.map(({ terrain }) => terrain),
    LAND,
  );
  const numbers = fitToBox(
    land.map(({ number }) => number),
    BOX_TOKENS,
    pipsOf,
  );
  return tiles.map((tile) => {
    const at = land.indexOf(tile);
    const [terrain, number] = tile === desert ? (["desert", null] as const) : [terrains[at], numbers[at]];
    return terrain === tile.terrain && number === tile.number
      ? tile
      : { ...tile, terrain, number, doubtful: false };
  });
}

/** How many terrains and tokens differ between two lists of the same tiles. */
export function piecesChanged(before: readonly DraftTile[], after: readonly DraftTile[]): number {
  return before.reduce(
    (sum, tile, at) =>
      sum + Number(tile.terrain !== after[at].terrain) + Number(tile.number !== after[at].number),
    0,
  );
}

/**
 * The box's set that differs from the tiles in the fewest pieces. Among equals it changes the tile `first`,
 * then a doubtful one, then one on the coast, where fewer good spots depend on it. Tokens keep their odds
 * as nearly as they can.
 */
export function repairTiles(tiles: readonly DraftTile[], first?: number): DraftTile[] {
  const firmestFirst = [...tiles].sort(
    (a, b) =>
      Number(a.index === first) - Number(b.index === first) ||
      Number(a.doubtful) - Number(b.doubtful) ||
      TILES[b.index].neighbours.length - TILES[a.index].neighbours.length,
  );
  const repairs = firmestFirst.map((desert) => withDesertAt(firmestFirst, desert));
  const costs = repairs.map((repair) => piecesChanged(firmestFirst, repair));
  return repairs[costs.indexOf(Math.min(...costs))].sort((a, b) => a.index - b.index);
}

/** The box's mix from nine or more harbors, with the fewest changed or removed. Among equals, the one at `first` goes. */
export function repairHarbors(harbors: readonly KnownHarbor[], first?: number): KnownHarbor[] {
  const firmestFirst = [...harbors].sort(
    (a, b) =>
      Number(a.coast === first) - Number(b.coast === first) ||
      Number(b.origin === "chosen") - Number(a.origin === "chosen"),
  );
  const types = fitToBox(
    firmestFirst.map(({ type }) => type),
    BOX_HARBORS,
  );
  return firmestFirst
    .flatMap((harbor, at) => {
      if (!types[at]) return [];
      return types[at] === harbor.type ? harbor : chosenHarbor(harbor.coast, types[at]);
    })
    .sort((a, b) => a.coast - b.coast);
}
