// The four rules of a balanced board. Numbers and terrains are listed by tile.
import { EDGES, TILES, VERTICES } from "./geometry";
import { isRed, pipsOf, TERRAINS, type Terrain } from "./pieces";

export type TileNumbers = readonly (number | null)[];

const MAX_VERTEX_PIPS = 12;
const MIN_MEAN_PIPS = 2.5;
const MAX_MEAN_PIPS = 4;
const MAX_REDS_PER_RESOURCE = 2;

const TOUCHING_TILES = EDGES.map((edge) => edge.tiles).filter((tiles) => tiles.length === 2);

function totalPips(numbers: TileNumbers): number {
  return numbers.reduce((sum: number, number) => sum + pipsOf(number), 0);
}

/** No two equal numbers touch, and no vertex is too rich. */
export function numbersAreBalanced(numbers: TileNumbers): boolean {
  return (
    TOUCHING_TILES.every(([a, b]) => numbers[a] !== numbers[b]) &&
    VERTICES.every(({ tiles }) => totalPips(tiles.map((tile) => numbers[tile])) <= MAX_VERTEX_PIPS)
  );
}

/** Of any three joined tiles, one touches both others. */
function threeAreJoined(terrains: readonly Terrain[]): boolean {
  return terrains.some(
    (terrain, tile) => TILES[tile].neighbours.filter((other) => terrains[other] === terrain).length > 1,
  );
}

function isFairShare(numbers: TileNumbers): boolean {
  const mean = totalPips(numbers) / numbers.length;
  return (
    mean >= MIN_MEAN_PIPS && mean <= MAX_MEAN_PIPS && numbers.filter(isRed).length <= MAX_REDS_PER_RESOURCE
  );
}

/** At most two tiles of a terrain are joined, and each resource has a fair share of the numbers. */
export function terrainsAreBalanced(terrains: readonly Terrain[], numbers: TileNumbers): boolean {
  return (
    !threeAreJoined(terrains) &&
    TERRAINS.every(
      (terrain) =>
        terrain === "desert" || isFairShare(numbers.filter((_, tile) => terrains[tile] === terrain)),
    )
  );
}
