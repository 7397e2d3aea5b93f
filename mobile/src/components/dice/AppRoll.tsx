import { rollDice, type Roll } from "@island/shared";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { lastRollText } from "@/lib/dice/chart";
import { secureRandomByte } from "@/services/secureRandom";
import { recordRoll, undoRoll } from "@/store/useDiceStore";
import { boardColor, color, corner, space } from "@/theme";
import { Button } from "../ui/Button";
import { Status } from "../ui/Status";
import { Txt } from "../ui/Txt";
import { Die } from "./Die";

const DIE_SIZE = 76;

export function AppRoll({ rolls }: { rolls: readonly Roll[] }): ReactElement {
  const [throws, setThrows] = useState(0);
  const last = rolls.at(-1);
  const [first, second] = last?.dice ?? [];

  function roll(): void {
    recordRoll(rollDice(secureRandomByte));
    setThrows((before) => before + 1);
  }

  return (
    <>
      <Status says={lastRollText(rolls)} style={styles.tray}>
        <Die face={first} size={DIE_SIZE} spin={1} throws={throws} />
        <Die face={second} size={DIE_SIZE} spin={-1} throws={throws} />
        <View style={styles.result}>
          <Txt kind="overline" tone={color.ink} centred maxFontSizeMultiplier={1.2}>
            {last ? `Roll ${rolls.length}` : "No roll yet"}
          </Txt>
          <Txt kind="display" testID="last-total" centred maxFontSizeMultiplier={1.2} style={styles.total}>
            {last?.total ?? "–"}
          </Txt>
        </View>
      </Status>
      <View style={styles.actions}>
        <Button
          repeatable
          label="Undo"
          icon="arrow-undo-outline"
          look="secondary"
          disabled={!last}
          onPress={undoRoll}
        />
        <Button label="Roll" icon="dice-outline" onPress={roll} style={styles.roll} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tray: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.lg,
    paddingVertical: space.xl,
    borderRadius: corner.xl,
    backgroundColor: boardColor.sea,
  },
  result: { width: 108 },
  total: { fontSize: 52, lineHeight: 60 },
  actions: { flexDirection: "row", gap: space.sm, marginTop: space.xs },
  roll: { flex: 1 },
});
