import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { color, space } from "@/theme";
import { Txt } from "../ui/Txt";

/** At the end of its line. */
export function Score({ points }: { points: number }): ReactElement {
  return (
    <Txt kind="heading" tone={color.accent} style={styles.score}>
      {points.toFixed(1)}
    </Txt>
  );
}

const styles = StyleSheet.create({ score: { marginLeft: "auto", paddingRight: space.xs } });
