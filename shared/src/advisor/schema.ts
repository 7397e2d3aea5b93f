import { z } from "zod";
import { EDGES, VERTICES } from "../board/geometry";
import { HARBOR_TYPES, RESOURCES } from "../board/pieces";
import { boardSchema, indexSchema } from "../board/schema";

const vertexIdSchema = indexSchema(VERTICES);
const edgeIdSchema = indexSchema(EDGES);
const seatSchema = z.int().min(1).max(4);
const resourceSchema = z.enum(RESOURCES);

export const playersSchema = z.literal([3, 4]);

export const placementSchema = z.object({
  order: z.int().min(1).max(8),
  seat: seatSchema,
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
  resources: z.array(resourceSchema),
  harbor: z.enum(HARBOR_TYPES).nullable(),
});

const openingPairSchema = z.object({
  a: vertexIdSchema,
  b: vertexIdSchema,
  score: z.number(),
  note: z.string(),
});

const scorePartsSchema = z
  .tuple([z.number(), z.number(), z.number(), z.number()])
  .describe("The points for pips, resources, a harbor and the desert.");

const roadSchema = z.object({
  edgeId: edgeIdSchema,
  target: vertexIdSchema
    .nullable()
    .describe("The spot that it heads for, or null when none within two more roads is expected to be free."),
  contestedBy: z
    .array(seatSchema)
    .describe("The rivals whose road, built or expected, also reaches the target."),
});

const plannedPickSchema = z.object({ vertexId: vertexIdSchema, ...roadSchema.shape });

const reasonSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.enum(["spread", "roads", "cities", "genericHarbor"]) }),
  z.object({ kind: z.enum(["production", "richTarget"]), pips: z.int() }),
  z.object({ kind: z.enum(["matchingHarbor", "neededTarget"]), resource: resourceSchema, pips: z.int() }),
  z.object({ kind: z.literal("harborTarget"), harbor: z.enum(HARBOR_TYPES) }),
]);

const weaknessSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("shortage"),
    of: z.array(z.object({ resource: resourceSchema, pips: z.int() })),
  }),
  z.object({ kind: z.literal("lowProduction"), pips: z.int() }),
  z.object({ kind: z.literal("boxedIn") }),
]);

const choiceSchema = plannedPickSchema.extend({
  partner: vertexIdSchema.describe("The seat's other settlement, held or expected."),
  pips: z.record(resourceSchema, z.int()).describe("Of both settlements together."),
  startingCards: z.array(resourceSchema),
  reasons: z.array(reasonSchema),
  weakness: weaknessSchema.nullable(),
});

const seatPlanSchema = z.object({
  picks: z.array(plannedPickSchema),
  takenBefore: z.array(vertexIdSchema),
  choices: z.array(choiceSchema),
  roads: z.array(roadSchema).describe("While the seat owes a road: every one that it may build, best first."),
  pairReach: z
    .array(z.array(vertexIdSchema))
    .describe("For each of `pairs`: its spots that the seat can expect to get, in the order to take them."),
  partners: z
    .array(z.object({ vertexId: vertexIdSchema, lasts: z.boolean() }))
    .describe(
      "While the seat holds one settlement: its choices, then better partners that are expected to go first.",
    ),
});

export const analysisResultSchema = z.object({
  spots: z.array(spotSchema),
  recommended: openingPairSchema,
  pairs: z.array(openingPairSchema),
  ranking: z.array(vertexIdSchema).describe("Every free spot, best first."),
  scoreParts: z.array(scorePartsSchema).describe("By vertex id."),
  seatAdvice: z.record(z.string(), z.string()),
  seatPlans: z.record(z.string(), seatPlanSchema),
});

export type Players = z.infer<typeof playersSchema>;
export type Placement = z.infer<typeof placementSchema>;
export type AnalysisRequest = z.infer<typeof analysisRequestSchema>;
export type Spot = z.infer<typeof spotSchema>;
export type OpeningPair = z.infer<typeof openingPairSchema>;
export type ScoreParts = z.infer<typeof scorePartsSchema>;
export type Road = z.infer<typeof roadSchema>;
export type PlannedPick = z.infer<typeof plannedPickSchema>;
export type Reason = z.infer<typeof reasonSchema>;
export type Weakness = z.infer<typeof weaknessSchema>;
export type Choice = z.infer<typeof choiceSchema>;
export type SeatPlan = z.infer<typeof seatPlanSchema>;
export type AnalysisResult = z.infer<typeof analysisResultSchema>;
