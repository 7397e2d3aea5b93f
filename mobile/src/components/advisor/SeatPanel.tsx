import { openingNote, roadHeading, SNAKE_ORDER } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Advisor } from "@/hooks/useAdvisor";
import { heldBy } from "@/lib/advisor/seats";
import { ownPlan } from "@/lib/advisor/situation";
import { space } from "@/theme";
import { Notice } from "../ui/Notice";
import { Txt } from "../ui/Txt";
import { AdviceList, type PanelProps } from "./AdviceList";
import { Badge, seatPaint } from "./Badge";
import { Choices } from "./Choices";
import { Contest, Destination } from "./Destination";
import { Line } from "./Row";
import { SectionTitle } from "./SectionTitle";
import { SpotName } from "./SpotName";
import { PlayersPicker, SeatPicker } from "./TablePickers";

function OwedRoad({ advisor }: { advisor: Advisor }): ReactElement | null {
  const { turn, sites } = advisor;
  const road = ownPlan(advisor)?.roads.at(0);
  if (!road || turn.step !== "road") return null;
  return (
    <SectionTitle title="Road now">
      <Destination sites={sites} heading={roadHeading(turn.vertexId, road.edgeId)} road={road} />
      <Contest advisor={advisor} road={road} />
    </SectionTitle>
  );
}

function ExpectedToGo({ advisor }: { advisor: Advisor }): ReactElement | null {
  const { placements, players, seating, sites } = advisor;
  const taken = ownPlan(advisor)?.takenBefore ?? [];
  if (taken.length === 0) return null;
  return (
    <View testID="expected-to-go" style={styles.expected}>
      <SectionTitle title="Expected to go first">
        {taken.map((vertexId, wait) => (
          <View key={vertexId} style={styles.taken}>
            <Badge
              paint={seatPaint(seating.colours, SNAKE_ORDER[players][placements.length + wait])}
              icon="close"
              size={18}
            />
            <SpotName sites={sites} vertexId={vertexId} />
          </View>
        ))}
      </SectionTitle>
    </View>
  );
}

/** The player's plan, in the order in which it will happen. */
export function SeatPanel(panel: PanelProps): ReactElement {
  const { advisor } = panel;
  const { placements, players, seating, sites } = advisor;
  const held = seating.seat === null ? null : heldBy(seating.seat, placements);
  const done = held?.length === 2;
  return (
    <AdviceList advisor={advisor} empty={held !== null && !done && !ownPlan(advisor)?.choices.length}>
      <Line>
        <SeatPicker players={players} seating={seating} />
        <View style={styles.players}>
          <PlayersPicker players={players} />
        </View>
      </Line>
      {held === null && (
        <View style={styles.question}>
          <Txt kind="heading">Which seat is yours?</Txt>
          <Txt>Seat 1 settles first. Choose yours above to see what to take, and why.</Txt>
        </View>
      )}
      <OwedRoad advisor={advisor} />
      <ExpectedToGo advisor={advisor} />
      <Choices {...panel} detailed />
      {done && (
        <Notice
          mood="good"
          title="Both of your settlements are placed"
          message={openingNote(held.map((vertexId) => sites[vertexId]))}
        />
      )}
    </AdviceList>
  );
}

const styles = StyleSheet.create({
  players: { flexGrow: 1 },
  question: { gap: space.xs, padding: space.sm },
  expected: { paddingBottom: 2 },
  taken: { flexDirection: "row", alignItems: "center", gap: 3 },
});
