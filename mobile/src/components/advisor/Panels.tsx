import { router } from "expo-router";
import { useRef, type ReactElement } from "react";
import { StyleSheet, View, type ScrollView } from "react-native";
import type { Advisor } from "@/hooks/useAdvisor";
import { clearSetup } from "@/store/setupActions";
import { space } from "@/theme";
import { Button } from "../ui/Button";
import { AdviceList } from "./AdviceList";
import { AdviceSteps } from "./AdviceSteps";
import { PairRow } from "./PairRow";
import { RoadChoices, SettlementChoices } from "./PlacementChoices";
import { Production } from "./Production";
import { SpotRow } from "./SpotRow";
import { PlayersPicker, SeatPicker, TurnOrder } from "./TablePickers";
import { TurnBar } from "./TurnBar";

interface ChoosingProps<Choice> {
  advisor: Advisor;
  chosen: Choice;
  onChoose: (choice: Choice) => void;
}

/** A vertex id, the recommended pair, or nothing. */
export type SpotChoice = number | "pair" | null;

export function SpotsPanel({ advisor, chosen, onChoose }: ChoosingProps<SpotChoice>): ReactElement {
  const { advice, sites } = advisor;
  const list = useRef<ScrollView>(null);
  const toggle = (choice: SpotChoice): void => onChoose(choice === chosen ? null : choice);
  return (
    <AdviceList ref={list} advisor={advisor} empty={advice.spots.length === 0}>
      {advice.pairs.length > 0 && (
        <PairRow
          brief
          testID="recommended-pair"
          pair={advice.pairs[0]}
          sites={sites}
          rank={1}
          chosen={chosen === "pair"}
          onPress={() => toggle("pair")}
        />
      )}
      {advice.spots.map(({ vertexId, score }, place) => (
        <SpotRow
          key={vertexId}
          site={sites[vertexId]}
          rank={place + 1}
          score={score}
          open={vertexId === chosen}
          onPress={() => toggle(vertexId)}
          // A row grows as it opens, and that brings it into view, also after a tap on the board.
          onLayout={({ nativeEvent }) =>
            vertexId === chosen && list.current?.scrollTo({ y: nativeEvent.layout.y })
          }
        />
      ))}
    </AdviceList>
  );
}

export function PairsPanel({ advisor, chosen, onChoose }: ChoosingProps<number>): ReactElement {
  const { advice, sites } = advisor;
  return (
    <AdviceList advisor={advisor} empty={advice.pairs.length === 0}>
      {advice.pairs.map((pair, place) => (
        <PairRow
          key={`${pair.a}-${pair.b}`}
          testID="pair-row"
          pair={pair}
          sites={sites}
          rank={place + 1}
          chosen={place === chosen}
          onPress={() => onChoose(place)}
        />
      ))}
    </AdviceList>
  );
}

export function SeatPanel({ advisor, seat }: { advisor: Advisor; seat: number }): ReactElement {
  const text = advisor.advice.words[seat];
  return (
    <AdviceList advisor={advisor} empty={!text}>
      <View style={styles.pickers}>
        <SeatPicker players={advisor.players} seat={seat} />
        <View style={styles.players}>
          <PlayersPicker players={advisor.players} />
        </View>
      </View>
      {text && <AdviceSteps text={text} />}
    </AdviceList>
  );
}

export function SetupPanel({ advisor }: { advisor: Advisor }): ReactElement {
  const { turn, placements, players } = advisor;
  const begun = placements.length > 0;
  return (
    <>
      <TurnBar turn={turn} canUndo={begun} />
      {/* The key returns the list to its top for each new action. */}
      <AdviceList key={`${placements.length}-${turn.step}`} advisor={advisor}>
        {turn.step !== "complete" && <TurnOrder players={players} order={turn.order} />}
        {!begun && <PlayersPicker players={players} />}
        {turn.step === "settlement" && <SettlementChoices advisor={advisor} />}
        {turn.step === "road" && <RoadChoices advisor={advisor} vertexId={turn.vertexId} />}
        {turn.step === "complete" && (
          <>
            <Production advisor={advisor} />
            <Button icon="dice-outline" label="Roll the dice" onPress={() => router.push("/dice")} />
          </>
        )}
        {begun && <Button compact look="plain" label="Start over" onPress={() => void clearSetup()} />}
      </AdviceList>
    </>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xs },
  players: { flexGrow: 1 },
});
