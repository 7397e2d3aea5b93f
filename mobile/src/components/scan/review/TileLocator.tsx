import { TILES } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { color } from "@/theme";

const UNIT = 4.4;
const DOT = 1.5 * UNIT;

/** Where a tile lies on the island, since the sheet covers the board. */
export function TileLocator({ index }: { index: number }): ReactElement {
  return (
    <View aria-hidden style={styles.island}>
      {TILES.map(({ x, y }, tile) => (
        <View
          key={tile}
          style={[
            styles.dot,
            { transform: [{ translateX: x * UNIT }, { translateY: y * UNIT }] },
            tile === index && styles.here,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  island: { height: 8 * UNIT, alignItems: "center", justifyContent: "center" },
  dot: { position: "absolute", width: DOT, height: DOT, borderRadius: DOT / 2, backgroundColor: color.line },
  here: { backgroundColor: color.accent },
});
