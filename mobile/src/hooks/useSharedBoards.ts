import { codeNotFound, readCode, type Board } from "@island/shared";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { goToBoard } from "@/services/navigation";
import { api } from "@/store/api";
import { replaceBoard } from "@/store/useBoardStore";

export function showSharedBoard(board: Board): void {
  replaceBoard({ ...board, source: "code" });
  goToBoard();
}

async function fetchSharedBoard(typed: string): Promise<Board> {
  const code = readCode(typed);
  if (!code) throw codeNotFound();
  return api.openCode(code);
}

/** Looks up whatever was typed or pasted. Text without exactly one code is refused without a connection. */
export function useCodeLookup(): UseMutationResult<Board, Error, string> {
  return useMutation({ mutationFn: fetchSharedBoard });
}
