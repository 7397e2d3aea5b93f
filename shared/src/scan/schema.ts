import { z } from "zod";
import { COAST } from "../board/geometry";
import { HARBOR_TYPES } from "../board/pieces";
import { indexSchema, tileFaceSchema } from "../board/schema";

/** The app asks about a tile or a harbor whose confidence is lower. */
export const SURE_CONFIDENCE = 0.8;

const confidenceSchema = z.number().min(0).max(1);

/** Checks the shape alone. `handleFault` checks the rules. */
export const cornersSchema = z.array(z.object({ x: z.number(), y: z.number() })).length(6);

const tileSuggestionSchema = tileFaceSchema.extend({ confidence: confidenceSchema });

const harborSuggestionSchema = z.object({
  coast: indexSchema(COAST),
  type: z.enum(HARBOR_TYPES).nullable(),
  confidence: confidenceSchema,
});

export const scanJobSchema = z.object({
  id: z.string(),
  /** Null once no photo is stored. */
  imageUrl: z.string().nullable(),
  corners: cornersSchema,
  /** The handles as the recogniser corrected them. A failed scan has none. */
  fittedCorners: cornersSchema.optional(),
  status: z.enum(["review", "confirmed", "failed"]),
  suggestions: z.array(tileSuggestionSchema),
  harborSuggestions: z.array(harborSuggestionSchema),
  reason: z.string().optional(),
});

export type TileSuggestion = z.infer<typeof tileSuggestionSchema>;
export type HarborSuggestion = z.infer<typeof harborSuggestionSchema>;
export type ScanJob = z.infer<typeof scanJobSchema>;
