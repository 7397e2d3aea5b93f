import { isRed, type Roll, type Size } from "@island/shared";
import { Canvas, RoundedRect } from "@shopify/react-native-skia";
import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useMeasuredSize } from "@/hooks/useMeasuredSize";
import { chartColumns, rollCountText, type ChartColumn } from "@/lib/dice/chart";
import { boardColor, color, corner, space } from "@/theme";
import { Card } from "../ui/Card";
import { Txt } from "../ui/Txt";

/** Room for a count above the tallest bar, and for the totals under the bars. */
const LABEL_HEIGHT = 22;
/** Parts of a column's width. */
const COUNT_BAR = { left: 0.07, width: 0.6 };
const EXPECTED_BAR = { left: 0.72, width: 0.18 };

function Plot({ columns, view }: { columns: ChartColumn[]; view: Size }): ReactElement {
  const pitch = view.width / columns.length;
  const reach = view.height - 2 * LABEL_HEIGHT;
  const bar = (
    index: number,
    { left, width }: typeof COUNT_BAR,
    height: number,
  ): Size & { x: number; y: number } => ({
    x: (index + left) * pitch,
    y: LABEL_HEIGHT + reach * (1 - height),
    width: width * pitch,
    height: reach * height,
  });
  return (
    <View style={styles.layer}>
      <Canvas style={{ ...view, position: "absolute" }}>
        {columns.map(({ total, countHeight, expectedHeight }, index) => (
          <Fragment key={total}>
            <RoundedRect {...bar(index, COUNT_BAR, countHeight)} r={3} color={color.accent} />
            <RoundedRect {...bar(index, EXPECTED_BAR, expectedHeight)} r={3} color={color.faint} />
          </Fragment>
        ))}
      </Canvas>
      {columns.map(({ total, count, countHeight, spoken }) => (
        <View key={total} accessible role="img" aria-label={spoken} style={styles.column}>
          <Txt
            kind="label"
            tone={count > 0 ? color.accent : color.muted}
            centred
            maxFontSizeMultiplier={1.15}
            style={{
              marginBottom: reach * countHeight + 2,
              marginRight: pitch * (1 - COUNT_BAR.width - 2 * COUNT_BAR.left),
            }}
          >
            {count}
          </Txt>
          <Txt
            kind="label"
            tone={isRed(total) ? boardColor.red : color.ink}
            centred
            maxFontSizeMultiplier={1.15}
            style={styles.total}
          >
            {total}
          </Txt>
        </View>
      ))}
    </View>
  );
}

function Key({ name, fill }: { name: string; fill: string }): ReactElement {
  return (
    <View style={styles.key}>
      <View style={[styles.swatch, { backgroundColor: fill }]} />
      <Txt kind="caption">{name}</Txt>
    </View>
  );
}

export function DiceChart({ rolls }: { rolls: readonly Roll[] }): ReactElement {
  const [view, onLayout] = useMeasuredSize();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Txt kind="heading" style={styles.count}>
          {rollCountText(rolls.length)}
        </Txt>
        <Key name="Rolled" fill={color.accent} />
        <Key name="Expected" fill={color.faint} />
      </View>
      <View onLayout={onLayout} style={styles.plot}>
        {view && <Plot columns={chartColumns(rolls)} view={view} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.xs, paddingBottom: space.md },
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.md },
  count: { flexGrow: 1 },
  key: { flexDirection: "row", alignItems: "center", gap: space.xs },
  swatch: { width: 10, height: 10, borderRadius: corner.round },
  plot: { flexGrow: 1, minHeight: 140 },
  layer: { position: "absolute", inset: 0, flexDirection: "row" },
  column: { flex: 1, justifyContent: "flex-end" },
  total: { height: LABEL_HEIGHT, paddingTop: 2, borderTopWidth: 1, borderTopColor: color.line },
});
