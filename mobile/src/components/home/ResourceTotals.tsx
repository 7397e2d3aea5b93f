import { pipsByResource, RESOURCES, type Tile } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/theme";
import { ResourceIcon } from "../board/ResourceIcon";
import { Txt } from "../ui/Txt";

export function ResourceTotals({ tiles }: { tiles: readonly Tile[] }): ReactElement {
  const totals = pipsByResource(tiles);
  return (
    <View style={styles.block}>
      <Txt kind="overline" centred>
        Pips by resource
      </Txt>
      <View style={styles.row}>
        {RESOURCES.map((resource) => (
          <View
            key={resource}
            accessible
            role="img"
            aria-label={`${resource}: ${totals[resource]} pips`}
            style={styles.total}
          >
            <View style={styles.figure}>
              <ResourceIcon resource={resource} size={26} />
              <Txt kind="heading" maxFontSizeMultiplier={1.3}>
                {totals[resource]}
              </Txt>
            </View>
            <Txt kind="caption" maxFontSizeMultiplier={1.3} style={styles.name}>
              {resource}
            </Txt>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm, paddingTop: space.xs },
  row: { flexDirection: "row" },
  total: { flex: 1, alignItems: "center" },
  figure: { flexDirection: "row", alignItems: "center", gap: space.xs },
  name: { textTransform: "capitalize" },
});
