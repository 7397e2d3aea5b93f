import {
  chosenPlan,
  draftTiles,
  draftTileSchema,
  harborPlanSchema,
  suggestedPlan,
  TILES,
  type DraftTile,
  type HarborPlan,
  type Layout,
  type ScanJob,
} from "@island/shared";
import { z } from "zod";
import { EDIT_STEPS } from "./steps";
import { undoableSchema } from "./undoable";

/** What the editor works on. Tiles and harbors are undone separately, each in its own step. */
export const editsSchema = z.object({
  tiles: undoableSchema(z.array(draftTileSchema).length(TILES.length)),
  harbors: undoableSchema(harborPlanSchema),
});

export type Edits = z.output<typeof editsSchema>;
export type Subject = keyof Edits;

/** Edits that keep their own step. A scan's step is its draft's. */
export const editsAtStepSchema = editsSchema.extend({ step: z.enum(EDIT_STEPS) });

export function atFirstStep(edits: Edits): z.output<typeof editsAtStepSchema> {
  return { ...edits, step: EDIT_STEPS[0] };
}

function startingWith(tiles: DraftTile[], harbors: HarborPlan): Edits {
  return { tiles: { now: tiles, past: [] }, harbors: { now: harbors, past: [] } };
}

/** Without a reading, the board is blank. */
export function editsOfReading(job: ScanJob | null): Edits {
  return startingWith(draftTiles(job?.suggestions ?? []), suggestedPlan(job?.harborSuggestions ?? []));
}

export function editsOfLayout({ tiles, harbors }: Layout): Edits {
  return startingWith(draftTiles(tiles.map((tile) => ({ ...tile, confidence: 1 }))), chosenPlan(harbors));
}

export function isEdited({ tiles, harbors }: Edits): boolean {
  return tiles.past.length + harbors.past.length > 0;
}
