import type { Harbor, TileFace } from "@island/shared";
import { createPicture, Picture } from "@shopify/react-native-skia";
import { useMemo, type ReactElement } from "react";
import { useBoardFontStore } from "@/store/useBoardFontStore";
import { paintBoard } from "./paintBoard";

/** Takes in the waves around the island. */
const BOUNDS = { x: -12, y: -12, width: 24, height: 24 };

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
