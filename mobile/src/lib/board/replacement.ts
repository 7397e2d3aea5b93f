import type { Board, Placement } from "@island/shared";
import type { Question } from "../question";

/** What to ask before another board takes this one's place, or null when nothing of value would go. */
export function replacementQuestion(board: Board, placements: readonly Placement[]): Question | null {
  const scanned = board.source === "scan";
  if (!scanned && placements.length === 0) return null;
  const setup = placements.length > 0 ? " and the setup on it" : "";
  return {
    title: "Replace this board?",
    message: `This puts away ${scanned ? "your scanned board" : "the board"}${setup}. “Previous board” brings it back until you replace the board again.`,
    confirm: "Replace",
  };
}
