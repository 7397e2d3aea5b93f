import { farEnd, NO_TARGET_TEXT, roadHeading, spotLabel, VERTICES } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Advisor } from "@/hooks/useAdvisor";
import { useTextScale } from "@/hooks/useTextScale";
import { contestCaption, edgeCaption } from "@/lib/advisor/captions";
import { placeRoad } from "@/lib/advisor/setup";
import { color } from "@/theme";
import { Icon } from "../ui/Icon";
import { Txt } from "../ui/Txt";
import { Badge, PIN_PAINT } from "./Badge";
import { Line, Row } from "./Row";
import { SpotName } from "./SpotName";

/** Room for all that a reply can add to a row. */
const ROW_HEIGHT = 58;

interface RoadRowsProps {
  advisor: Advisor;
  seat: number;
  vertexId: number;
}

/** The roads of the settlement just placed. They keep the board's order, whichever turns out best. */
export function RoadRows({ advisor, seat, vertexId }: RoadRowsProps): ReactElement {
  const { advice, board, seating, sites, act } = advisor;
  const roads = advice.seatPlans[seat]?.roads ?? [];
  const minHeight = ROW_HEIGHT * useTextScale() ** 1.5;
  const from = VERTICES[vertexId];
  return (
    <>
      {from.edges.map((edgeId) => {
        const road = roads.find((option) => option.edgeId === edgeId);
        const target = road?.target ?? null;
        const own = seat === seating.seat;
        const best = own && edgeId === roads.at(0)?.edgeId;
        const heading = roadHeading(vertexId, edgeId);
        const contest = own && road && contestCaption(road, advisor);
        const caption =
          contest || (road && target === null ? NO_TARGET_TEXT : edgeCaption(board.tiles, edgeId));
        const to = VERTICES[farEnd(vertexId, edgeId)];
        const toward = target === null ? "" : `, toward ${spotLabel(sites, target)}`;
        return (
          <Row
            key={edgeId}
            testID="road-choice"
            label={`${best ? "Best road" : "Road"}: ${heading}${toward}. ${caption}`}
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
              <Txt kind="strong">{heading[0].toUpperCase() + heading.slice(1)}</Txt>
              {target !== null && (
                <>
                  <Txt kind="caption">toward</Txt>
                  <SpotName sites={sites} vertexId={target} />
                </>
              )}
              {best && (
                <View style={styles.star}>
                  <Icon name="star" size={16} tone={color.accent} />
                </View>
              )}
            </Line>
            <Txt kind="caption" tone={contest ? color.caution : undefined}>
              {caption}
            </Txt>
          </Row>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ star: { marginLeft: "auto" } });
