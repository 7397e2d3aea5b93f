import type { Point } from "@island/shared";
import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkFont,
  type SkPaint,
  type SkPath,
} from "@shopify/react-native-skia";

/** Sora's capitals and digits are this much of the font's size. */
const CAP_HEIGHT = 0.73;

// Kept for good: there are few, and on the web Skia's objects are not garbage-collected.
const paints = new Map<string, SkPaint>();
const paths = new Map<string, SkPath | null>();

/** A fill, or a round-cornered stroke when it has a width. */
export function paintOf(colour: string, strokeWidth = 0): SkPaint {
  const key = `${colour} ${strokeWidth}`;
  const known = paints.get(key);
  if (known) return known;
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(colour));
  paint.setStyle(strokeWidth > 0 ? PaintStyle.Stroke : PaintStyle.Fill);
  paint.setStrokeWidth(strokeWidth);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeCap(StrokeCap.Round);
  paints.set(key, paint);
  return paint;
}

export function drawShape(canvas: SkCanvas, svgPath: string, paint: SkPaint): void {
  if (!paths.has(svgPath)) paths.set(svgPath, Skia.Path.MakeFromSVGString(svgPath));
  const path = paths.get(svgPath);
  if (path) canvas.drawPath(path, paint);
}

/** Runs `draw` with the origin moved to `at`, and scaled. */
export function placed(canvas: SkCanvas, at: Point, scale: number, draw: () => void): void {
  canvas.save();
  canvas.translate(at.x, at.y);
  canvas.scale(scale, scale);
  draw();
  canvas.restore();
}

/** Where text starts, in the font's own units, to be centred on the origin. */
export function centredOrigin(font: SkFont, text: string): Point {
  const width = font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, glyph) => sum + glyph, 0);
  return { x: -width / 2, y: (font.getSize() * CAP_HEIGHT) / 2 };
}
