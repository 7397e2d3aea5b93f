import { freeVertices, spotLabel } from "@island/shared";
import { memo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Advisor } from "@/hooks/useAdvisor";
import { placeSettlement } from "@/lib/advisor/setup";
import { space } from "@/theme";
import { Button } from "../ui/Button";
import { Row } from "./Row";
import { SpotName } from "./SpotName";

interface CornerProps extends Pick<Advisor, "sites" | "act"> {
  vertexId: number;
}

const Corner = memo(function Corner({ sites, act, vertexId }: CornerProps): ReactElement {
  return (
    <Row
      testID="spot-choice"
      label={`Settle on ${spotLabel(sites, vertexId)}`}
      onPress={() => act((setup) => placeSettlement(setup, vertexId))}
      style={styles.corner}
    >
      <View style={styles.centre}>
        <SpotName sites={sites} vertexId={vertexId} />
      </View>
    </Row>
  );
});

/** The twin of a tap on a corner: the best free spots, and on request all the others, for a screen reader too. */
export function Recorder({
  advisor: { advice, placements, sites, act },
}: {
  advisor: Advisor;
}): ReactElement {
  const [showAll, setShowAll] = useState(false);
  const corners = showAll ? freeVertices(placements) : advice.spots.map(({ vertexId }) => vertexId);
  return (
    <>
      <View style={styles.grid}>
        {corners.map((vertexId) => (
          <Corner key={vertexId} sites={sites} act={act} vertexId={vertexId} />
        ))}
      </View>
      {!showAll && (
        <Button compact look="plain" label="List every free corner" onPress={() => setShowAll(true)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  corner: { flexGrow: 1, minWidth: "49%" },
  centre: { alignItems: "center" },
});
