import { contestText, EDGES, listed, type Road, type Tile } from "@island/shared";
import { colourOf, type Seating } from "./seats";
import type { Refusal, Turn } from "./setup";
import type { Situation } from "./situation";

// What the screen says of taps and turns. The advice itself is worded in the shared rules.

export function turnCaption(turn: Turn, seating: Seating): { title: string; prompt: string } {
  if (turn.step === "complete") return { title: "Setup complete", prompt: "Time for the first roll" };
  const road = turn.step === "road";
  if (turn.seat === seating.seat)
    return { title: "Your turn", prompt: road ? "Place your road" : "Place your settlement" };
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

/** Names rivals by their colours, as the table does. */
export function contestCaption(road: Road, { placements, seating }: Situation): string | null {
  return contestText(road, placements, (seat) => colourOf(seating, seat));
}

function tileName({ number, terrain }: Tile): string {
  return number === null ? "the desert" : `the ${number} ${terrain}`;
}

/** "Between the 6 forest and the sea". */
export function edgeCaption(tiles: readonly Tile[], edgeId: number): string {
  const sides = [...EDGES[edgeId].tiles.map((tile) => tileName(tiles[tile])), "the sea"];
  return `Between ${listed(sides.slice(0, 2))}`;
}
