import {
  analyse,
  ApiError,
  boardMismatches,
  placementMismatches,
  type AnalysisRequest,
  type AnalysisResult,
  type Board,
} from "@island/shared";

export function requireValidBoard(board: Board): void {
  const mismatches = boardMismatches(board);
  if (mismatches.length > 0)
    throw new ApiError("invalid_board", "This board does not match the pieces in the box.", mismatches);
}

export function adviseOpening(request: AnalysisRequest): AnalysisResult {
  requireValidBoard(request.board);
  const mismatches = placementMismatches(request.placements, request.players);
  if (mismatches.length > 0)
    throw new ApiError("invalid_placements", "These placements break the rules of setup.", mismatches);
  return analyse(request);
}
