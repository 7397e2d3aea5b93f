import { layoutKey } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useMeasuredSize } from "@/hooks/useMeasuredSize";
import { useTextScale } from "@/hooks/useTextScale";
import { allTables, isUsed, RECENT_LIMITS, type Table } from "@/lib/recent/tables";
import { useBoardStore } from "@/store/useBoardStore";
import { space } from "@/theme";
import { Page } from "../ui/Page";
import { Txt } from "../ui/Txt";
import { RecentCard } from "./RecentCard";

const LEAST_CARD_WIDTH = 136;
const GAP = space.md;

export function RecentScreen(): ReactElement {
  const tables = allTables(useBoardStore());
  const [view, onLayout] = useMeasuredSize();
  const room = (view?.width ?? 0) + GAP;
  const columns = Math.max(1, Math.floor(room / (LEAST_CARD_WIDTH * useTextScale() + GAP)));

  function shelf(title: string, shown: Table[]): ReactElement | null {
    if (!view?.width || shown.length === 0) return null;
    return (
      <View style={styles.shelf}>
        <Txt kind="overline" role="heading">
          {title}
        </Txt>
        <View style={styles.grid}>
          {shown.map((table) => (
            <RecentCard
              key={table.board.id + layoutKey(table.board)}
              table={table}
              width={Math.floor(room / columns - GAP)}
              present={table === tables[0]}
            />
          ))}
        </View>
      </View>
    );
  }

  return (
    <Page title="Recent boards">
      <View onLayout={onLayout} style={styles.shelves}>
        {shelf("Your boards", tables.filter(isUsed))}
        {shelf(
          "Generated, not used",
          tables.filter((table) => !isUsed(table)),
        )}
        <Txt kind="caption">
          This phone keeps the last {RECENT_LIMITS.used} boards that you scanned, entered, opened, shared or
          set up, and {RECENT_LIMITS.unused} that you only generated.
        </Txt>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  shelves: { gap: space.xl },
  shelf: { gap: space.sm },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
});
