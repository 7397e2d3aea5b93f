import { pipsOf, RESOURCE_OF, type Resource } from "./pieces";
import type { TileFace } from "./schema";

/** What a tile gives, and how often. */
export interface Yield {
  number: number;
  pips: number;
  resource: Resource;
}

/** Pips of each resource. */
export type Production = Record<Resource, number>;

/** Null for the desert, and for a tile without a token. */
export function yieldOf({ terrain, number }: TileFace): Yield | null {
  const resource = RESOURCE_OF[terrain];
  return resource === null || number === null ? null : { number, pips: pipsOf(number), resource };
}

/** What spots, or any other holders of yields, give together. */
export function productionOf(holders: readonly { yields: readonly Yield[] }[]): Production {
  const production = { wood: 0, sheep: 0, wheat: 0, brick: 0, ore: 0 };
  for (const { yields } of holders) for (const { resource, pips } of yields) production[resource] += pips;
  return production;
}

export function pipsByResource(tiles: readonly TileFace[]): Production {
  return productionOf([{ yields: tiles.flatMap((tile) => yieldOf(tile) ?? []) }]);
}
