import { freeVertices, spotLabel, type Placement } from "@island/shared";
import { memo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Advisor } from "@/hooks/useAdvisor";
import { bestSpots } from "@/lib/advisor/advice";
import { chipWords } from "@/lib/advisor/captions";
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
      label={`Settle on ${chipWords(sites, vertexId)}: ${spotLabel(sites, vertexId)}`}
      onPress={() => act((setup) => placeSettlement(setup, vertexId))}
      style={styles.corner}
    >
      <View style={styles.centre}>
        <SpotName sites={sites} vertexId={vertexId} />
      </View>
    </Row>
  );
});

interface RecorderProps {
  advisor: Advisor;
  /** Most of its rows serve the next turn too, and building them again would slow each placement. */
  hidden: boolean;
}

/** The twin of a tap on a corner: the best free spots, and on request all the others, for a screen reader too. */
export function Recorder({
  advisor: { advice, placements, sites, act },
  hidden,
}: RecorderProps): ReactElement {
  const [allListedAt, setAllListedAt] = useState<Placement[] | null>(null);
  const listsAll = allListedAt === placements;
  const corners = listsAll ? new Set([...advice.ranking, ...freeVertices(placements)]) : bestSpots(advice);
  return (
    <View style={hidden && styles.hidden}>
      <View style={styles.grid}>
        {[...corners].map((vertexId) => (
          <Corner key={vertexId} sites={sites} act={act} vertexId={vertexId} />
        ))}
      </View>
      {!listsAll && (
        <Button
          compact
          look="plain"
          label="List every free corner"
          onPress={() => setAllListedAt(placements)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: "none" },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  corner: { flexGrow: 1, minWidth: "49%" },
  centre: { alignItems: "center" },
});
