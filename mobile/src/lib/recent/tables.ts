import {
  boardMismatches,
  boardSchema,
  cornersSchema,
  layoutKey,
  placementSchema,
  playersSchema,
  type Board,
} from "@island/shared";
import { z } from "zod";

/** Each kind has its own limit, so that generating never pushes out a board that was used. */
export const RECENT_LIMITS = { used: 40, unused: 24 };

/** The upright, stored photo of a scanned board, with the fitted handles as fractions of it. */
const boardPhotoSchema = z.object({
  name: z.string(),
  width: z.number(),
  height: z.number(),
  corners: cornersSchema,
});

/** A board, with all that goes wherever it goes. */
export const tableSchema = z.object({
  board: boardSchema.refine((board) => boardMismatches(board).length === 0),
  placements: z.array(placementSchema),
  players: playersSchema,
  photo: boardPhotoSchema.nullable(),
  /** The player shared the board or came back to it. */
  chosen: z.boolean(),
});

export type BoardPhoto = z.output<typeof boardPhotoSchema>;
export type Table = z.output<typeof tableSchema>;

/** The present table, and the earlier ones from the latest back. */
export interface Tables extends Table {
  recent: Table[];
}

export function isUsed({ board, placements, chosen }: Table): boolean {
  return chosen || board.source !== "generated" || placements.length > 0;
}

export function allTables({ board, placements, players, photo, chosen, recent }: Tables): Table[] {
  return [{ board, placements, players, photo, chosen }, ...recent];
}

/** Makes a new or an earlier table the present one. It counts toward its limit at once, and not when it is left. */
export function withTable(tables: Tables, next: Table): Tables {
  const room = { ...RECENT_LIMITS };
  const others = allTables(tables).filter(({ board }) => board !== next.board);
  const kept = [next, ...others].filter((table) => room[isUsed(table) ? "used" : "unused"]-- > 0);
  return { ...next, recent: kept.slice(1) };
}

/** A board that is here already keeps its setup and is never listed twice. Scanning it again renews its photo. */
export function withBoard(tables: Tables, board: Board, photo: BoardPhoto | null): Tables {
  const key = layoutKey(board);
  const known = allTables(tables).find((table) => layoutKey(table.board) === key);
  if (!known)
    return withTable(tables, { board, placements: [], players: tables.players, photo, chosen: false });
  const opened = withTable(tables, isUsed(known) ? known : { ...known, chosen: true });
  return board.source === "scan"
    ? { ...opened, board: { ...known.board, source: "scan" }, photo: photo ?? known.photo }
    : opened;
}

/** The names of the photos that no board has any more. */
export function droppedPhotos(before: Tables, after: Tables): string[] {
  const [had, has] = [before, after].map((tables) =>
    allTables(tables).flatMap(({ photo }) => photo?.name ?? []),
  );
  return had.filter((name) => !has.includes(name));
}
