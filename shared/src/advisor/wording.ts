import { VERTICES } from "../board/geometry";
import { harborName } from "../board/harbors";
import { RESOURCES } from "../board/pieces";
import type { Outlook } from "./draft";
import { farEnd, type Road } from "./roads";
import { productionOf, type Site } from "./spots";

/** "a", "a and b", "a, b and c". */
export function listed(words: readonly string[], last = "and"): string {
  return words.length < 2 ? words.join("") : `${words.slice(0, -1).join(", ")} ${last} ${words.at(-1)}`;
}

/** "6-9-3", the likeliest number first. */
export function siteNumbers(site: Site): string {
  return site.yields.length === 0 ? "desert coast" : site.yields.map(({ number }) => number).join("-");
}

/** "the 6-9-3 on ore, wheat and wood". */
function siteName(site: Site): string {
  const resources = site.yields.length === 0 ? "" : ` on ${listed(site.resources)}`;
  const harbor = site.harbor === null ? "" : ` at the ${harborName(site.harbor)} harbor`;
  return `the ${siteNumbers(site)}${resources}${harbor}`;
}

/** Where a road leaves its settlement, with north at the top of the board. */
export function roadHeading(vertexId: number, edgeId: number): string {
  const from = VERTICES[vertexId];
  const to = VERTICES[farEnd(vertexId, edgeId)];
  const upOrDown = to.y < from.y ? "north" : "south";
  return Math.abs(to.x - from.x) < 0.5 ? upOrDown : `${upOrDown}-${to.x < from.x ? "west" : "east"}`;
}

/** "Gives wood, wheat and ore, but no sheep or brick. 22 pips, strongest in ore." */
export function openingNote(sites: readonly Site[]): string {
  const production = productionOf(sites);
  const given = RESOURCES.filter((resource) => production[resource] > 0);
  const lacking = RESOURCES.filter((resource) => production[resource] === 0);
  if (given.length === 0) return "Gives no resources.";
  const most = Math.max(...Object.values(production));
  const strongest = given.filter((resource) => production[resource] === most);
  const pips = sites.reduce((sum, site) => sum + site.pips, 0);
  const lead = strongest.length > 2 ? "evenly spread" : `strongest in ${listed(strongest)}`;
  const range =
    lacking.length === 0
      ? "Gives all five resources."
      : `Gives ${listed(given)}, but no ${listed(lacking, "or")}.`;
  const harbors = sites.flatMap(({ harbor }) => (harbor === null ? [] : [`a ${harborName(harbor)} harbor`]));
  return `${range} ${pips} ${pips === 1 ? "pip" : "pips"}, ${lead}${harbors.length > 0 ? `, with ${listed(harbors)}` : ""}.`;
}

function roadAdvice(site: Site, { edgeId, toward }: Road): string {
  return `${roadHeading(site.vertexId, edgeId)}, toward ${siteName(toward)}`;
}

function additions(first: Site, second: Site): string {
  const added = second.resources.filter((resource) => !first.resources.includes(resource));
  return added.length === 0 ? "adds no new resource but scores best" : `adds ${listed(added)}`;
}

export function seatAdviceText({ held, takenBefore, moves, owedRoad }: Outlook): string {
  const sentences: string[] = [];
  const [next, later] = moves;
  const gone =
    takenBefore.length === 0
      ? []
      : [`Expect ${listed(takenBefore.map((site) => `the ${siteNumbers(site)}`))} to go before your turn.`];
  if (owedRoad) sentences.push(`Point your road ${roadAdvice(held[held.length - 1], owedRoad)}.`);

  if (moves.length === 2) {
    sentences.push(
      ...gone,
      `Take ${siteName(next.site)}.`,
      `Point its road ${roadAdvice(next.site, next.road)}.`,
      `Your second spot is likely ${siteName(later.site)}, which ${additions(next.site, later.site)}.`,
    );
  } else if (moves.length === 1) {
    sentences.push(
      `Complete your ${siteNumbers(held[0])} with ${siteName(next.site)}, which ${additions(held[0], next.site)}.`,
      `Point its road ${roadAdvice(next.site, next.road)}.`,
      ...gone,
    );
  } else {
    sentences.push("Both of your settlements are placed.", openingNote(held));
  }
  return sentences.join(" ");
}

export interface AdviceStep {
  about: "gone" | "next" | "road" | "later" | "summary";
  text: string;
}

const STEP_OPENINGS: Record<string, AdviceStep["about"]> = {
  Expect: "gone",
  Take: "next",
  Complete: "next",
  Point: "road",
  Your: "later",
};

/** The sentences of `seatAdviceText`, each with its subject, so that a screen can key them to the board. */
export function adviceSteps(advice: string): AdviceStep[] {
  return (advice.match(/[^. ][^.]*\./g) ?? []).map((text) => ({
    about: STEP_OPENINGS[text.split(" ")[0]] ?? "summary",
    text,
  }));
}
