import fc from "fast-check";
import { generateLayout } from "../../board/generate";
import { COAST, VERTICES } from "../../board/geometry";
import { rankedHarbors, SLOT_COASTS } from "../../board/harbors";
import { pickOne, seededRandom } from "../../random";
import { analyse } from "../analyse";
import { freeVertices, SNAKE_ORDER } from "../placements";
import type { AnalysisRequest, Players } from "../schema";
import { rankSites, surveySites } from "../spots";
import { EXAMPLE_BOARD } from "./examples";

/** Any board, with its harbors anywhere and nothing placed. */
export function emptySetup(seed: number, players: Players = 4): AnalysisRequest {
  const random = seededRandom(seed);
  const layout = generateLayout({ desert: "any", shuffleHarbors: true, allowAdjacent68: true }, random);
  const shift = pickOne([...COAST.keys()], random);
  const harbors = rankedHarbors(
    layout.harbors.map(({ slot, type }) => ({ type, coast: (SLOT_COASTS[slot] + shift) % COAST.length })),
  );
  return { board: { ...EXAMPLE_BOARD, tiles: layout.tiles, harbors }, placements: [], players };
}

/** The seat of the next settlement. */
export function seatOnTurn({ placements, players }: AnalysisRequest): number {
  return SNAKE_ORDER[players][placements.length];
}

export function afterPlacing(
  request: AnalysisRequest,
  vertexId: number,
  edgeId: number | null = null,
): AnalysisRequest {
  const placed = { order: request.placements.length + 1, seat: seatOnTurn(request), vertexId, edgeId };
  return { ...request, placements: [...request.placements, placed] };
}

/** Everyone takes the advice until `turns` are complete, and asks again after each piece. */
export function afterFollowing(request: AnalysisRequest, turns = 2 * request.players): AnalysisRequest {
  const last = request.placements.at(-1);
  if (last?.edgeId === null) {
    const { edgeId } = analyse(request).seatPlans[last.seat].roads[0];
    return afterFollowing(
      { ...request, placements: [...request.placements.slice(0, -1), { ...last, edgeId }] },
      turns,
    );
  }
  if (request.placements.length >= turns) return request;
  const { vertexId } = analyse(request).seatPlans[seatOnTurn(request)].picks[0];
  return afterFollowing(afterPlacing(request, vertexId), turns);
}

/** Checks any point of a setup, played at random among the best few spots or among all. */
export function forAnySetup(
  runs: { seed: number; numRuns: number },
  check: (request: AnalysisRequest) => void,
): void {
  const setups = fc
    .tuple(
      fc.integer(),
      fc.constantFrom<Players>(3, 4),
      fc.nat(8),
      fc.constantFrom(6, VERTICES.length),
      fc.boolean(),
    )
    .map(([seed, players, turns, among, roadIsOwed]) => {
      const random = seededRandom(seed);
      let request = emptySetup(seed, players);
      const ranking = rankSites(surveySites(request.board)).map(({ vertexId }) => vertexId);
      for (let left = Math.min(turns, 2 * players); left > 0; left--) {
        const free = freeVertices(request.placements);
        const vertexId = pickOne(ranking.filter((id) => free.includes(id)).slice(0, among), random);
        request = afterPlacing(
          request,
          vertexId,
          roadIsOwed && left === 1 ? null : pickOne(VERTICES[vertexId].edges, random),
        );
      }
      return request;
    });
  fc.assert(fc.property(setups, check), runs);
}
