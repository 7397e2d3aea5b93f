import { harborName } from "../board/harbors";
import { countOf, RESOURCES, type Resource } from "../board/pieces";
import { productionOf } from "../board/production";
import type { Placement, Reason, Road, SeatPlan, Weakness } from "./schema";
import { totalPips, type Site } from "./spots";
import { wayAlong } from "./ways";

export const NO_TARGET_TEXT = "No free spot that way";

/** "a", "a and b", "a, b and c". */
export function listed(words: readonly string[], last = "and"): string {
  return words.length < 2 ? words.join("") : `${words.slice(0, -1).join(", ")} ${last} ${words.at(-1)}`;
}

export function pipCount(pips: number): string {
  return `${pips} ${pips === 1 ? "pip" : "pips"}`;
}

function capitalised(text: string): string {
  return text[0].toUpperCase() + text.slice(1);
}

/** "Gives wood, wheat and ore, but no sheep or brick. 22 pips, strongest in ore." */
export function openingNote(sites: readonly Site[]): string {
  const production = productionOf(sites);
  const given = RESOURCES.filter((resource) => production[resource] > 0);
  const lacking = RESOURCES.filter((resource) => production[resource] === 0);
  if (given.length === 0) return "Gives no resources.";
  const most = Math.max(...Object.values(production));
  const strongest = given.filter((resource) => production[resource] === most);
  const lead = strongest.length > 2 ? "evenly spread" : `strongest in ${listed(strongest)}`;
  const range =
    lacking.length === 0
      ? "Gives all five resources."
      : `Gives ${listed(given)}, but no ${listed(lacking, "or")}.`;
  const harbors = sites.flatMap(({ harbor }) => (harbor === null ? [] : [`a ${harborName(harbor)} harbor`]));
  return `${range} ${pipCount(totalPips(sites))}, ${lead}${harbors.length > 0 ? `, with ${listed(harbors)}` : ""}.`;
}

export function reasonText(reason: Reason): string {
  switch (reason.kind) {
    case "production":
      return `${pipCount(reason.pips)} of production`;
    case "spread":
      return "All five resources";
    case "roads":
      return "Wood and brick for early roads";
    case "cities":
      return "Ore and wheat for cities";
    case "genericHarbor":
      return "Trades 3:1 from the start";
    case "matchingHarbor":
      return `A 2:1 harbor for ${pipCount(reason.pips)} of ${reason.resource}`;
    case "neededTarget":
      return `Its road leads to ${pipCount(reason.pips)} of ${reason.resource}`;
    case "harborTarget":
      return `Its road leads to a ${harborName(reason.harbor)} harbor`;
    case "richTarget":
      return `Its road leads to another ${pipCount(reason.pips)}`;
  }
}

/** "No brick or ore, only 1 pip of wheat". The scarcest comes first. */
function shortageText(scarce: readonly { resource: Resource; pips: number }[]): string {
  const none = scarce.filter(({ pips }) => pips === 0).map(({ resource }) => resource);
  const few = [...new Set(scarce.map(({ pips }) => pips))]
    .filter((pips) => pips > 0)
    .map((count) => {
      const resources = scarce.filter(({ pips }) => pips === count).map(({ resource }) => resource);
      return `${pipCount(count)}${resources.length > 1 ? " each" : ""} of ${listed(resources)}`;
    });
  const parts = [none.length > 0 && `no ${listed(none, "or")}`, few.length > 0 && `only ${listed(few)}`];
  return capitalised(parts.filter(Boolean).join(", "));
}

export function weaknessText(weakness: Weakness): string {
  switch (weakness.kind) {
    case "shortage":
      return shortageText(weakness.of);
    case "lowProduction":
      return `Only ${pipCount(weakness.pips)} in all`;
    case "boxedIn":
      return "Little room to expand";
  }
}

/** "Starts with 2 ore and 1 wheat". */
export function startingCardsText(cards: readonly Resource[]): string {
  const counted = [...new Set(cards)].map((resource) => `${countOf(cards, resource)} ${resource}`);
  return `Starts with ${listed(counted) || "no cards"}`;
}

/** Says whose road also reaches a road's target, and whether that is on the table or only expected. */
export function contestText(
  { target, contestedBy }: Road,
  placements: readonly Placement[],
  nameSeat = (seat: number): string => `seat ${seat}`,
): string | null {
  if (target === null || contestedBy.length === 0) return null;
  const built = contestedBy.filter((rival) =>
    placements.some(
      ({ seat, vertexId, edgeId }) =>
        seat === rival && edgeId !== null && wayAlong(vertexId, edgeId).targets.includes(target),
    ),
  );
  if (built.length === 0)
    return capitalised(`${listed(contestedBy.map((seat) => nameSeat(seat)))} may head there too`);
  const owners = listed(built.map((seat) => `${nameSeat(seat)}’s`));
  return capitalised(`${owners} ${built.length === 1 ? "road also reaches" : "roads also reach"} it`);
}

/** Whether a seat can expect the pair at `index` of the result's pairs. Null once it has both settlements. */
export function pairReachText({ picks, pairReach }: SeatPlan, index: number): string | null {
  if (picks.length === 0) return null;
  const one = picks.length === 1 ? "You can take only one of them" : "Expect to get only one of them";
  return ["Expect both to go before your turn", one, "You can expect to get both"][pairReach[index].length];
}
