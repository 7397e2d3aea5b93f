import { DICE_TOTALS, isRed, type Roll } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { lastRollText } from "@/lib/dice/chart";
import { recordRoll, undoRoll } from "@/store/useDiceStore";
import { boardColor, color, corner, shadow, space } from "@/theme";
import { Icon } from "../ui/Icon";
import { Status } from "../ui/Status";
import { Touch } from "../ui/Touch";
import { Txt } from "../ui/Txt";

const RECENT_ROLLS = 6;

export function Keypad({ rolls }: { rolls: readonly Roll[] }): ReactElement {
  const recent = rolls.slice(-RECENT_ROLLS).map(({ total }) => total);
  const last = recent.pop();
  return (
    <>
      <Status says={lastRollText(rolls)}>
        <Txt maxFontSizeMultiplier={1.4} tone={color.muted} centred>
          {last === undefined
            ? "Tap the total of your dice."
            : `Last rolls: ${recent.map((total) => `${total}, `).join("")}`}
          <Txt kind="strong" maxFontSizeMultiplier={1.4}>
            {last}
          </Txt>
        </Txt>
      </Status>
      <View style={styles.keys}>
        {DICE_TOTALS.map((total) => (
          <Touch
            repeatable
            key={total}
            label={String(total)}
            onPress={() => recordRoll(total)}
            style={styles.key}
          >
            <Txt kind="title" tone={isRed(total) ? boardColor.red : color.ink}>
              {total}
            </Txt>
          </Touch>
        ))}
        <Touch
          repeatable
          label="Undo"
          disabled={last === undefined}
          onPress={undoRoll}
          style={[styles.key, styles.undo]}
        >
          <Icon name="arrow-undo-outline" size={24} tone={color.accent} />
        </Touch>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  key: {
    flexGrow: 1,
    flexBasis: "21%",
    minHeight: 54,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.md,
    backgroundColor: color.card,
    ...shadow.resting,
  },
  undo: { backgroundColor: color.accentTint, boxShadow: "none" },
});
