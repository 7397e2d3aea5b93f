import type { Board, Point } from "@island/shared";
import { memo, type ReactElement } from "react";
import type { Mark } from "@/lib/advisor/marks";
import { BoardView } from "../board/BoardView";
import { BoardMarks } from "./BoardMarks";

interface MarkedBoardProps {
  board: Board;
  marks: Mark[];
  onTap: (point: Point) => void;
}

function Marked({ board, marks, onTap }: MarkedBoardProps): ReactElement {
  return (
    <BoardView tiles={board.tiles} harbors={board.harbors} onTap={onTap}>
      <BoardMarks marks={marks} />
    </BoardView>
  );
}

/** Every render repaints the canvas, and most replies change no mark, so marks are compared by value. */
export const MarkedBoard = memo(
  Marked,
  (a, b) => a.board === b.board && a.onTap === b.onTap && JSON.stringify(a.marks) === JSON.stringify(b.marks),
);
