import { EDGES, VERTICES } from "../board/geometry";
import type { Blocked } from "./placements";
import type { Site } from "./spots";

export interface Road {
  edgeId: number;
  /** The free spot that it heads for. */
  toward: Site;
}

function edgeCountsFrom(start: number): Int8Array {
  const counts = new Int8Array(VERTICES.length).fill(-1);
  counts[start] = 0;
  const queue = [start];
  for (const vertexId of queue) {
    for (const neighbour of VERTICES[vertexId].neighbours) {
      if (counts[neighbour] >= 0) continue;
      counts[neighbour] = counts[vertexId] + 1;
      queue.push(neighbour);
    }
  }
  return counts;
}

/** How many edges lie between any two vertices. */
const EDGE_COUNTS = VERTICES.map((_, vertexId) => edgeCountsFrom(vertexId));

/** The vertex that a road from `vertexId` leads to. */
export function farEnd(vertexId: number, edgeId: number): number {
  const [first, second] = EDGES[edgeId].vertices;
  return first === vertexId ? second : first;
}

/** Heads for the best of the nearest spots that are free once setup ends. None is nearer than two edges. */
export function aimRoad(vertexId: number, ranked: readonly Site[], blockedAtEnd: Blocked): Road {
  const away = EDGE_COUNTS[vertexId];
  const toward = ranked
    .filter((site) => !blockedAtEnd[site.vertexId])
    .reduce((best, site) => (away[site.vertexId] < away[best.vertexId] ? site : best));
  const left = (edgeId: number): number => EDGE_COUNTS[toward.vertexId][farEnd(vertexId, edgeId)];
  const edgeId = VERTICES[vertexId].edges.reduce((best, edge) => (left(edge) < left(best) ? edge : best));
  return { edgeId, toward };
}
