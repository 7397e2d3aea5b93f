import { EDGES, harborName, listed, POINTS, TILES, VERTICES, type Site, type Tile } from "@island/shared";

export interface ScoreLine {
  label: string;
  points: string;
}

export function pipCount(pips: number): string {
  return `${pips} ${pips === 1 ? "pip" : "pips"}`;
}

/** "9 pips · ore · 2:1 ore harbor". */
export function siteCaption({ pips, resources, harbor }: Site): string {
  const parts = [pipCount(pips), resources.join(", "), harbor && `${harborName(harbor)} harbor`];
  return parts.filter(Boolean).join(" · ");
}

/** How a spot's score adds up. */
export function scoreLines({ yields, resources, harbor, harborPoints, besideDesert }: Site): ScoreLine[] {
  const parts = yields.map(({ number, resource, pips }) => ({
    label: `Pips of the ${number} on ${resource}`,
    points: pips,
  }));
  parts.push({
    label: `${resources.length} ${resources.length === 1 ? "resource" : "different resources"} × ${POINTS.resource}`,
    points: resources.length * POINTS.resource,
  });
  if (harbor) {
    const unused = harborPoints === 0 ? `, with no ${harbor} here` : "";
    parts.push({ label: `${harborName(harbor)} harbor${unused}`, points: harborPoints });
  }
  if (besideDesert) parts.push({ label: "Beside the desert", points: POINTS.desert });
  return parts.map(({ label, points }) => ({ label, points: points < 0 ? `−${-points}` : `+${points}` }));
}

const CORNER_NAMES = ["North", "North-east", "South-east", "South", "South-west", "North-west"];

function tileName({ number, terrain }: Tile): string {
  return number === null ? "the desert" : `the ${number} ${terrain}`;
}

/** Tells apart corners that have the same numbers: "North corner of the 6 forest". */
export function cornerCaption(tiles: readonly Tile[], vertexId: number): string {
  const [tile] = VERTICES[vertexId].tiles;
  return `${CORNER_NAMES[TILES[tile].vertices.indexOf(vertexId)]} corner of ${tileName(tiles[tile])}`;
}

/** "Between the 6 forest and the sea". */
export function edgeCaption(tiles: readonly Tile[], edgeId: number): string {
  const sides = [...EDGES[edgeId].tiles.map((tile) => tileName(tiles[tile])), "the sea"];
  return `Between ${listed(sides.slice(0, 2))}`;
}
