import { z } from "zod";
import { COAST } from "../board/geometry";
import { coastsTouch, SLOT_COASTS } from "../board/harbors";
import { BOX_HARBORS, HARBOR_TYPES, type HarborType } from "../board/pieces";
import { indexSchema } from "../board/schema";
import { FRAME_PIECES, SIDE_LENGTH } from "./frame";
import { SURE_CONFIDENCE, type HarborSuggestion } from "./schema";

const harborPlaceSchema = z.object({
  coast: indexSchema(COAST),
  type: z.enum(HARBOR_TYPES).nullable(),
  /** False for a type that was read from the photo or filled in. */
  chosen: z.boolean(),
});

/** What is known of the harbors. `fillHarbors` works out what follows from it. */
export const harborPlanSchema = z.object({
  places: z.array(harborPlaceSchema),
  /** Where the player took a harbor away, so that it is not filled in again. */
  cleared: z.array(indexSchema(COAST)),
  /** By how many sides the classic frame is turned clockwise, when the plan started from it. */
  classicTurn: z.int().nullable(),
});

export type HarborPlace = z.infer<typeof harborPlaceSchema>;
export type HarborPlan = z.infer<typeof harborPlanSchema>;

/** A 3:1 at the start of a side is left for the frame to give, so that it goes if the tokens prove loose. */
export function suggestedPlan(suggestions: readonly HarborSuggestion[]): HarborPlan {
  const places = suggestions.map(({ coast, type, confidence }) => ({
    coast,
    type: confidence < SURE_CONFIDENCE || (type === "generic3" && coast % SIDE_LENGTH === 0) ? null : type,
    chosen: false,
  }));
  return { places, cleared: [], classicTurn: null };
}

export function classicPlan(turn: number): HarborPlan {
  const places = SLOT_COASTS.map((coast, slot) => ({
    coast: (coast + turn * SIDE_LENGTH) % COAST.length,
    type: BOX_HARBORS[slot],
    chosen: false,
  }));
  return { places, cleared: [], classicTurn: turn % FRAME_PIECES.length };
}

/** The classic frame, at the turn that agrees best with the types and then the places known so far. */
export function closestClassicPlan(known: readonly HarborPlace[]): HarborPlan {
  const agreement = ({ places }: HarborPlan): number =>
    known.reduce((sum, { coast, type, chosen }) => {
      const classic = places.find((place) => place.coast === coast);
      if (!classic) return sum;
      return sum + (chosen && classic.type === type ? BOX_HARBORS.length : 1);
    }, 0);
  const turns = FRAME_PIECES.map((_, turn) => classicPlan(turn));
  return turns.reduce((best, plan) => (agreement(plan) > agreement(best) ? plan : best));
}

/** Harbors never share a corner, so this one replaces any that it would touch. */
export function placeHarbor(plan: HarborPlan, place: HarborPlace): HarborPlan {
  return {
    ...plan,
    places: [...plan.places.filter(({ coast }) => !coastsTouch(coast, place.coast)), place],
    cleared: plan.cleared.filter((coast) => coast !== place.coast),
  };
}

export function chooseHarbor(plan: HarborPlan, coast: number, type: HarborType): HarborPlan {
  return placeHarbor(plan, { coast, type, chosen: true });
}
