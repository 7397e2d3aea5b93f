import { distance, EDGES, farEnd, TILES, VERTICES, type Point } from "@island/shared";
import type { SkCanvas, SkFont } from "@shopify/react-native-skia";
import { EXPECTED, HOUSE, STAR, type Mark, type PinLook } from "@/lib/advisor/marks";
import type { PieceColour } from "@/lib/advisor/seats";
import { color } from "@/theme";
import { drawShape, paintOf, placed } from "../board/brush";
import { paintText } from "../board/paintBoard";
import { PIN_PAINT, seatPaint, type Paint } from "./Badge";

// Shapes fill a circle of radius 1, and are scaled to tile radii.
const HOUSE_SHAPE = "M0 -1.05 L0.85 -0.3 V0.75 H-0.85 V-0.3 Z";
const STAR_SHAPE =
  "M0 -1.1 L0.3 -0.38 L1.06 -0.34 L0.47 0.17 L0.64 0.89 L0 0.5 L-0.64 0.89 L-0.47 0.17 L-1.06 -0.34 L-0.3 -0.38 Z";
const SHAPES: Partial<Record<string, string>> = { [HOUSE]: HOUSE_SHAPE, [STAR]: STAR_SHAPE };

const PIN_RADIUS: Record<PinLook, number> = { lead: 0.34, other: 0.28, later: 0.3 };
/** A tile's icon reaches to this far below its top corner. */
const ROOM_ABOVE_ICON = 0.2;
const TILE_TOPS = new Set(TILES.map(({ vertices }) => vertices[0]));
const DOT_GAP = 0.24;
const FAINTEST = "#FFFFFF01";
const UNSEEN: Paint = { fill: FAINTEST, ink: FAINTEST, rim: FAINTEST };

function between(from: Point, to: Point, share: number): Point {
  return { x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y) };
}

/** A rimmed disc at a corner, lifted clear of the icon below it. `inside` draws in the disc's own radius. */
function paintDisc(
  canvas: SkCanvas,
  vertexId: number,
  radius: number,
  paint: Paint,
  inside: () => void,
): void {
  const { x, y } = VERTICES[vertexId];
  const lift = TILE_TOPS.has(vertexId) ? Math.max(0, radius - ROOM_ABOVE_ICON) : 0;
  placed(canvas, { x, y: y - lift }, radius, () => {
    canvas.drawCircle(0, 0, 1, paintOf(paint.rim));
    canvas.drawCircle(0, 0, 0.82, paintOf(paint.fill));
    inside();
  });
}

function paintBar(canvas: SkCanvas, edgeId: number, { fill, rim }: Paint): void {
  const [from, to] = EDGES[edgeId].vertices.map((end) => between(EDGES[edgeId], VERTICES[end], 0.66));
  canvas.drawLine(from.x, from.y, to.x, to.y, paintOf(rim, 0.25));
  canvas.drawLine(from.x, from.y, to.x, to.y, paintOf(fill, 0.16));
}

/** Its halo parts it from its own road, and from a photo. */
function paintHouse(
  canvas: SkCanvas,
  font: SkFont,
  { vertexId, seat }: { vertexId: number; seat: number },
  { fill, ink, rim }: Paint,
  halo: string = color.card,
): void {
  placed(canvas, VERTICES[vertexId], 0.35, () => {
    drawShape(canvas, HOUSE_SHAPE, paintOf(halo, 0.5));
    drawShape(canvas, HOUSE_SHAPE, paintOf(rim, 0.22));
    drawShape(canvas, HOUSE_SHAPE, paintOf(fill));
    paintText(canvas, font, `${seat}`, 0.08, 1.1, ink);
  });
}

function isOnArtwork(at: Point): boolean {
  return TILES.some(
    (tile) => distance(tile, at) < 0.62 || distance({ x: tile.x, y: tile.y - 0.57 }, at) < 0.32,
  );
}

/** A dotted line, which passes under the tiles' numbers and icons. */
function paintTrail(canvas: SkCanvas, from: Point, to: Point): void {
  const dots = Math.round(distance(from, to) / DOT_GAP);
  for (let dot = 0; dot < dots; dot++) {
    const at = between(from, to, dot / dots);
    if (isOnArtwork(at)) continue;
    canvas.drawCircle(at.x, at.y, 0.085, paintOf(color.card));
    canvas.drawCircle(at.x, at.y, 0.055, paintOf(color.accent));
  }
}

function paintMark(canvas: SkCanvas, font: SkFont, mark: Mark, colours: readonly PieceColour[]): void {
  switch (mark.kind) {
    case "free": {
      const { x, y } = VERTICES[mark.vertexId];
      canvas.drawCircle(x, y, 0.11, paintOf(color.muted));
      return canvas.drawCircle(x, y, 0.08, paintOf(color.card));
    }
    case "link":
      return paintTrail(canvas, VERTICES[mark.a], VERTICES[mark.b]);
    case "target": {
      const end = VERTICES[farEnd(mark.vertexId, mark.edgeId)];
      if (end.neighbours.includes(mark.target)) paintTrail(canvas, end, VERTICES[mark.target]);
      return paintDisc(canvas, mark.target, mark.lead ? 0.24 : 0.21, PIN_PAINT.later, () =>
        canvas.drawCircle(0, 0, 0.45, paintOf(color.accent)),
      );
    }
    case "roadChoice":
      return paintBar(canvas, mark.edgeId, PIN_PAINT[mark.lead ? "lead" : "other"]);
    case "expected": {
      const paint = seatPaint(colours, mark.seat);
      return paintDisc(canvas, mark.vertexId, 0.25, paint, () =>
        paintText(canvas, font, EXPECTED, 0, 1.35, paint.ink),
      );
    }
    case "pin": {
      const { vertexId, label, look } = mark;
      const { ink } = PIN_PAINT[look];
      const shape = SHAPES[label];
      return paintDisc(canvas, vertexId, PIN_RADIUS[look], PIN_PAINT[look], () =>
        shape
          ? placed(canvas, { x: 0, y: 0.04 }, 0.56, () => drawShape(canvas, shape, paintOf(ink)))
          : paintText(canvas, font, label, 0, label.length > 1 ? 1.05 : 1.25, ink),
      );
    }
    case "road":
      return paintBar(canvas, mark.edgeId, seatPaint(colours, mark.seat));
    case "settlement":
      return paintHouse(canvas, font, mark, seatPaint(colours, mark.seat));
  }
}

/** Paints in board space. */
export function paintMarks(
  canvas: SkCanvas,
  font: SkFont,
  marks: readonly Mark[],
  colours: readonly PieceColour[],
): void {
  // The GPU builds a shader for each new kind of shape. A piece too faint to see spares the first real one that wait.
  if (marks.some(({ kind }) => kind === "free")) {
    paintBar(canvas, 0, UNSEEN);
    paintHouse(canvas, font, { vertexId: 0, seat: 1 }, UNSEEN, FAINTEST);
  }
  for (const mark of marks) paintMark(canvas, font, mark, colours);
}
