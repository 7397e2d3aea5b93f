import { createPicture, Picture, type SkCanvas, type SkFont } from "@shopify/react-native-skia";
import { useMemo, type ReactElement } from "react";
import { useBoardFontStore } from "@/store/useBoardFontStore";

const BOUNDS = { x: -6, y: -6, width: 12, height: 12 };

interface PaintingProps<Subject> {
  paint: (canvas: SkCanvas, font: SkFont, subject: Subject) => void;
  subject: Subject;
}

/** Marks in board space as one Skia node, recorded again only when their subject changes. */
export function Painting<Subject>({ paint, subject }: PaintingProps<Subject>): ReactElement | null {
  const font = useBoardFontStore((state) => state.font);
  const picture = useMemo(
    () => font && createPicture((canvas) => paint(canvas, font, subject), BOUNDS),
    [font, paint, subject],
  );
  return picture && <Picture picture={picture} />;
}
