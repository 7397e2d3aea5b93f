import type { ComponentProps, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { color, corner, space } from "@/theme";
import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";

/** A step's buttons side by side, or on further lines where large text needs them. */
export function FooterRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

/** Its words get their room first, and the main action most of what is left. */
export function FooterButton({ look = "primary", ...button }: ComponentProps<typeof Button>): ReactElement {
  return <Button {...button} look={look} style={[styles.button, look === "primary" && styles.main]} />;
}

export function FooterIcon(button: ComponentProps<typeof IconButton>): ReactElement {
  return <IconButton {...button} tone={color.accent} style={styles.icon} />;
}

export function UndoButton({ enabled, onPress }: { enabled: boolean; onPress: () => void }): ReactElement {
  return (
    <FooterIcon repeatable label="Undo" icon="arrow-undo-outline" disabled={!enabled} onPress={onPress} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
  main: { flexGrow: 3 },
  icon: {
    width: 52,
    minHeight: 52,
    borderRadius: corner.lg,
    backgroundColor: color.accentTint,
    boxShadow: "none",
  },
});
