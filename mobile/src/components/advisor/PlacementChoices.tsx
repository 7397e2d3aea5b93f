import { listed, roadHeading, VERTICES, type Site } from "@island/shared";
import { useState, type ReactElement } from "react";
import type { Advisor } from "@/hooks/useAdvisor";
import { cornerCaption, edgeCaption } from "@/lib/advisor/captions";
import { SUGGESTED, suggestedSpot } from "@/lib/advisor/marks";
import { freeVertices, placeRoad, placeSettlement } from "@/lib/advisor/setup";
import { Button } from "../ui/Button";
import { Badge, PIN_PAINT } from "./Badge";
import { Row, type RowProps } from "./Row";
import { SiteRow } from "./SpotRow";

// Every tap on the board has its twin in these lists, for a screen reader or an unsteady hand.

export function SettlementChoices({ advisor }: { advisor: Advisor }): ReactElement {
  const { advice, board, placements, sites, turn, act } = advisor;
  const [showAll, setShowAll] = useState(false);
  const suggested = suggestedSpot(advice, turn);
  const choice = (
    vertexId: number,
    name: string,
  ): Pick<RowProps, "name" | "trailing" | "onPress"> & { site: Site } => ({
    site: sites[vertexId],
    name,
    trailing: "Place",
    onPress: () => act((table) => placeSettlement(table.placements, table.players, vertexId)),
  });
  return (
    <>
      {suggested !== null && (
        <SiteRow
          {...choice(suggested, "Suggested")}
          testID="suggested-spot"
          chosen
          badge={<Badge paint={PIN_PAINT.lead} label={SUGGESTED} />}
        />
      )}
      {advice.spots.map(
        ({ vertexId }, rank) =>
          vertexId !== suggested && (
            <SiteRow
              key={vertexId}
              {...choice(vertexId, `Spot ${rank + 1}`)}
              testID="spot-choice"
              badge={<Badge paint={PIN_PAINT.rank} label={`${rank + 1}`} />}
            />
          ),
      )}
      <Button
        compact
        look="plain"
        label={showAll ? "Hide the free corners" : "List every free corner"}
        onPress={() => setShowAll(!showAll)}
      />
      {showAll &&
        freeVertices(placements).map((vertexId) => {
          const caption = cornerCaption(board.tiles, vertexId);
          return (
            <SiteRow
              key={vertexId}
              {...choice(vertexId, `Corner on ${listed(sites[vertexId].resources) || "the desert"}`)}
              testID="corner-choice"
              caption={caption}
              badge={<Badge paint={PIN_PAINT.later} icon="home" />}
            />
          );
        })}
    </>
  );
}

export function RoadChoices({
  advisor: { board, road, act },
  vertexId,
}: {
  advisor: Advisor;
  vertexId: number;
}): ReactElement {
  const edges = [...VERTICES[vertexId].edges].sort((a, b) => Number(b === road) - Number(a === road));
  return (
    <>
      {edges.map((edgeId) => {
        const advised = edgeId === road;
        const title = `Road ${roadHeading(vertexId, edgeId)}`;
        const caption = edgeCaption(board.tiles, edgeId);
        return (
          <Row
            key={edgeId}
            testID="road-choice"
            name={advised ? "Suggested road" : "Other road"}
            title={title}
            caption={caption}
            chosen={advised}
            badge={
              advised ? (
                <Badge paint={PIN_PAINT.lead} label={SUGGESTED} />
              ) : (
                <Badge paint={PIN_PAINT.later} icon="remove" />
              )
            }
            trailing="Place"
            onPress={() => act((table) => placeRoad(table.placements, edgeId))}
          />
        );
      })}
    </>
  );
}
