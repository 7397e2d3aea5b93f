// What the backend and the app's stand-in both refuse, and in which words.
import { analyse, placementMismatches, type AnalysisRequest, type AnalysisResult } from "../advisor";
import { boardMismatches, type Board, type Point } from "../board";
import { HANDLE_FAULT_MESSAGES, handleFault } from "../scan";
import { SCAN_ALLOWANCE } from "./account";
import { CODE_NOT_FOUND } from "./codes";
import { ApiError } from "./errors";

export function codeNotFound(): ApiError {
  return new ApiError("not_found", CODE_NOT_FOUND);
}

export function scanNotFound(): ApiError {
  return new ApiError("not_found", "Scan not found");
}

export function quotaExhausted(isGuest: boolean): ApiError {
  return new ApiError(
    "quota_exhausted",
    isGuest
      ? `Your trial scan is used. Sign in for ${SCAN_ALLOWANCE.account} free scans a month.`
      : `You have used this month's ${SCAN_ALLOWANCE.account} scans. More come on the first of next month.`,
  );
}

export function requireValidBoard(board: Board): void {
  const mismatches = boardMismatches(board);
  if (mismatches.length > 0)
    throw new ApiError("invalid_board", "This board does not match the pieces in the box.", mismatches);
}

export function requireValidHandles(corners: Point[]): void {
  const fault = handleFault(corners);
  if (fault)
    throw new ApiError("invalid_handles", HANDLE_FAULT_MESSAGES[fault], [HANDLE_FAULT_MESSAGES[fault]]);
}

/** `analyse`, for a request that may break the rules. */
export function analyseOrRefuse(request: AnalysisRequest): AnalysisResult {
  requireValidBoard(request.board);
  const mismatches = placementMismatches(request.placements, request.players);
  if (mismatches.length > 0)
    throw new ApiError("invalid_placements", "These placements break the rules of setup.", mismatches);
  return analyse(request);
}
