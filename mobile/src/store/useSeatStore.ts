import { placementSchema } from "@island/shared";
import { z } from "zod";
import { FIRST_SEATING, PIECE_COLOURS, recoloured, type PieceColour } from "@/lib/advisor/seats";
import { createPersistedStore, type Migration } from "./persistedStore";

const seatingSchema = z.object({
  seat: placementSchema.shape.seat.nullable(),
  colours: z
    .array(z.enum(PIECE_COLOURS))
    .length(FIRST_SEATING.colours.length)
    .refine((colours) => new Set(colours).size === colours.length),
});

/** Version 1 had no choice of colours, and drew the seats in these. */
const addColours: Migration = (state) => ({ ...state, colours: ["Red", "Blue", "Orange", "White"] });

/** The player's seat and every seat's colour. They outlast a board, as a group's habits do. */
export const useSeatStore = createPersistedStore("seat", seatingSchema, FIRST_SEATING, [addColours]);

export function takeSeat(seat: number): void {
  useSeatStore.setState({ seat });
}

export function colourSeat(seat: number, colour: PieceColour): void {
  useSeatStore.setState(({ colours }) => ({ colours: recoloured(colours, seat, colour) }));
}
