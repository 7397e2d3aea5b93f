import {
  contestText,
  EDGES,
  listed,
  spotName,
  tooClose,
  type HarborType,
  type Road,
  type Site,
  type Tile,
} from "@island/shared";
import { colourOf, type Seating } from "./seats";
import type { Refusal, Turn } from "./setup";
import { expectedToGo, ownPlan, type Situation } from "./situation";

// What the screen says of taps and turns. The advice itself is worded in the shared rules.

export function turnCaption(turn: Turn, seating: Seating): { title: string; prompt: string } {
  if (turn.step === "complete") return { title: "Setup complete", prompt: "Time for the first roll" };
  const road = turn.step === "road";
  if (turn.seat === seating.seat)
    return { title: "Your turn", prompt: road ? "Choose your road" : "Choose your spot" };
  return {
    title: `Seat ${turn.seat} · ${colourOf(seating, turn.seat)}`,
    prompt: road ? "Tap an edge for the road" : "Tap a corner to settle",
  };
}

export function refusalCaption(refusal: Refusal, seating: Seating): string {
  const whose = (seat: number): string => (seat === seating.seat ? "your" : `${colourOf(seating, seat)}’s`);
  switch (refusal.why) {
    case "complete":
      return "Setup is complete. Undo to change a piece.";
    case "sea":
      return "That is open sea. Tap a corner of a tile.";
    case "tile":
      return "That is a tile. Tap one of its corners.";
    case "betweenCorners":
      return "That is between two corners. Tap right on one.";
    case "noDirection":
      return "Which way? Tap the middle of an edge.";
    case "detachedRoad":
      return "A road must touch the settlement just placed.";
    case "taken":
      return `That corner has ${whose(refusal.seat)} settlement.`;
    case "tooClose":
      return `Too close to ${whose(refusal.seat)} settlement. Leave one corner between them.`;
    case "roadFirst":
      return `Place ${whose(refusal.seat)} road first.`;
  }
}

export function harborRatio(harbor: HarborType): string {
  return harbor === "generic3" ? "3:1" : "2:1";
}

/** The words on a spot's chips: "8-5, 2:1". A button's label repeats what it shows, so that voice control finds it. */
export function chipWords(sites: readonly Site[], vertexId: number): string {
  const { parts, harbor, where } = spotName(sites, vertexId);
  const numbers = parts.map(({ number }) => number).join("-") || "Desert";
  return [numbers, harbor && harborRatio(harbor), where].filter(Boolean).join(", ");
}

/** Names rivals by their colours, as the table does. */
export function contestCaption(road: Road, { placements, seating }: Situation): string | null {
  return contestText(road, placements, (seat) => colourOf(seating, seat));
}

/** What the player's plan expects of a free spot, if anything. */
export function outlookCaption(situation: Situation, spot: number): { text: string; own: boolean } | null {
  const place = ownPlan(situation)?.picks.findIndex(({ vertexId }) => vertexId === spot) ?? -1;
  if (place >= 0) return { text: place === 0 ? "Your pick" : "Your second", own: true };
  const lost = expectedToGo(situation).some(({ vertexId }) => tooClose(vertexId, spot));
  return lost ? { text: "Likely gone", own: false } : null;
}

function tileName({ number }: Tile): string {
  return `the ${number ?? "desert"}`;
}

/** "between the 6 and the sea". */
export function edgeCaption(tiles: readonly Tile[], edgeId: number): string {
  const sides = [...EDGES[edgeId].tiles.map((tile) => tileName(tiles[tile])), "the sea"];
  return `between ${listed(sides.slice(0, 2))}`;
}
