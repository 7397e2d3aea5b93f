import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { describeStock } from "@/lib/scan/stock";
import { color, corner, space } from "@/theme";
import { Touch } from "../../ui/Touch";
import { Txt } from "../../ui/Txt";

interface PieceChoiceProps {
  name: string;
  /** How many the box still holds. A piece that has run out can still be chosen. */
  left: number;
  chosen: boolean;
  onChoose: () => void;
  icon?: ReactNode;
  /** Sets the name large, in this colour, as on a number token. */
  numeral?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function stockTone(left: number): string {
  if (left === 0) return color.muted;
  return left < 0 ? color.danger : color.good;
}

/** One of the box's pieces, as a radio button that says how many are left. */
export function PieceChoice({
  name,
  left,
  chosen,
  onChoose,
  icon,
  numeral,
  disabled,
  style,
}: PieceChoiceProps): ReactElement {
  const stock = describeStock(left);
  return (
    <Touch
      role="radio"
      label={`${name}, ${stock}`}
      aria-checked={chosen}
      disabled={disabled}
      onPress={onChoose}
      style={[
        styles.choice,
        !icon && styles.centred,
        left > 0 && styles.inStock,
        chosen && styles.chosen,
        style,
      ]}
    >
      {icon}
      <View style={styles.words}>
        <Txt
          kind={numeral ? "heading" : "label"}
          tone={numeral}
          centred={!icon}
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
        >
          {name}
        </Txt>
        <Txt
          kind="caption"
          tone={stockTone(left)}
          centred={!icon}
          maxFontSizeMultiplier={1.15}
          style={styles.stock}
        >
          {stock}
        </Txt>
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: corner.sm,
    borderWidth: 2,
    borderColor: color.well,
    backgroundColor: color.well,
  },
  centred: { justifyContent: "center" },
  inStock: { borderColor: color.line, backgroundColor: color.card },
  chosen: { borderColor: color.accent, backgroundColor: color.accentTint },
  words: { flexShrink: 1 },
  stock: { fontSize: 12, lineHeight: 15 },
});
