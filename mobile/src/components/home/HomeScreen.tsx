import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useScreenAwake } from "@/hooks/useScreenAwake";
import { restorePreviousBoard, useBoardStore } from "@/store/useBoardStore";
import { space } from "@/theme";
import { BoardView } from "../board/BoardView";
import { IconButton } from "../ui/IconButton";
import { Page } from "../ui/Page";
import { MenuSheet } from "./MenuSheet";
import { OptionsSheet } from "./OptionsSheet";
import { ResourceTotals } from "./ResourceTotals";
import { Toolbar } from "./Toolbar";

const SOURCE_NAMES = { generated: "Generated board", code: "Shared board", scan: "Scanned board" };

export function HomeScreen(): ReactElement {
  const board = useBoardStore((state) => state.board);
  const hasPrevious = useBoardStore((state) => state.recent.length > 0);
  const [sheet, setSheet] = useState<"options" | "menu" | null>(null);
  const closeSheet = (): void => setSheet(null);

  useScreenAwake();

  return (
    <Page
      fixed
      title="Island Setup"
      overline={SOURCE_NAMES[board.source]}
      onBack={null}
      aside={
        <IconButton
          label="Previous board"
          icon="arrow-undo-outline"
          disabled={!hasPrevious}
          onPress={restorePreviousBoard}
        />
      }
    >
      <BoardView tiles={board.tiles} harbors={board.harbors} style={styles.sea} />
      <View style={styles.panel}>
        <ResourceTotals tiles={board.tiles} />
        <Toolbar onOptions={() => setSheet("options")} onMenu={() => setSheet("menu")} />
      </View>
      {sheet === "options" && <OptionsSheet onClose={closeSheet} />}
      {sheet === "menu" && <MenuSheet onClose={closeSheet} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  sea: { borderRadius: 0 },
  panel: { gap: space.sm, padding: space.sm, paddingBottom: space.md },
});
