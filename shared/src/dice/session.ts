import { z } from "zod";
import { countOf, pipsOf } from "../board/pieces";
import { DIE_FACES, type DicePair } from "./roll";

export const DICE_TOTALS: readonly number[] = [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

const faceSchema = z.int().min(1).max(DIE_FACES);

const rollSchema = z.object({
  total: z.int().min(2).max(12),
  at: z.iso.datetime(),
  /** The faces of an app roll. A total entered by hand has none. */
  dice: z.tuple([faceSchema, faceSchema]).optional(),
});

/** Counts are derived by `tallyRolls`, so they cannot disagree with the rolls. */
export const diceSessionSchema = z.object({
  mode: z.enum(["app", "manual"]),
  rolls: z.array(rollSchema),
  startedAt: z.iso.datetime(),
});

export type Roll = z.infer<typeof rollSchema>;
export type DiceSession = z.infer<typeof diceSessionSchema>;
export type DiceMode = DiceSession["mode"];

export interface Tally {
  total: number;
  count: number;
  /** How often fair dice give this total in as many rolls, on average. */
  expected: number;
}

export function startDiceSession(mode: DiceMode, now: Date): DiceSession {
  return { mode, rolls: [], startedAt: now.toISOString() };
}

/** Adds the faces of an app roll or a total entered by hand. Throws on one that two dice cannot give. */
export function withRoll(session: DiceSession, result: DicePair | number, now: Date): DiceSession {
  const roll =
    typeof result === "number" ? { total: result } : { total: result[0] + result[1], dice: result };
  return { ...session, rolls: [...session.rolls, rollSchema.parse({ ...roll, at: now.toISOString() })] };
}

export function withoutLastRoll(session: DiceSession): DiceSession {
  return { ...session, rolls: session.rolls.slice(0, -1) };
}

export function tallyRolls(rolls: readonly Roll[]): Tally[] {
  const totals = rolls.map((roll) => roll.total);
  return DICE_TOTALS.map((total) => ({
    total,
    count: countOf(totals, total),
    expected: (rolls.length * pipsOf(total)) / DIE_FACES ** 2,
  }));
}
