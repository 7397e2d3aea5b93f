import { z } from "zod";
import { COAST } from "../board/geometry";
import { coastOf, rankedHarbors } from "../board/harbors";
import { harborMismatches, spelledOut } from "../board/mismatches";
import { BOX_HARBORS, countOf, HARBOR_TYPES, type HarborType } from "../board/pieces";
import { indexSchema, type Harbor } from "../board/schema";
import { SURE_CONFIDENCE, type HarborSuggestion } from "./schema";

const harborPlaceSchema = z.object({
  coast: indexSchema(COAST),
  type: z.enum(HARBOR_TYPES).nullable(),
  /** Read from the photo, implied by the other harbors, or chosen by the player. */
  origin: z.enum(["read", "implied", "chosen"]),
  /** Its place or its type is a guess, which the player has yet to check. */
  doubtful: z.boolean(),
});

/** What was read and chosen. `fillHarbors` works out what follows from it. */
export const harborPlanSchema = z.object({
  places: z.array(harborPlaceSchema),
  /** Where the player took a harbor away, so that it is not guessed again. */
  cleared: z.array(indexSchema(COAST)),
});

export type HarborPlace = z.infer<typeof harborPlaceSchema>;
export type HarborPlan = z.infer<typeof harborPlanSchema>;
export type KnownHarbor = HarborPlace & { type: HarborType; doubtful: false };

export function suggestedPlan(suggestions: readonly HarborSuggestion[]): HarborPlan {
  const places = suggestions.map(({ coast, type, confidence }): HarborPlace => {
    return { coast, type, origin: "read", doubtful: confidence < SURE_CONFIDENCE };
  });
  return { places, cleared: [] };
}

export function chosenHarbor(coast: number, type: HarborType): KnownHarbor {
  return { coast, type, origin: "chosen", doubtful: false };
}

/** A finished board's harbors, to be corrected. */
export function chosenPlan(harbors: readonly Harbor[]): HarborPlan {
  return { places: harbors.map((harbor) => chosenHarbor(coastOf(harbor), harbor.type)), cleared: [] };
}

export function isKnown(harbor: HarborPlace): harbor is KnownHarbor {
  return harbor.type !== null && !harbor.doubtful;
}

/** How many harbors of this type the box still holds; negative when the board has too many. Guesses take none. */
export function harborsLeft(harbors: readonly HarborPlace[], type: HarborType): number {
  return (
    countOf(BOX_HARBORS, type) - harbors.filter((harbor) => isKnown(harbor) && harbor.type === type).length
  );
}

export function isSurplusHarbor(harbors: readonly HarborPlace[], harbor: HarborPlace): boolean {
  return isKnown(harbor) && harborsLeft(harbors, harbor.type) < 0;
}

/** The known harbors, as a Board holds them. */
export function knownHarbors(harbors: readonly HarborPlace[]): Harbor[] {
  return rankedHarbors(harbors.filter(isKnown));
}

function stillNeed(count: number, what: string): string[] {
  return count > 0 ? [`${spelledOut(count, "harbor")} still ${count > 1 ? "need" : "needs"} ${what}`] : [];
}

/** What the player has yet to give. */
export function harborsOwed(harbors: readonly HarborPlace[]): string[] {
  return [
    ...stillNeed(BOX_HARBORS.length - harbors.length, "a place"),
    ...stillNeed(harbors.filter(({ type }) => !type).length, "a type"),
    ...stillNeed(harbors.filter(({ type, doubtful }) => type && doubtful).length, "checking"),
  ];
}

/** While harbors are unset their types are missing, which says nothing, so only the unset ones are counted then. */
export function draftHarborMismatches(harbors: readonly HarborPlace[]): string[] {
  const owed = harborsOwed(harbors);
  return owed.length > 0 ? owed : harborMismatches(knownHarbors(harbors));
}
