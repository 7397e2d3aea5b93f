import {
  boardMismatches,
  boardOptionsSchema,
  boardSchema,
  DEFAULT_OPTIONS,
  generateLayout,
  placementSchema,
  playersSchema,
  type Board,
  type BoardOptions,
} from "@island/shared";
import { z } from "zod";
import { replacementQuestion } from "@/lib/board/replacement";
import { newId } from "@/services/newId";
import { createPersistedStore } from "./persistedStore";
import { ask } from "./useQuestionStore";

const tableSchema = z.object({
  board: boardSchema.refine((board) => boardMismatches(board).length === 0),
  placements: z.array(placementSchema),
  players: playersSchema,
});

function generateBoard(options: BoardOptions): Board {
  const layout = generateLayout(options, Math.random);
  return { ...layout, id: newId(), source: "generated", options, createdAt: new Date().toISOString() };
}

/** There is always a board: a first launch starts with a generated one. */
export const useBoardStore = createPersistedStore(
  "board",
  tableSchema.extend({ options: boardOptionsSchema, previous: tableSchema.nullable() }),
  {
    board: generateBoard(DEFAULT_OPTIONS),
    placements: [],
    players: 4,
    options: DEFAULT_OPTIONS,
    previous: null,
  },
);

/** A store is written when it changes, but a first launch's board must outlast a restart as it is. */
export function saveBoard(): void {
  useBoardStore.setState({});
}

function putOnTable(next: Partial<z.output<typeof tableSchema>>): void {
  useBoardStore.setState(({ board, placements, players }) => ({
    ...next,
    previous: { board, placements, players },
  }));
}

/** Asks first when a scanned board or a setup would go. Resolves to whether the board was replaced. */
export async function replaceBoard(next: Board): Promise<boolean> {
  const { board, placements } = useBoardStore.getState();
  const question = replacementQuestion(board, placements);
  if (question && !(await ask(question))) return false;
  putOnTable({ board: next, placements: [] });
  return true;
}

export async function regenerate(options: BoardOptions = useBoardStore.getState().options): Promise<void> {
  if (await replaceBoard(generateBoard(options))) useBoardStore.setState({ options });
}

/** Swaps the board and its setup with the previous ones, so that doing it twice loses nothing. */
export function restorePreviousBoard(): void {
  const { previous } = useBoardStore.getState();
  if (previous) putOnTable(previous);
}
