import { COAST, harborsLeft, offshore, TILES, VERTICES, type HarborPlace } from "@island/shared";
import type { SkCanvas, SkFont } from "@shopify/react-native-skia";
import { hexOutline } from "@/lib/board/artwork";
import { BADGE_REACH } from "@/lib/scan/ports";
import { PRINTED_HARBOR_REACH } from "@/lib/scan/straighten";
import { boardColor, color } from "@/theme";
import { drawShape, paintOf, placed } from "../../board/brush";
import { paintBadge, paintText } from "../../board/paintBoard";

const ISLAND = TILES.map((tile) => hexOutline(tile)).join("");
const RING = 0.55;
const RING_DASHES = 9;

function onRing(turns: number): string {
  return `${RING * Math.cos(2 * Math.PI * turns)} ${RING * Math.sin(2 * Math.PI * turns)}`;
}

const DASHED_RING = Array.from({ length: RING_DASHES }, (_, dash) => {
  return `M${onRing(dash / RING_DASHES)}A${RING} ${RING} 0 0 1 ${onRing((dash + 0.4) / RING_DASHES)}`;
}).join("");

/** A solid ring marks the player's choice, and a dashed one what was filled in. */
function paintMark(canvas: SkCanvas, font: SkFont, { type, chosen }: HarborPlace, surplus: boolean): void {
  canvas.drawCircle(0, 0, RING + 0.06, paintOf(color.card));
  if (!type) return paintText(canvas, font, "?", 0, 0.7, color.accent);
  paintBadge(canvas, font, { type });
  if (chosen) canvas.drawCircle(0, 0, RING, paintOf(surplus ? color.danger : color.accent, 0.13));
  else drawShape(canvas, DASHED_RING, paintOf(boardColor.doubt, 0.13));
}

function paintEdge(canvas: SkCanvas, coast: number, colour: string, width: number): void {
  const [from, to] = COAST[coast].vertices.map((vertex) => VERTICES[vertex]);
  canvas.drawLine(from.x, from.y, to.x, to.y, paintOf(colour, width));
}

/** Dims the island and leaves the sea clear, with a dot for each coast position and a mark for each harbor. */
export function paintCoast(
  canvas: SkCanvas,
  font: SkFont,
  harbors: readonly HarborPlace[],
  selected: number | null,
): void {
  drawShape(canvas, ISLAND, paintOf(color.scrim));
  for (const { x, y } of COAST) {
    canvas.drawCircle(x, y, 0.15, paintOf(color.ink));
    canvas.drawCircle(x, y, 0.11, paintOf(color.card));
  }
  for (const { coast } of harbors) paintEdge(canvas, coast, color.card, 0.16);
  if (selected !== null) {
    const { x, y } = offshore(selected, PRINTED_HARBOR_REACH);
    canvas.drawCircle(x, y, 0.58, paintOf(color.ink, 0.2));
    paintEdge(canvas, selected, color.card, 0.3);
    canvas.drawCircle(x, y, 0.58, paintOf(color.card, 0.12));
    paintEdge(canvas, selected, color.accent, 0.18);
  }
  for (const harbor of harbors) {
    const surplus = harbor.type !== null && harborsLeft(harbors, harbor.type) < 0;
    placed(canvas, offshore(harbor.coast, BADGE_REACH), 0.85, () => paintMark(canvas, font, harbor, surplus));
  }
}
