import { z } from "zod";
import { EDGES, VERTICES } from "../board/geometry";
import { HARBOR_TYPES, RESOURCES } from "../board/pieces";
import { boardSchema, indexSchema } from "../board/schema";

const vertexIdSchema = indexSchema(VERTICES);
const edgeIdSchema = indexSchema(EDGES);

export const playersSchema = z.literal([3, 4]);

export const placementSchema = z.object({
  order: z.int().min(1).max(8),
  seat: z.int().min(1).max(4),
  vertexId: vertexIdSchema,
  edgeId: edgeIdSchema.nullable(),
});

export const analysisRequestSchema = z.object({
  board: boardSchema,
  placements: z.array(placementSchema).max(16),
  players: playersSchema.default(4),
});

const spotSchema = z.object({
  vertexId: vertexIdSchema,
  score: z.number(),
  pips: z.int(),
  resources: z.array(z.enum(RESOURCES)),
  harbor: z.enum(HARBOR_TYPES).nullable(),
});

const openingPairSchema = z.object({
  a: vertexIdSchema,
  b: vertexIdSchema,
  score: z.number(),
  note: z.string(),
});

const seatPlanSchema = z.object({
  picks: z.array(z.object({ vertexId: vertexIdSchema, edgeId: edgeIdSchema })),
  takenBefore: z.array(vertexIdSchema),
});

export const analysisResultSchema = z.object({
  spots: z.array(spotSchema),
  recommended: openingPairSchema,
  pairs: z.array(openingPairSchema),
  seatAdvice: z.record(z.string(), z.string()),
  seatPlans: z.record(z.string(), seatPlanSchema),
});

export type Players = z.infer<typeof playersSchema>;
export type Placement = z.infer<typeof placementSchema>;
export type AnalysisRequest = z.infer<typeof analysisRequestSchema>;
export type Spot = z.infer<typeof spotSchema>;
export type OpeningPair = z.infer<typeof openingPairSchema>;
export type SeatPlan = z.infer<typeof seatPlanSchema>;
export type AnalysisResult = z.infer<typeof analysisResultSchema>;
