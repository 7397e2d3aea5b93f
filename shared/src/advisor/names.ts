import { VERTICES, type Point } from "../board/geometry";
import { harborName } from "../board/harbors";
import type { HarborType } from "../board/pieces";
import type { Yield } from "../board/production";
import type { Site } from "./spots";
import { farEnd } from "./ways";

const WINDS = ["north", "north-east", "east", "south-east", "south", "south-west", "west", "north-west"];
const NO_NUMBERS = "desert coast";

export interface SpotName {
  /** The likeliest number first. */
  parts: Yield[];
  harbor: HarborType | null;
  /** Where on the island it lies, when another spot has the same parts and harbor. */
  where: string | null;
}

/** North is the top of the board. */
function windOf({ x, y }: Point): string {
  const eighths = Math.round((4 * Math.atan2(x, -y)) / Math.PI);
  return WINDS[(eighths + WINDS.length) % WINDS.length];
}

/** The direction in which a road leaves its settlement. */
export function roadHeading(vertexId: number, edgeId: number): string {
  const from = VERTICES[vertexId];
  const to = VERTICES[farEnd(vertexId, edgeId)];
  return windOf({ x: to.x - from.x, y: to.y - from.y });
}

const WIND_OF_VERTEX = VERTICES.map(windOf);

function partText({ number, resource }: Yield): string {
  return `${number} ${resource}`;
}

function readAlike(a: Site, b: Site): boolean {
  if (a.pips !== b.pips || a.resourceBits !== b.resourceBits || a.harbor !== b.harbor) return false;
  return a.yields.map(partText).sort().join() === b.yields.map(partText).sort().join();
}

/** Tells a spot from the others that read alike. Null when there are none. */
function whereAmongAlike(sites: readonly Site[], vertexId: number): string | null {
  const alike = sites.filter((site) => site.vertexId !== vertexId && readAlike(site, sites[vertexId]));
  if (alike.length === 0) return null;
  const wind = WIND_OF_VERTEX[vertexId];
  const near = alike
    .filter((site) => WIND_OF_VERTEX[site.vertexId] === wind)
    .map((site) => VERTICES[site.vertexId]);
  if (near.length === 0) return wind;
  const { x, y } = VERTICES[vertexId];
  if (near.every((other) => other.y > y + 0.1)) return `upper ${wind}`;
  if (near.every((other) => other.y < y - 0.1)) return `lower ${wind}`;
  const level = near.find((other) => Math.abs(other.y - y) < 0.1);
  if (!level) return `middle ${wind}`;
  return `${wind}, on the ${x < level.x ? "left" : "right"}`;
}

/** A name for a screen that draws each number with its resource. */
export function spotName(sites: readonly Site[], vertexId: number): SpotName {
  const { yields, harbor } = sites[vertexId];
  return { parts: yields, harbor, where: whereAmongAlike(sites, vertexId) };
}

/** `spotName` in words: "8 ore, 9 wheat, 10 wood, north". */
export function spotLabel(sites: readonly Site[], vertexId: number): string {
  const { parts, harbor, where } = spotName(sites, vertexId);
  const words = [
    parts.map(partText).join(", ") || NO_NUMBERS,
    harbor && `${harborName(harbor)} harbor`,
    where,
  ];
  return words.filter(Boolean).join(", ");
}

/** `spotName` for a sentence: "the 8-9 (ore, wheat) at the 3:1 harbor in the north". */
export function spotText(sites: readonly Site[], vertexId: number): string {
  const { parts, harbor, where } = spotName(sites, vertexId);
  const numbers = parts.map(({ number }) => number).join("-");
  const tiles = numbers ? `${numbers} (${parts.map(({ resource }) => resource).join(", ")})` : NO_NUMBERS;
  return `the ${tiles}${harbor ? ` at the ${harborName(harbor)} harbor` : ""}${where ? ` in the ${where}` : ""}`;
}
