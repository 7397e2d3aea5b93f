import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { makeTile, rankedHarbors, SNAKE_ORDER, startDraft, surveySites, type Draft } from "@island/shared";
import { parseTruth } from "@island/shared/testing";

/** The open-source engines whose bots played the games. docs/opening-model.md credits them and gives the format. */
export const ENGINES = ["catanatron", "jsettlers"] as const;

export interface RecordedGame {
  engine: (typeof ENGINES)[number];
  /** The finished setup. */
  draft: Draft;
  /** By seat, from 0 as `winner` is. */
  points: number[];
  winner: number;
}

interface Line {
  tiles: string;
  harbors: string;
  vertices: number[];
  edges: number[];
  points: number[];
  winner: number;
}

function draftOf(line: Line): Draft {
  const { tiles, harbors } = parseTruth(line);
  const sites = surveySites({
    tiles: tiles.map(({ terrain, number }, index) => makeTile(index, terrain, number ?? null)),
    harbors: rankedHarbors(harbors.flatMap(({ coast, type }) => (type ? [{ coast, type }] : []))),
  });
  const placements = SNAKE_ORDER[4].map((seat, turn) => ({
    order: turn + 1,
    seat,
    vertexId: line.vertices[turn],
    edgeId: line.edges[turn],
  }));
  return startDraft(sites, placements, 4);
}

export function recordedGames(): RecordedGame[] {
  return ENGINES.flatMap((engine) => {
    const text = gunzipSync(readFileSync(new URL(`${engine}.jsonl.gz`, import.meta.url))).toString();
    const lines = text
      .trim()
      .split("\n")
      .map((line): Line => JSON.parse(line));
    return lines.map((line) => ({
      engine,
      draft: draftOf(line),
      points: line.points,
      winner: line.winner - 1,
    }));
  });
}
