import { layoutKey } from "@island/shared";
import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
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
/** The strip's cards are narrower than the grid's, so that a cut one shows that it scrolls. */
const PEEK = space.xl;

function keyOf({ board }: Table): string {
  return board.id + layoutKey(board);
}

/** Unused boards lie in one strip, so that however many there are, the used ones begin on the first screen. */
export function RecentScreen(): ReactElement {
  const tables = allTables(useBoardStore());
  const used = tables.filter(isUsed);
  const unused = tables.filter((table) => !isUsed(table));
  const [view, onLayout] = useMeasuredSize();
  const room = (view?.width ?? 0) + GAP;
  const columns = Math.max(1, Math.floor(room / (LEAST_CARD_WIDTH * useTextScale() + GAP)));
  const cardWidth = Math.floor(room / columns - GAP);

  function card(table: Table, width: number): ReactElement {
    return <RecentCard key={keyOf(table)} table={table} width={width} present={table === tables[0]} />;
  }

  return (
    <Page title="Recent boards">
      <View onLayout={onLayout} style={styles.shelves}>
        {cardWidth > 0 && unused.length > 0 && (
          <>
            <Txt kind="overline" role="heading">
              Only generated
            </Txt>
            <FlatList
              horizontal
              data={unused}
              keyExtractor={keyOf}
              initialNumToRender={columns + 1}
              renderItem={({ item }) => card(item, cardWidth - PEEK)}
              style={styles.strip}
              contentContainerStyle={styles.stripCards}
            />
          </>
        )}
        <Txt kind="overline" role="heading">
          Your boards
        </Txt>
        {cardWidth > 0 && used.length > 0 && (
          <View style={styles.grid}>{used.map((table) => card(table, cardWidth))}</View>
        )}
        <Txt kind="caption">
          The last {RECENT_LIMITS.used} boards that you scanned, entered, opened, shared or set up stay here,
          however many more you generate.
        </Txt>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  shelves: { gap: space.sm },
  strip: { marginHorizontal: -space.lg },
  stripCards: { gap: GAP, paddingHorizontal: space.lg, paddingBottom: space.lg },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: GAP, marginBottom: space.sm },
});
