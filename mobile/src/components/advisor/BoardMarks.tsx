import { EDGES, farEnd, VERTICES, type Point } from "@island/shared";
import { Circle, DashPathEffect, Group, Line, Path } from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import { SUGGESTED, type Mark, type PinLook } from "@/lib/advisor/marks";
import { color, seatColor } from "@/theme";
import { BoardLabel } from "../board/BoardLabel";
import { PIN_PAINT } from "./Badge";

// Shapes are in tile radii around their vertex.
const ORIGIN = { x: 0, y: 0 };
const HOUSE = "M0 -0.44 L0.36 -0.12 V0.32 H-0.36 V-0.12 Z";
const STAR =
  "M0 -0.26 L0.07 -0.09 L0.25 -0.08 L0.11 0.04 L0.15 0.21 L0 0.12 L-0.15 0.21 L-0.11 0.04 L-0.25 -0.08 L-0.07 -0.09 Z";
const ARROW = "M0.2 -0.08 H0.7 V-0.22 L1.02 0 L0.7 0.22 V0.08 H0.2 Z";
const PIN_RADIUS: Record<PinLook, number> = { rank: 0.3, lead: 0.37, later: 0.35, gone: 0.26 };

function movedTo({ x, y }: Point): [{ translateX: number }, { translateY: number }] {
  return [{ translateX: x }, { translateY: y }];
}

function Shape({ path, fill, rim }: { path: string; fill: string; rim: string }): ReactElement {
  return (
    <>
      <Path path={path} color={rim} style="stroke" strokeWidth={0.1} strokeJoin="round" />
      <Path path={path} color={fill} />
    </>
  );
}

function Bar({ edgeId, fill, rim }: { edgeId: number; fill: string; rim: string }): ReactElement {
  const middle = EDGES[edgeId];
  const [p1, p2] = middle.vertices.map((end) => ({
    x: middle.x + 0.62 * (VERTICES[end].x - middle.x),
    y: middle.y + 0.62 * (VERTICES[end].y - middle.y),
  }));
  return (
    <>
      <Line p1={p1} p2={p2} color={rim} strokeWidth={0.28} strokeCap="round" />
      <Line p1={p1} p2={p2} color={fill} strokeWidth={0.18} strokeCap="round" />
    </>
  );
}

function Pin({ vertexId, label, look }: Extract<Mark, { kind: "pin" }>): ReactElement {
  const { fill, ink, rim } = PIN_PAINT[look];
  const radius = PIN_RADIUS[look];
  return (
    <Group transform={movedTo(VERTICES[vertexId])}>
      {look === "lead" && <Circle c={ORIGIN} r={radius + 0.19} color={fill} opacity={0.35} />}
      <Circle c={ORIGIN} r={radius + 0.055} color={rim} />
      <Circle c={ORIGIN} r={radius} color={fill} />
      {label === SUGGESTED ? (
        <Path path={STAR} color={ink} />
      ) : (
        <BoardLabel text={label} at={ORIGIN} size={radius * (label === "×" ? 1.7 : 1.2)} color={ink} />
      )}
    </Group>
  );
}

function BoardMark({ mark }: { mark: Mark }): ReactElement {
  switch (mark.kind) {
    case "pin":
      return <Pin {...mark} />;
    case "free":
      return (
        <>
          <Circle c={VERTICES[mark.vertexId]} r={0.14} color={color.ink} />
          <Circle c={VERTICES[mark.vertexId]} r={0.1} color={color.card} />
        </>
      );
    case "link":
      return (
        <Line
          p1={VERTICES[mark.a]}
          p2={VERTICES[mark.b]}
          color={color.accent}
          strokeWidth={0.08}
          strokeCap="round"
        >
          <DashPathEffect intervals={[0.02, 0.2]} />
        </Line>
      );
    case "roadChoice":
      return <Bar edgeId={mark.edgeId} fill={color.accentTint} rim={color.accent} />;
    case "road":
      return <Bar edgeId={mark.edgeId} fill={seatColor[mark.seat].fill} rim={color.ink} />;
    case "arrow": {
      const from = VERTICES[mark.vertexId];
      const to = VERTICES[farEnd(mark.vertexId, mark.edgeId)];
      return (
        <Group transform={[...movedTo(from), { rotate: Math.atan2(to.y - from.y, to.x - from.x) }]}>
          <Shape path={ARROW} fill={color.accent} rim={color.card} />
        </Group>
      );
    }
    case "settlement":
      return (
        <Group transform={movedTo(VERTICES[mark.vertexId])}>
          <Shape path={HOUSE} fill={seatColor[mark.seat].fill} rim={color.ink} />
          <BoardLabel
            text={`${mark.seat}`}
            at={{ x: 0, y: 0.04 }}
            size={0.42}
            color={seatColor[mark.seat].ink}
          />
        </Group>
      );
  }
}

/** Skia nodes in board space, for a BoardView. */
export function BoardMarks({ marks }: { marks: readonly Mark[] }): ReactElement {
  return (
    <Group>
      {marks.map((mark) => (
        <BoardMark key={Object.values(mark).join()} mark={mark} />
      ))}
    </Group>
  );
}
