import { DEFAULT_OPTIONS, generateLayout, seededRandom, type Board } from "@island/shared";

const options = { ...DEFAULT_OPTIONS, balanced: true };

/** The island of the guide's pictures and of the stand-in's scans. The seed puts a red 8 at its centre. */
export const SAMPLE_BOARD: Board = {
  ...generateLayout(options, seededRandom(271)),
  id: "sample",
  source: "generated",
  options,
  createdAt: new Date(0).toISOString(),
};
