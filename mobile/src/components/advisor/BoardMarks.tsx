import { createPicture, Picture } from "@shopify/react-native-skia";
import { useMemo, type ReactElement } from "react";
import type { Mark } from "@/lib/advisor/marks";
import { useBoardFontStore } from "@/store/useBoardFontStore";
import { useSeatStore } from "@/store/useSeatStore";
import { paintMarks } from "./paintMarks";

const ISLAND = { x: -6, y: -6, width: 12, height: 12 };

/** Marks as one Skia node in board space, in the seats' chosen colours. */
export function BoardMarks({ marks }: { marks: readonly Mark[] }): ReactElement | null {
  const font = useBoardFontStore((state) => state.font);
  const colours = useSeatStore((state) => state.colours);
  const picture = useMemo(
    () => font && createPicture((canvas) => paintMarks(canvas, font, marks, colours), ISLAND),
    [font, marks, colours],
  );
  return picture && <Picture picture={picture} />;
}
