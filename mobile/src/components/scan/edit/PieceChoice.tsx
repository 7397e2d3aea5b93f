import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { color, corner } from "@/theme";
import { Touch, type TouchProps } from "../../ui/Touch";

/** A key for one kind of piece. Every key looks and is available, since the table may differ from the box. */
export function PieceChoice({ chosen, style, ...touch }: TouchProps & { chosen: boolean }): ReactElement {
  return (
    <Touch
      {...touch}
      role="radio"
      aria-checked={chosen}
      style={[styles.key, chosen && styles.chosen, style]}
    />
  );
}

const styles = StyleSheet.create({
  key: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.sm,
    borderWidth: 2,
    borderColor: color.line,
    backgroundColor: color.card,
  },
  chosen: { borderColor: color.accent, backgroundColor: color.accentTint },
});
