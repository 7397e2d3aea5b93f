import { VERTICES, type Board, type Point } from "@island/shared";
import { memo, useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { StraightPhoto } from "@/hooks/useStraightPhoto";
import type { Scene } from "@/lib/advisor/marks";
import { spokenParts } from "@/lib/board/spoken";
import { color, corner } from "@/theme";
import { BoardView } from "../board/BoardView";
import { PhotoLayer } from "../scan/edit/PhotoLayer";
import { BoardMarks } from "./BoardMarks";

interface MarkedBoardProps {
  board: Board;
  /** Shown in place of the drawn island. */
  photo: StraightPhoto | null;
  scene: Scene;
  onTap: (point: Point) => void;
}

function Marked({ board, photo, scene, onTap }: MarkedBoardProps): ReactElement {
  const spoken = useMemo(() => spokenParts(board.tiles, board.harbors), [board]);
  const backdrop = useMemo(() => photo && <PhotoLayer photo={photo} />, [photo]);
  return (
    <>
      <BoardView
        tiles={board.tiles}
        harbors={board.harbors}
        backdrop={backdrop}
        spoken={spoken}
        overlay={<BoardMarks marks={scene.marks} />}
        reveal={scene.reveal.map((vertexId) => VERTICES[vertexId])}
        onTap={onTap}
        style={styles.board}
      />
      {photo && <View style={styles.behindSheetCorners} />}
    </>
  );
}

/** Every render repaints the canvas, and many replies change no mark, so scenes are compared by value. */
export const MarkedBoard = memo(
  Marked,
  (a, b) =>
    a.board === b.board &&
    a.photo === b.photo &&
    a.onTap === b.onTap &&
    JSON.stringify(a.scene) === JSON.stringify(b.scene),
);

const styles = StyleSheet.create({
  board: { borderRadius: 0 },
  behindSheetCorners: {
    position: "absolute",
    top: "100%",
    width: "100%",
    height: corner.lg,
    backgroundColor: color.ink,
  },
});
