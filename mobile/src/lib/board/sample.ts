import { DEFAULT_OPTIONS, generateLayout, seededRandom, type Board } from "@island/shared";

/** The island of the guide's pictures and of the stand-in's scans. The seed puts a red 8 at its centre. */
export const SAMPLE_BOARD: Board = {
  ...generateLayout(DEFAULT_OPTIONS, seededRandom(229)),
  id: "sample",
  source: "generated",
  options: DEFAULT_OPTIONS,
  createdAt: new Date(0).toISOString(),
};
