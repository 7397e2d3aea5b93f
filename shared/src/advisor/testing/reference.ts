// The scoring rules written as plainly as they are stated, with no pruning, to check the fast version against.
import { COAST, TILES, VERTICES } from "../../board/geometry";
import { coastOf } from "../../board/harbors";
import { RESOURCE_OF } from "../../board/pieces";
import type { AnalysisRequest, Spot } from "../schema";

export function referenceAnalysis({ board, placements }: AnalysisRequest) {
  const ranked = VERTICES.map((_, vertexId) => {
    const tiles = board.tiles.filter((tile) => TILES[tile.index].vertices.includes(vertexId));
    const resources = [...new Set(tiles.flatMap((tile) => RESOURCE_OF[tile.terrain] ?? []))].sort();
    const harbor = board.harbors.find((one) => COAST[coastOf(one)].vertices.includes(vertexId))?.type ?? null;
    const pips = tiles.reduce((sum, { number }) => sum + (number ? 6 - Math.abs(number - 7) : 0), 0);
    let score = pips + 1.5 * resources.length;
    if (harbor === "generic3") score += 1;
    if (resources.some((resource) => resource === harbor)) score += 2;
    if (tiles.some((tile) => tile.terrain === "desert")) score -= 3;
    return { vertexId, score, pips, resources, harbor };
  }).sort((a, b) => b.score - a.score || b.pips - a.pips || b.resources.length - a.resources.length);

  const clash = (a: Spot, b: Spot) => a === b || VERTICES[a.vertexId].neighbours.includes(b.vertexId);
  const added = (a: Spot, b: Spot) =>
    b.resources.filter((resource) => !a.resources.includes(resource)).length;

  const placed = ranked.filter((spot) => placements.some(({ vertexId }) => spot.vertexId === vertexId));
  const free = ranked.filter((spot) => !placed.some((other) => clash(spot, other)));
  const pairs = free
    .flatMap((a, rank) => free.slice(rank + 1).flatMap((b) => (clash(a, b) ? [] : [{ a, b }])))
    .map(({ a, b }) => ({ a: a.vertexId, b: b.vertexId, score: a.score + b.score + 2 * added(a, b) }))
    .sort((first, second) => second.score - first.score);
  return { spots: free.slice(0, 10), pairs: pairs.slice(0, 6), ranking: free.map((spot) => spot.vertexId) };
}
