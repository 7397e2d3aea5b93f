import { readFileSync } from "node:fs";
import {
  DEFAULT_OPTIONS,
  generateLayout,
  HANDLE_POINTS,
  seededRandom,
  type Board,
  type Point,
  type TileFace,
} from "@island/shared";

const DOCS = new URL("../../../docs/", import.meta.url);

export const CENTRED_CORNERS = HANDLE_POINTS.map(({ x, y }) => ({ x: 0.5 + x / 10, y: 0.5 + y / 10 }));
export const PASSWORD = "correct horse";

export function sampleBoard(seed = 1): Board {
  return {
    id: `board-${seed}`,
    ...generateLayout(DEFAULT_OPTIONS, seededRandom(seed)),
    source: "generated",
    options: DEFAULT_OPTIONS,
    createdAt: "2025-03-01T18:00:00.000Z",
  };
}

/** The drawn board that the README offers for trying the scan. */
export function sampleScan(): { image: Buffer; corners: Point[]; tiles: TileFace[] } {
  return {
    ...JSON.parse(readFileSync(new URL("sample-board.json", DOCS), "utf8")),
    image: readFileSync(new URL("sample-board.jpg", DOCS)),
  };
}
