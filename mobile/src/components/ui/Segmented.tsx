import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { color, corner, space } from "@/theme";
import { Touch } from "./Touch";
import { Txt } from "./Txt";

interface SegmentedProps<Value> {
  label: string;
  choices: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice of a few, as a group of radio buttons. */
export function Segmented<Value>({ label, choices, value, onChange }: SegmentedProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Touch
            key={choice.label}
            role="radio"
            label={choice.label}
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Txt kind="label" tone={chosen ? color.accent : color.muted} centred maxFontSizeMultiplier={1.3}>
              {choice.label}
            </Txt>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: corner.md, backgroundColor: color.well },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: corner.md,
    borderWidth: 2,
    borderColor: "transparent",
  },
  chosen: { backgroundColor: color.card, borderColor: color.accent },
});
