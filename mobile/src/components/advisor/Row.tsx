import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { color, corner, space } from "@/theme";
import { Touch, type TouchProps } from "../ui/Touch";
import { Txt } from "../ui/Txt";

export interface RowProps
  extends Pick<TouchProps, "onPress" | "aria-expanded">, Pick<ViewProps, "testID" | "onLayout"> {
  /** Says aloud what the badge shows, such as "Spot 3". */
  name: string;
  badge: ReactNode;
  title: string;
  /** Beside the title. */
  icons?: ReactNode;
  caption: string;
  /** A score, or the verb of a row that acts. */
  trailing: number | string;
  chosen?: boolean;
  /** Under the row, inside its card. */
  children?: ReactNode;
}

/** A line of the advisor's lists: a spot, a pair or a road. */
export function Row({
  name,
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
  const scored = typeof trailing === "number";
  const ending = scored ? trailing.toFixed(1) : trailing;
  // The label repeats the visible words in order, so that voice control finds the row by them.
  const label = `${name}: ${title}, ${ending}, ${caption}`;
  return (
    <View testID={testID} onLayout={onLayout} style={[styles.card, chosen && styles.chosen]}>
      <Touch
        {...touch}
        label={label}
        accessibilityHint={scored ? `Its score is ${ending}. Shows it on the board.` : undefined}
        style={styles.line}
      >
        {badge}
        <View style={styles.words}>
          <View style={styles.title}>
            <Txt kind="heading">{title}</Txt>
            {icons}
            <Txt kind={scored ? "heading" : "label"} tone={color.accent} style={styles.ending}>
              {ending}
            </Txt>
          </View>
          <Txt kind="caption">{caption}</Txt>
        </View>
      </Touch>
      {children}
    </View>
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
  ending: { marginLeft: "auto" },
  title: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
});
