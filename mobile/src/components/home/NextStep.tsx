import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { currentTurn } from "@/lib/advisor/setup";
import { useBoardStore } from "@/store/useBoardStore";
import { color, corner, shadow, space } from "@/theme";
import { Button } from "../ui/Button";

/** Under the island: the way back into a setup, or Analyze for a board that already lies on the table. */
export function NextStep(): ReactElement | null {
  const { board, placements, players } = useBoardStore();
  if (placements.length > 0)
    return (
      <Button
        label={currentTurn(placements, players).step === "complete" ? "Review setup" : "Continue setup"}
        look="plain"
        icon="home"
        onPress={() => router.navigate("/analysis?view=setup")}
        style={[styles.pill, styles.quiet]}
      />
    );
  if (board.source !== "scan") return null;
  return (
    <Button
      label="Analyze this board"
      icon="bulb"
      onPress={() => router.navigate("/analysis")}
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: "center",
    minHeight: 48,
    marginHorizontal: space.sm,
    marginBottom: space.md,
    paddingHorizontal: space.xl,
    borderRadius: corner.xl,
    ...shadow.resting,
  },
  quiet: { backgroundColor: color.card },
});
