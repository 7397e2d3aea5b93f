import { EDGES, VERTICES } from "../board/geometry";
import { tooClose } from "./placements";
import type { Site } from "./spots";

/** One of the roads that a settlement can have. */
export interface Way {
  edgeId: number;
  end: number;
  /** The one or two spots that one more road would reach. */
  targets: number[];
}

/** The vertex that a road from `vertexId` leads to. */
export function farEnd(vertexId: number, edgeId: number): number {
  const [first, second] = EDGES[edgeId].vertices;
  return first === vertexId ? second : first;
}

/** By vertex id. */
export const WAYS: readonly (readonly Way[])[] = VERTICES.map(({ edges }, vertexId) =>
  edges.map((edgeId) => {
    const end = farEnd(vertexId, edgeId);
    return { edgeId, end, targets: VERTICES[end].neighbours.filter((next) => next !== vertexId) };
  }),
);

export function wayAlong(vertexId: number, edgeId: number): Way {
  return WAYS[vertexId][VERTICES[vertexId].edges.indexOf(edgeId)];
}

/** Whether settling `site` blocks the last of a way's targets that the `earlier` settlements left free. */
export function strands({ targets }: Way, earlier: readonly Site[], site: Site): boolean {
  const free = targets.filter((target) => !earlier.some(({ vertexId }) => tooClose(vertexId, target)));
  return free.length > 0 && free.every((target) => tooClose(site.vertexId, target));
}
