import { COAST, isKnown, isSurplusHarbor, offshore, TILES, VERTICES, type HarborPlace } from "@island/shared";
import type { SkCanvas, SkFont } from "@shopify/react-native-skia";
import { hexOutline } from "@/lib/board/artwork";
import { INLAND_BADGE_REACH } from "@/lib/scan/coastTaps";
import { SIGN_REACH } from "@/lib/scan/straighten";
import { boardColor, color } from "@/theme";
import { drawShape, paintOf, placed } from "../../board/brush";
import { paintBadge, paintText } from "../../board/paintBoard";

const ISLAND = TILES.map((tile) => hexOutline(tile)).join("");
const RING = 0.55;

export interface HarborMarks {
  harbors: readonly HarborPlace[];
  /** The coast positions in hand. */
  held: readonly number[];
  overPhoto: boolean;
}

function ringTone(harbors: readonly HarborPlace[], harbor: HarborPlace): string {
  if (!isKnown(harbor)) return boardColor.doubt;
  return isSurplusHarbor(harbors, harbor) ? color.danger : color.card;
}

function paintEdge(canvas: SkCanvas, coast: number, colour: string, width: number): void {
  const [from, to] = COAST[coast].vertices.map((vertex) => VERTICES[vertex]);
  canvas.drawLine(from.x, from.y, to.x, to.y, paintOf(colour, width));
}

function paintHeld(canvas: SkCanvas, coast: number): void {
  const { x, y } = offshore(coast, SIGN_REACH);
  for (const [colour, width] of [
    [color.card, 0.28],
    [color.accent, 0.15],
  ] as const) {
    paintEdge(canvas, coast, colour, width);
    canvas.drawCircle(x, y, 0.6, paintOf(colour, width));
  }
}

/** Each harbor's badge: ringed in orange where it is a guess, and in red where it is one too many. */
export function paintHarborMarks(
  canvas: SkCanvas,
  font: SkFont,
  { harbors, held, overPhoto }: HarborMarks,
): void {
  for (const { coast } of harbors) paintEdge(canvas, coast, overPhoto ? color.card : boardColor.pier, 0.2);
  for (const coast of held) paintHeld(canvas, coast);
  for (const harbor of harbors) {
    placed(canvas, offshore(harbor.coast, overPhoto ? INLAND_BADGE_REACH : SIGN_REACH), 0.88, () => {
      canvas.drawCircle(0, 0, RING + 0.06, paintOf(color.card));
      if (harbor.type) paintBadge(canvas, font, { type: harbor.type });
      else paintText(canvas, font, "?", 0, 0.7, color.ink);
      canvas.drawCircle(0, 0, RING, paintOf(ringTone(harbors, harbor), 0.13));
    });
  }
}

/** The marks, with a dot for each coast position. Over a photo it dims the island, and leaves the sea clear. */
export function paintCoast(canvas: SkCanvas, font: SkFont, marks: HarborMarks): void {
  if (marks.overPhoto) drawShape(canvas, ISLAND, paintOf(color.scrim));
  for (const [coast, { x, y }] of COAST.entries()) {
    if (marks.harbors.some((harbor) => harbor.coast === coast)) continue;
    canvas.drawCircle(x, y, 0.15, paintOf(color.ink));
    canvas.drawCircle(x, y, 0.11, paintOf(color.card));
  }
  paintHarborMarks(canvas, font, marks);
}
