import { RESOURCE_OF, type Resource } from "./pieces";
import type { Tile } from "./schema";

/** Each resource's total pips on the given tiles. */
export function pipsByResource(tiles: readonly Tile[]): Record<Resource, number> {
  const totals = { wood: 0, sheep: 0, wheat: 0, brick: 0, ore: 0 };
  for (const { terrain, pips } of tiles) {
    const resource = RESOURCE_OF[terrain];
    if (resource) totals[resource] += pips;
  }
  return totals;
}
