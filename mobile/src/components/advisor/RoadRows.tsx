import { farEnd, NO_TARGET_TEXT, roadHeading, VERTICES } from "@island/shared";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Advisor } from "@/hooks/useAdvisor";
import { useTextScale } from "@/hooks/useTextScale";
import { chipWords, contestCaption, edgeCaption } from "@/lib/advisor/captions";
import { placeRoad } from "@/lib/advisor/setup";
import { color, largeText } from "@/theme";
import { Icon } from "../ui/Icon";
import { Txt } from "../ui/Txt";
import { Badge, PIN_PAINT } from "./Badge";
import { Contest, Destination } from "./Destination";
import { Line, Row } from "./Row";

/** Room for all that a reply can add to a row: where it leads, and for the player who else is heading there. */
const ROW_HEIGHT = { rival: 56, own: 73 };

interface RoadRowsProps {
  advisor: Advisor;
  seat: number;
  vertexId: number;
}

function RoadRow({ advisor, seat, vertexId, edgeId }: RoadRowsProps & { edgeId: number }): ReactElement {
  const { advice, board, seating, sites, act } = advisor;
  const own = seat === seating.seat;
  const scale = Math.max(1, useTextScale());
  // Larger lines also wrap.
  const minHeight = ROW_HEIGHT[own ? "own" : "rival"] * scale ** 1.4;
  const roads = advice.seatPlans[seat]?.roads ?? [];
  const road = roads.find((option) => option.edgeId === edgeId);
  const best = own && edgeId === roads.at(0)?.edgeId;
  const heading = roadHeading(vertexId, edgeId);
  const sides = !best && scale < largeText ? edgeCaption(board.tiles, edgeId) : null;
  const spoken = [
    `${best ? "Best road" : "Road"}: ${heading}${sides ? `, ${sides}` : ""}`,
    road && (road.target === null ? NO_TARGET_TEXT : `Toward ${chipWords(sites, road.target)}`),
    road && own && contestCaption(road, advisor),
  ];
  const [from, to] = [VERTICES[vertexId], VERTICES[farEnd(vertexId, edgeId)]];
  return (
    <Row
      testID="road-choice"
      label={spoken.filter(Boolean).join(". ")}
      chosen={best}
      badge={
        <View style={{ transform: [{ rotate: `${Math.atan2(to.y - from.y, to.x - from.x)}rad` }] }}>
          <Badge paint={PIN_PAINT[best ? "lead" : "other"]} icon="arrow-forward" />
        </View>
      }
      onPress={() => act((setup) => placeRoad(setup, edgeId))}
      style={{ minHeight }}
    >
      <Line>
        <Txt kind="label" tone={best ? color.accent : undefined}>
          {best ? `Best road: ${heading}` : heading[0].toUpperCase() + heading.slice(1)}
        </Txt>
        {best && <Icon name="star" size={14} tone={color.accent} />}
        {sides && <Txt kind="caption">{sides}</Txt>}
      </Line>
      {road && (
        <Line>
          <Destination sites={sites} road={road} />
        </Line>
      )}
      {road && own && <Contest advisor={advisor} road={road} />}
    </Row>
  );
}

/** The roads of the settlement just placed. They keep the board's order, whichever turns out best. */
export function RoadRows(turn: RoadRowsProps): ReactElement {
  return (
    <>
      {VERTICES[turn.vertexId].edges.map((edgeId) => (
        <RoadRow key={edgeId} {...turn} edgeId={edgeId} />
      ))}
    </>
  );
}
