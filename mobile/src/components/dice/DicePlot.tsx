import { isRed, type Point, type Size } from "@island/shared";
import { RoundedRect } from "@shopify/react-native-skia";
import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ChartColumn } from "@/lib/dice/chart";
import { canDraw } from "@/services/graphics";
import { boardColor, color, textStyle } from "@/theme";
import { Drawing } from "../ui/Drawing";
import { Txt } from "../ui/Txt";

/** Room for a count above the tallest bar, and for the totals under the bars. */
const LABEL_HEIGHT = 26;
const MOST_GROWTH = 1.3;
/** The widest digit with a little air, as a part of the font's size. */
const DIGIT_WIDTH = 0.72;
/** Parts of a column's width. */
const COUNT_BAR = { left: 0.07, width: 0.6 };
const EXPECTED_BAR = { left: 0.72, width: 0.18 };

/** Each total's count beside what is expected, as bars with their figures. */
export function DicePlot({ columns, view }: { columns: ChartColumn[]; view: Size }): ReactElement {
  const pitch = view.width / columns.length;
  const reach = view.height - 2 * LABEL_HEIGHT;
  const digits = Math.max(...columns.map(({ count }) => String(count).length));
  const largestFont = pitch / (digits * DIGIT_WIDTH);
  const fontSize = Math.min(textStyle.label.fontSize, largestFont);
  const bar = (index: number, { left, width }: typeof COUNT_BAR, height: number): Point & Size => ({
    x: (index + left) * pitch,
    y: LABEL_HEIGHT + reach * (1 - height),
    width: width * pitch,
    height: reach * height,
  });
  return (
    <View style={styles.layer}>
      {canDraw && (
        <Drawing size={view}>
          {columns.map(({ total, countHeight, expectedHeight }, index) => (
            <Fragment key={total}>
              <RoundedRect {...bar(index, COUNT_BAR, countHeight)} r={3} color={color.accent} />
              <RoundedRect {...bar(index, EXPECTED_BAR, expectedHeight)} r={3} color={color.faint} />
            </Fragment>
          ))}
        </Drawing>
      )}
      {columns.map(({ total, count, countHeight, expectedHeight, spoken }) => {
        // Three digits are wider than their bar, so they stand over both bars.
        const [middle, height] =
          count < 100
            ? [COUNT_BAR.left + COUNT_BAR.width / 2, countHeight]
            : [0.5, Math.max(countHeight, expectedHeight)];
        return (
          <View key={total} accessible role="img" aria-label={spoken} style={styles.column}>
            <Txt
              kind="label"
              tone={count > 0 ? color.accent : color.muted}
              centred
              maxFontSizeMultiplier={Math.min(MOST_GROWTH, largestFont / fontSize)}
              style={{
                fontSize,
                width: 2 * pitch,
                left: (middle - 1) * pitch,
                marginBottom: reach * height + 2,
              }}
            >
              {count}
            </Txt>
            <Txt
              kind="label"
              tone={isRed(total) ? boardColor.red : color.ink}
              centred
              maxFontSizeMultiplier={MOST_GROWTH}
              style={styles.total}
            >
              {total}
            </Txt>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, flexDirection: "row" },
  column: { flex: 1, justifyContent: "flex-end" },
  total: { height: LABEL_HEIGHT, paddingTop: 2, borderTopWidth: 1, borderTopColor: color.line },
});
