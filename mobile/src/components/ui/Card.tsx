import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { color, corner, shadow, space } from "@/theme";

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: corner.lg,
    backgroundColor: color.card,
    ...shadow.resting,
  },
});
