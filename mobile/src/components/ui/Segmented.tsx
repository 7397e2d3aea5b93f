import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTextScale } from "@/hooks/useTextScale";
import { color, corner, largeText, space } from "@/theme";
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
  const large = useTextScale() >= largeText;
  const twoByTwo = large && choices.length === 4;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, large && styles.wrapping]}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Touch
            key={choice.label}
            role="radio"
            label={choice.label}
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, twoByTwo && styles.half, chosen && styles.chosen]}
          >
            <Txt kind="label" tone={chosen ? color.accent : color.muted} centred maxFontSizeMultiplier={1.6}>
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
  wrapping: { flexWrap: "wrap" },
  half: { flexBasis: "40%" },
  chosen: { backgroundColor: color.card, borderColor: color.accent },
});
