import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { color, corner, space } from "@/theme";
import { IconButton } from "../../ui/IconButton";

interface UndoRowProps {
  canUndo: boolean;
  onUndo: () => void;
  children: ReactNode;
}

/** The main buttons of a step that edits, with Undo always in the same place beside them. */
export function UndoRow({ canUndo, onUndo, children }: UndoRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        label="Undo"
        icon="arrow-undo-outline"
        tone={color.accent}
        disabled={!canUndo}
        onPress={onUndo}
        style={styles.undo}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm },
  undo: { width: 52, borderRadius: corner.lg, backgroundColor: color.accentTint, boxShadow: "none" },
});
