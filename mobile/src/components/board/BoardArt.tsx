import type { Harbor, TileFace } from "@island/shared";
import { createPicture, Picture } from "@shopify/react-native-skia";
import { useMemo, type ReactElement } from "react";
import { BOARD_EXTENT } from "@/lib/board/viewport";
import { useBoardFontStore } from "@/store/useBoardFontStore";
import { paintBoard } from "./paintBoard";

const BOUNDS = { ...BOARD_EXTENT, x: -BOARD_EXTENT.width / 2, y: -BOARD_EXTENT.height / 2 };

export interface BoardArtProps {
  tiles: readonly TileFace[];
  harbors: readonly Harbor[];
}

/** The island as one Skia node in board space: recorded once, and replayed as vectors at any zoom. */
export function BoardArt({ tiles, harbors }: BoardArtProps): ReactElement | null {
  const font = useBoardFontStore((state) => state.font);
  const picture = useMemo(
    () => font && createPicture((canvas) => paintBoard(canvas, font, tiles, harbors), BOUNDS),
    [font, tiles, harbors],
  );
  return picture && <Picture picture={picture} />;
}
