import { openingNote, roadHeading } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Advisor } from "@/hooks/useAdvisor";
import { EXPECTED } from "@/lib/advisor/marks";
import { heldBy } from "@/lib/advisor/seats";
import { expectedToGo, ownChoices, ownPlan } from "@/lib/advisor/situation";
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
  const { seating, sites } = advisor;
  const taken = expectedToGo(advisor);
  if (taken.length === 0) return null;
  return (
    <View testID="expected-to-go" style={styles.expected}>
      <SectionTitle title="Expected to go before your turn" />
      <Line style={styles.picks}>
        {taken.map(({ vertexId, seat }) => (
          <View key={vertexId} style={styles.taken}>
            <Badge paint={seatPaint(seating.colours, seat)} label={EXPECTED} size={20} />
            <SpotName sites={sites} vertexId={vertexId} />
          </View>
        ))}
      </Line>
    </View>
  );
}

/** The player's plan, and the forecast that it rests on. */
export function SeatPanel(panel: PanelProps): ReactElement {
  const { advisor } = panel;
  const { placements, players, seating, sites } = advisor;
  const held = seating.seat === null ? null : heldBy(seating.seat, placements);
  const done = held?.length === 2;
  return (
    <AdviceList advisor={advisor} empty={held !== null && !done && ownChoices(advisor).length === 0}>
      {held === null && (
        <View style={styles.question}>
          <Txt kind="heading">Which seat is yours?</Txt>
          <Txt>Seat 1 settles first. Choose yours to see what to take, and why.</Txt>
        </View>
      )}
      <Line style={styles.pickers}>
        <SeatPicker players={players} seating={seating} />
        <View style={styles.players}>
          <PlayersPicker players={players} />
        </View>
      </Line>
      <OwedRoad advisor={advisor} />
      <Choices
        {...panel}
        detailed
        afterBest={
          <>
            <ExpectedToGo advisor={advisor} />
            <SectionTitle title="Other good choices" />
          </>
        }
      />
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
  pickers: { marginTop: space.xs },
  players: { flexGrow: 1 },
  question: { gap: space.xs, padding: space.sm },
  expected: { gap: 2 },
  picks: { columnGap: space.md, rowGap: space.xs, paddingHorizontal: space.xs },
  taken: { flexDirection: "row", alignItems: "center", gap: 3 },
});
