import { randomBytes } from "node:crypto";
import {
  CODE_LENGTH,
  codeFromBytes,
  codeNotFound,
  layoutKey,
  readCode,
  requireValidBoard,
  type Board,
  type CodesCursor,
  type MapCode,
} from "@island/shared";
import { deleteCode, findCodeBoards, findCodesOf, findCodesOfBoard, insertCode } from "../repositories/codes";
import type { Caller } from "../repositories/tokens";
import { batched } from "./batched";
import type { Context } from "./context";
import { asCaller } from "./sessions";

export function randomCode(): string {
  return codeFromBytes(randomBytes(CODE_LENGTH));
}

/** A board that its owner has saved before keeps its code. */
export function saveCode(
  context: Context,
  caller: Caller,
  board: Board,
  newCode = randomCode,
): Promise<string> {
  requireValidBoard(board);
  return asCaller(context, caller, async (tx, ownerId) => {
    const versions = await findCodesOfBoard(tx, ownerId, board.id);
    const earlier = versions.find((saved) => layoutKey(saved.board) === layoutKey(board));
    if (earlier) return earlier.code;
    for (;;) {
      const code = newCode();
      if (await insertCode(tx, { code, board, ownerId, createdAt: context.now() })) return code;
    }
  });
}

export function createCodeOpener({
  db,
}: Context): (typed: string) => Promise<{ code: string; board: Board }> {
  const findBoard = batched(async (codes: readonly string[]) => {
    const boards = await findCodeBoards(db, [...codes]);
    return codes.map((code) => boards.get(code));
  });
  return async (typed) => {
    const code = readCode(typed);
    const board = code && (await findBoard(code));
    if (!board) throw codeNotFound();
    return { code, board: { ...board, source: "code" } };
  };
}

export async function listCodes({ db }: Context, ownerId: string, before?: CodesCursor): Promise<MapCode[]> {
  return (await findCodesOf(db, ownerId, before)).map(({ code, board, createdAt }) => ({
    code,
    boardJson: board,
    ownerId,
    createdAt: createdAt.toISOString(),
  }));
}

export async function removeCode({ db }: Context, ownerId: string, typed: string): Promise<void> {
  const code = readCode(typed);
  if (!code || !(await deleteCode(db, ownerId, code))) throw codeNotFound();
}
