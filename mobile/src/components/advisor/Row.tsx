import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { color, corner, space } from "@/theme";
import { Touch, type TouchProps } from "../ui/Touch";

export interface RowProps
  extends
    Pick<TouchProps, "label" | "onPress" | "aria-expanded" | "accessibilityHint">,
    Pick<ViewProps, "testID" | "onLayout" | "style"> {
  badge?: ReactNode;
  chosen?: boolean;
  /** In the row's card, but no part of its button. */
  beside?: ReactNode;
  children: ReactNode;
}

/** A card in the advisor's lists: a spot, a pair, a choice or a road. */
export function Row({
  badge,
  chosen,
  beside,
  children,
  testID,
  onLayout,
  style,
  ...touch
}: RowProps): ReactElement {
  return (
    <View testID={testID} onLayout={onLayout} style={[styles.card, chosen && styles.chosen, style]}>
      <Touch {...touch} style={styles.button}>
        {badge}
        <View style={styles.words}>{children}</View>
      </Touch>
      {beside}
    </View>
  );
}

/** Words and names side by side. What does not fit moves down whole. */
export function Line({ style, ...view }: ViewProps): ReactElement {
  return <View {...view} style={[styles.line, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.md, borderWidth: 1.5, borderColor: color.well, backgroundColor: color.card },
  chosen: { borderColor: color.accent },
  button: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6, rowGap: 2 },
});
