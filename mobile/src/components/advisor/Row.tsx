import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { color, corner, space } from "@/theme";
import { Touch, type TouchProps } from "../ui/Touch";
import { Txt } from "../ui/Txt";

export interface RowProps
  extends Pick<TouchProps, "label" | "onPress" | "aria-expanded">, Pick<ViewProps, "testID" | "onLayout"> {
  badge: ReactNode;
  title: string;
  /** Beside the title. */
  icons?: ReactNode;
  caption: string;
  trailing?: ReactNode;
  chosen?: boolean;
  /** Under the row, inside its card. */
  children?: ReactNode;
}

/** A line of the advisor's lists: a spot, a pair or a road. */
export function Row({
  badge,
  title,
  icons,
  caption,
  trailing,
  chosen,
  children,
  testID,
  onLayout,
  ...touch
}: RowProps): ReactElement {
  return (
    <View testID={testID} onLayout={onLayout} style={[styles.card, chosen && styles.chosen]}>
      <Touch {...touch} style={styles.line}>
        {badge}
        <View style={styles.words}>
          <View style={styles.title}>
            <Txt kind="heading">{title}</Txt>
            {icons}
          </View>
          <Txt kind="caption">{caption}</Txt>
        </View>
        {trailing}
      </Touch>
      {children}
    </View>
  );
}

export function Score({ value }: { value: number }): ReactElement {
  return (
    <Txt kind="heading" tone={color.accent}>
      {value.toFixed(1)}
    </Txt>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.md, borderWidth: 1.5, borderColor: color.well, backgroundColor: color.card },
  chosen: { borderColor: color.accent },
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.md,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
  title: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
});
