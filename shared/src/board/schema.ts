import { z } from "zod";
import { COAST, TILES } from "./geometry";
import { BOX_HARBORS, HARBOR_TYPES, pipsOf, TERRAINS, type Terrain } from "./pieces";

export const DESERT_RULES = ["any", "center", "notCenter", "edge"] as const;

/** An index into one of the geometry's tables. */
export function indexSchema(table: readonly unknown[]): z.ZodNumber {
  return z
    .int()
    .min(0)
    .max(table.length - 1);
}

export function makeTile(index: number, terrain: Terrain, number: number | null): Tile {
  return { index, terrain, number, pips: pipsOf(number) };
}

export interface Tile {
  index: number;
  terrain: Terrain;
  number: number | null;
  pips: number;
}

export const tileFaceSchema = z.object({
  index: indexSchema(TILES),
  terrain: z.enum(TERRAINS),
  number: z.int().min(2).max(12).nullable(),
});

const tileSchema = tileFaceSchema
  .extend({ pips: z.number().optional() })
  .transform(({ index, terrain, number }) => makeTile(index, terrain, number));

const harborSchema = z.object({
  slot: indexSchema(BOX_HARBORS),
  type: z.enum(HARBOR_TYPES),
  coast: indexSchema(COAST).optional(),
});

export const boardOptionsSchema = z.object({
  desert: z.enum(DESERT_RULES),
  shuffleHarbors: z.boolean(),
  allowAdjacent68: z.boolean(),
  /** Off when absent. */
  balanced: z.boolean().optional(),
});

/** Checks the shape alone, and orders the tiles by index. `boardMismatches` checks the rules. */
export const boardSchema = z.object({
  id: z.string().regex(/^[\x20-\x7e]{1,100}$/, "Expected 1 to 100 printable ASCII characters"),
  tiles: z
    .array(tileSchema)
    .max(64)
    .overwrite((tiles) => [...tiles].sort((a, b) => a.index - b.index)),
  harbors: z.array(harborSchema).max(COAST.length),
  source: z.enum(["generated", "code", "scan"]),
  options: boardOptionsSchema,
  createdAt: z.iso.datetime({ offset: true }).max(40),
});

export type TileFace = z.infer<typeof tileFaceSchema>;
export type Harbor = z.infer<typeof harborSchema>;
export type BoardOptions = z.infer<typeof boardOptionsSchema>;
export type DesertRule = BoardOptions["desert"];
export type Board = z.infer<typeof boardSchema>;
export type Layout = Pick<Board, "tiles" | "harbors">;

export const DEFAULT_OPTIONS: BoardOptions = { desert: "any", shuffleHarbors: false, allowAdjacent68: false };
