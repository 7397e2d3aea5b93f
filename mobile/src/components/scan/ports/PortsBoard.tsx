import { createPicture, Picture } from "@shopify/react-native-skia";
import { useMemo, type ReactElement } from "react";
import type { HarborChooser } from "@/hooks/useHarborChooser";
import type { StraightPhoto } from "@/hooks/useStraightPhoto";
import { spokenCoast } from "@/lib/scan/ports";
import { useBoardFontStore } from "@/store/useBoardFontStore";
import { BoardView } from "../../board/BoardView";
import { PhotoLayer } from "../edit/PhotoLayer";
import { paintCoast } from "./paintCoast";

const BOUNDS = { x: -6, y: -6, width: 12, height: 12 };

export function PortsBoard({
  chooser,
  photo,
}: {
  chooser: HarborChooser;
  photo: StraightPhoto | null;
}): ReactElement {
  const { harbors, selected } = chooser;
  const font = useBoardFontStore((state) => state.font);
  const marks = useMemo(
    () => font && createPicture((canvas) => paintCoast(canvas, font, harbors, selected), BOUNDS),
    [font, harbors, selected],
  );
  return (
    <BoardView
      tiles={[]}
      harbors={[]}
      backdrop={<PhotoLayer photo={photo} />}
      spoken={spokenCoast(harbors)}
      onTap={chooser.tapBoard}
    >
      {marks && <Picture picture={marks} />}
    </BoardView>
  );
}
