import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import type { Turn } from "@/lib/advisor/setup";
import { undoPlacement } from "@/store/setupActions";
import { color, seatColor, space } from "@/theme";
import { Button } from "../ui/Button";
import { Txt } from "../ui/Txt";
import { Badge, seatPaint } from "./Badge";

const DONE = { fill: color.good, ink: color.onAccent, rim: color.good };
const PROMPTS = {
  settlement: "Tap a corner to settle",
  road: "Tap an edge for the road",
  complete: "Time for the first roll",
};

/** Whose turn it is and what to tap, with Undo. */
export function TurnBar({ turn, canUndo }: { turn: Turn; canUndo: boolean }): ReactElement {
  const title =
    turn.step === "complete" ? "Setup complete" : `Seat ${turn.seat} · ${seatColor[turn.seat].name}`;
  const prompt = PROMPTS[turn.step];
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}. ${prompt}`), [title, prompt]);
  return (
    <View style={styles.bar}>
      {turn.step === "complete" ? (
        <Badge paint={DONE} icon="checkmark" size={36} />
      ) : (
        <Badge paint={seatPaint(turn.seat)} label={`${turn.seat}`} size={36} />
      )}
      <View testID="turn" role="status" style={styles.words}>
        <Txt kind="heading">{title}</Txt>
        <Txt kind="caption">{prompt}</Txt>
      </View>
      <Button
        compact
        look="secondary"
        icon="arrow-undo"
        label="Undo"
        disabled={!canUndo}
        onPress={undoPlacement}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flex: 1 },
});
