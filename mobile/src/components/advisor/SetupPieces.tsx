import type { Placement } from "@island/shared";
import type { ReactElement } from "react";
import { pieceMarks } from "@/lib/advisor/marks";
import { BoardMarks } from "./BoardMarks";

/** A setup's settlements and roads, as a Skia node in board space. */
export function SetupPieces({ placements }: { placements: readonly Placement[] }): ReactElement {
  return <BoardMarks marks={pieceMarks(placements)} />;
}
