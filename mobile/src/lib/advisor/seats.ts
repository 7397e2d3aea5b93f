import { SNAKE_ORDER, type Placement, type Players } from "@island/shared";
import { pieceColor } from "../../theme";

export type PieceColour = keyof typeof pieceColor;

export const PIECE_COLOURS = Object.keys(pieceColor) as PieceColour[];

/** Who sits at the table. */
export interface Seating {
  /** The player's own seat, once they have said which it is. */
  seat: number | null;
  /** In seat order. */
  colours: PieceColour[];
}

export const FIRST_SEATING: Seating = { seat: null, colours: ["Red", "Blue", "Orange", "White"] };

export function seatsOf(players: Players): number[] {
  return SNAKE_ORDER[players].slice(0, players);
}

/** A table of three has no seat 4, so whoever sat there is asked again. */
export function seatingFor(players: Players, seating: Seating): Seating {
  return seating.seat !== null && seating.seat > players ? { ...seating, seat: null } : seating;
}

export function colourOf({ colours }: Pick<Seating, "colours">, seat: number): PieceColour {
  return colours[seat - 1];
}

/** A seat that had the colour gets this seat's old one, so that no two ever share. */
export function recoloured(
  colours: readonly PieceColour[],
  seat: number,
  colour: PieceColour,
): PieceColour[] {
  const given = colours[seat - 1];
  return colours.map((old) => (old === given ? colour : old === colour ? given : old));
}

export function heldBy(seat: number, placements: readonly Placement[]): number[] {
  return placements.flatMap((placed) => (placed.seat === seat ? [placed.vertexId] : []));
}
