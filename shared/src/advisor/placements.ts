import { EDGES, VERTICES } from "../board/geometry";
import type { Placement, Players } from "./schema";

/** The seat that plays each turn of the setup. */
export const SNAKE_ORDER: Record<Players, readonly number[]> = {
  3: [1, 2, 3, 3, 2, 1],
  4: [1, 2, 3, 4, 4, 3, 2, 1],
};

/** By vertex id: 1 where no settlement may go. */
export type Blocked = Uint8Array;

/** The distance rule: a settlement claims its vertex and the neighbouring ones. */
const CLAIMS = VERTICES.map(({ neighbours }, vertexId) => [vertexId, ...neighbours]);

export function block(blocked: Blocked, vertexId: number): void {
  for (const claimed of CLAIMS[vertexId]) blocked[claimed] = 1;
}

export function blockedBy(placements: readonly Pick<Placement, "vertexId">[]): Blocked {
  const blocked = new Uint8Array(VERTICES.length);
  for (const { vertexId } of placements) block(blocked, vertexId);
  return blocked;
}

const BLOCKED_BY_ONE = VERTICES.map((_, vertexId) => blockedBy([{ vertexId }]));

/** Whether two vertices cannot both be settled. */
export function tooClose(a: number, b: number): boolean {
  return BLOCKED_BY_ONE[a][b] === 1;
}

export function freeVertices(placements: readonly Placement[]): number[] {
  const blocked = blockedBy(placements);
  return [...VERTICES.keys()].filter((vertexId) => !blocked[vertexId]);
}

/** The settlement on or beside a vertex, which forbids another there. */
export function settlementInTheWay(
  placements: readonly Placement[],
  vertexId: number,
): Placement | undefined {
  return placements.find((placed) => tooClose(placed.vertexId, vertexId));
}

export function inTurnOrder(placements: readonly Placement[]): Placement[] {
  return [...placements].sort((a, b) => a.order - b.order);
}

function turnMismatches(turns: readonly Placement[], index: number, players: Players): string[] {
  const { order, seat, vertexId, edgeId } = turns[index];
  const expectedSeat = SNAKE_ORDER[players].at(order - 1);
  const faults: string[] = [];
  if (expectedSeat !== undefined && seat !== expectedSeat) {
    faults.push(`belongs to seat ${seat}, expected seat ${expectedSeat}`);
  }
  for (const earlier of turns.slice(0, index)) {
    if (!tooClose(earlier.vertexId, vertexId)) continue;
    faults.push(
      `is ${earlier.vertexId === vertexId ? "on the same corner as" : "next to"} settlement ${earlier.order}`,
    );
  }
  if (edgeId === null && index < turns.length - 1) faults.push("needs its road before the next turn");
  if (edgeId !== null && !EDGES[edgeId].vertices.includes(vertexId)) {
    faults.push("has a road that does not touch it");
  }
  return faults.map((fault) => `Settlement ${order} ${fault}`);
}

/** Every way in which placements break the setup's rules, worded for a player. Empty when they are legal. */
export function placementMismatches(placements: readonly Placement[], players: Players): string[] {
  const turns = inTurnOrder(placements);
  const limit = SNAKE_ORDER[players].length;
  const mismatches: string[] = [];
  if (turns.length > limit) {
    mismatches.push(`${turns.length} settlements, expected at most ${limit} for ${players} players`);
  }
  if (turns.some(({ order }, index) => order !== index + 1)) {
    mismatches.push(
      `Turns are numbered ${turns.map(({ order }) => order).join(", ")}, expected 1 upward with no gap`,
    );
  }
  return mismatches.concat(turns.flatMap((_, index) => turnMismatches(turns, index, players)));
}
