import { SNAKE_ORDER, type Choice, type SeatPlan } from "@island/shared";
import type { Advice } from "./advice";
import { heldBy, type Seating } from "./seats";
import type { Setup, Turn } from "./setup";

export const ADVISOR_TABS = [
  { value: "spots", label: "Spots" },
  { value: "pairs", label: "Explore pairs" },
  { value: "seat", label: "Your seat" },
  { value: "setup", label: "Setup" },
] as const;

export type AdvisorTab = (typeof ADVISOR_TABS)[number]["value"];

/** What the board and the lists are both drawn from, so that they agree. */
export interface Situation extends Setup {
  turn: Turn;
  seating: Seating;
  advice: Advice;
}

/** What the player has picked to look at, if anything: a corner, or a pair by its place in the list. */
export interface Focus {
  spot?: number;
  pair?: number;
  /** The spot stays chosen, with its details put away. */
  folded?: boolean;
}

/** The one plan that every tab shows. */
export function ownPlan({ advice, seating: { seat } }: Situation): SeatPlan | undefined {
  return seat === null ? undefined : advice.seatPlans[seat];
}

/** The player's first settlement, while it waits for its partner. */
export function loneSettlement({ placements, seating: { seat } }: Situation): number | null {
  const held = seat === null ? [] : heldBy(seat, placements);
  return held.length === 1 ? held[0] : null;
}

export function ownChoices(situation: Situation): Choice[] {
  return ownPlan(situation)?.choices ?? [];
}

/** The spots expected to go before the player's next turn, each with the seat that takes it. */
export function expectedToGo(situation: Situation): { vertexId: number; seat: number }[] {
  const coming = SNAKE_ORDER[situation.players].slice(situation.placements.length);
  return ownPlan(situation)?.takenBefore.map((vertexId, wait) => ({ vertexId, seat: coming[wait] })) ?? [];
}

/** The best choice, unless the player looks at another. */
export function choiceInFocus(situation: Situation, { spot }: Focus): Choice | undefined {
  const choices = ownChoices(situation);
  return choices.find(({ vertexId }) => vertexId === spot) ?? choices.at(0);
}

/** Null while the partners of the player's settlement lead the pairs. */
export function pairInFocus(situation: Situation, focus: Focus): number | null {
  const partnersLead = loneSettlement(situation) !== null && choiceInFocus(situation, focus);
  return focus.pair ?? (partnersLead ? null : 0);
}

/** A tapped corner opens where it is if this tab lists it as a choice, and otherwise among the spots. */
export function tabForCorner(tab: AdvisorTab, situation: Situation, corner: number): AdvisorTab {
  const listsChoices = tab === "seat" || (tab === "pairs" && loneSettlement(situation) !== null);
  return listsChoices && ownChoices(situation).some(({ vertexId }) => vertexId === corner) ? tab : "spots";
}
