import type { Roll } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useMeasuredSize } from "@/hooks/useMeasuredSize";
import { useTimeOfOpening } from "@/hooks/useTimeOfOpening";
import { beginningOf } from "@/lib/dice/began";
import { chartColumns, rollCountText } from "@/lib/dice/chart";
import { canDraw } from "@/services/graphics";
import { color, corner, space } from "@/theme";
import { Card } from "../ui/Card";
import { Txt } from "../ui/Txt";
import { DicePlot } from "./DicePlot";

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
  const beginning = beginningOf(rolls, useTimeOfOpening());
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Txt kind="heading">{rollCountText(rolls.length)}</Txt>
        {beginning && (
          <Txt
            kind={beginning.stale ? "label" : "caption"}
            tone={beginning.stale ? color.caution : undefined}
          >
            {beginning.text}
          </Txt>
        )}
      </View>
      <View onLayout={onLayout} style={styles.plot}>
        {view && <DicePlot columns={chartColumns(rolls)} view={view} />}
      </View>
      <View style={styles.legend}>
        {canDraw ? (
          <>
            <Key name="Rolled" fill={color.accent} />
            <Key name="Expected" fill={color.faint} />
          </>
        ) : (
          <Txt kind="caption">The bars need WebGL, which is off in this browser.</Txt>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, paddingBottom: space.md },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.md,
  },
  plot: { flexGrow: 1, minHeight: 140 },
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: space.lg },
  key: { flexDirection: "row", alignItems: "center", gap: space.xs },
  swatch: { width: 10, height: 10, borderRadius: corner.round },
});
