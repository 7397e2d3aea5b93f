import {
  boardOptionsSchema,
  DEFAULT_OPTIONS,
  generateLayout,
  layoutKey,
  type Board,
  type BoardOptions,
  type Layout,
} from "@island/shared";
import {
  droppedPhotos,
  tableSchema,
  withBoard,
  withTable,
  type BoardPhoto,
  type Table,
  type Tables,
} from "@/lib/recent/tables";
import { soundItems } from "@/lib/salvage";
import { newId } from "@/services/newId";
import { removePhoto } from "@/services/photoFiles";
import { createPersistedStore, type Migration } from "./persistedStore";

function generateBoard(options: BoardOptions): Board {
  const layout = generateLayout(options, Math.random);
  return { ...layout, id: newId(), source: "generated", options, createdAt: new Date().toISOString() };
}

const listPreviousBoard: Migration = ({ previous, ...state }) => ({
  ...state,
  recent: previous ? [{ ...previous, photo: null, chosen: false }] : [],
});

/** There is always a board: a first launch starts with a generated one. */
export const useBoardStore = createPersistedStore(
  "board",
  tableSchema.extend({
    options: boardOptionsSchema,
    recent: soundItems(tableSchema),
  }),
  {
    board: generateBoard(DEFAULT_OPTIONS),
    placements: [],
    players: 4,
    photo: null,
    chosen: false,
    options: DEFAULT_OPTIONS,
    recent: [],
  },
  [listPreviousBoard],
);

/** A store is written when it changes, but a first launch's board must outlast a restart as it is. */
export function saveBoard(): void {
  useBoardStore.setState({});
}

function changeTables(change: (tables: Tables) => Partial<Tables>): void {
  const before = useBoardStore.getState();
  useBoardStore.setState(change);
  // A photo left behind only takes up room, which is no reason to disturb the player.
  for (const name of droppedPhotos(before, useBoardStore.getState()))
    removePhoto(name).catch(() => undefined);
}

/** The present board goes to Recent boards. The photo's file is the new board's from now on. */
export function replaceBoard(board: Board, photo: BoardPhoto | null = null): void {
  changeTables((tables) => withBoard(tables, board, photo));
}

export function regenerate(options: BoardOptions = useBoardStore.getState().options): void {
  changeTables((tables) => ({ ...withBoard(tables, generateBoard(options), null), options }));
}

/** Changes the present board's pieces, and keeps its setup and its photo. */
export function correctBoard({ tiles, harbors }: Layout): void {
  const { board } = useBoardStore.getState();
  if (layoutKey(board) !== layoutKey({ tiles, harbors }))
    useBoardStore.setState({ board: { ...board, tiles, harbors, id: newId(), source: "scan" } });
}

/** Swaps the present table with the one before it, so that doing it twice changes nothing. */
export function restorePreviousBoard(): void {
  changeTables((tables) => (tables.recent.length > 0 ? withTable(tables, tables.recent[0]) : tables));
}

/** Generating will no longer push the present board out of Recent boards. */
export function markBoardChosen(): void {
  useBoardStore.setState({ chosen: true });
}

export function reopenRecent(table: Table): void {
  changeTables((tables) => withTable(tables, { ...table, chosen: true }));
}

export function removeRecent(table: Table): void {
  changeTables(({ recent }) => ({ recent: recent.filter((other) => other !== table) }));
}
