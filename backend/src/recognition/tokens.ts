import { distance, nearestIndex, TILES, TOKEN_NUMBERS, type Point } from "@island/shared";
import type { Mark } from "./marks";
import type { Net } from "./nets";
import { tokenPatch, type View } from "./patches";
import { readPieces, type Reading } from "./reading";
import { sum } from "./statistics";

/** The token net's last class, after the ten numbers. */
export const NO_TOKEN = TOKEN_NUMBERS.length;

const FURTHEST_TOKEN = 0.95;
const CLEAR_AT_A_GLANCE = 0.98;

/** Each tile's places that may hold its token, likeliest first. A tile without any offers its centre. */
export function tokenPlaces(marks: readonly Mark[]): Point[][] {
  return TILES.map((tile, index) => {
    const appeal = (mark: Mark): number => mark.strength * (1 - distance(mark, tile) ** 2 / 2);
    const own = marks
      .filter((mark) => nearestIndex(TILES, mark) === index && distance(mark, tile) < FURTHEST_TOKEN)
      .sort((a, b) => appeal(b) - appeal(a));
    return own.length > 0 ? own : [tile];
  });
}

export function readPlaces(net: Net, view: View, places: readonly Point[]): Promise<Reading[]> {
  return readPieces(net, places, CLEAR_AT_A_GLANCE, (at, turn) => tokenPatch(view, at, turn));
}

/** Reads every tile's token. Where the likeliest place holds none, as under a pale robber, the next is tried. */
export async function readTokens(net: Net, view: View, marks: readonly Mark[]): Promise<Reading[]> {
  const places = tokenPlaces(marks);
  const readings = await readPlaces(
    net,
    view,
    places.map(([first]) => first),
  );
  for (const [tile, { chances }] of readings.entries()) {
    if (chances[NO_TOKEN] < 0.5) continue;
    const [second] = await readPlaces(net, view, places[tile].slice(1, 2));
    if (second && second.chances[NO_TOKEN] < 0.1) readings[tile] = second;
  }
  return readings;
}

export function countSeen(readings: readonly Reading[]): number {
  return sum(readings.map(({ chances }) => 1 - chances[NO_TOKEN]));
}

export function countLegible(readings: readonly Reading[]): number {
  return readings.filter(({ chances }) => Math.max(...chances.slice(0, NO_TOKEN)) > 0.6).length;
}
