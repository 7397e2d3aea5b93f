import { randomBytes } from "node:crypto";
import {
  ApiError,
  CODE_LENGTH,
  CODE_NOT_FOUND,
  codeFromBytes,
  readCode,
  type Board,
  type MapCode,
} from "@island/shared";
import { deleteCode, findCodeBoard, findCodesOf, insertCode } from "../repositories/codes";
import { requireValidBoard } from "./boards";
import type { Context } from "./context";
import { asOwner } from "./sessions";

export function codeNotFound(): ApiError {
  return new ApiError("not_found", CODE_NOT_FOUND);
}

export function randomCode(): string {
  return codeFromBytes(randomBytes(CODE_LENGTH));
}

export function saveCode(
  context: Context,
  ownerId: string,
  board: Board,
  newCode = randomCode,
): Promise<string> {
  requireValidBoard(board);
  return asOwner(context, ownerId, async (tx) => {
    for (;;) {
      const code = newCode();
      if (await insertCode(tx, { code, board, ownerId, createdAt: context.now() })) return code;
    }
  });
}

export async function openCode(
  { db }: Context,
  typed: string,
): Promise<{ code: string; board: Board } | null> {
  const code = readCode(typed);
  const board = code && (await findCodeBoard(db, code));
  return board ? { code, board: { ...board, source: "code" } } : null;
}

export async function listCodes({ db }: Context, ownerId: string): Promise<MapCode[]> {
  return (await findCodesOf(db, ownerId)).map(({ code, board, createdAt }) => ({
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
