import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useScreenAwake } from "@/hooks/useScreenAwake";
import { useTablesWhileInFront } from "@/hooks/useTablesWhileInFront";
import { nextStep } from "@/lib/board/nextStep";
import { originOf } from "@/lib/recent/origin";
import { announce } from "@/services/announce";
import { restorePreviousBoard, useBoardStore } from "@/store/useBoardStore";
import { boardColor, corner, shadow, space } from "@/theme";
import { SetupPieces } from "../advisor/SetupPieces";
import { BoardView } from "../board/BoardView";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Page } from "../ui/Page";
import { MenuSheet } from "./MenuSheet";
import { OptionsSheet } from "./OptionsSheet";
import { ResourceTotals } from "./ResourceTotals";
import { Toolbar } from "./Toolbar";

function showPreviousBoard(): void {
  restorePreviousBoard();
  announce(`${originOf(useBoardStore.getState())} board brought back`);
}

export function HomeScreen(): ReactElement {
  const table = useTablesWhileInFront();
  const { board, placements, recent } = table;
  const next = nextStep(table);
  const [sheet, setSheet] = useState<"options" | "menu" | null>(null);
  const closeSheet = (): void => setSheet(null);

  useScreenAwake();

  return (
    <Page
      fixed
      title="Island Setup"
      overline={`${originOf(table)} board`}
      onBack={null}
      aside={
        <IconButton
          label="Previous board"
          icon="arrow-undo-outline"
          disabled={recent.length === 0}
          onPress={showPreviousBoard}
        />
      }
    >
      <View style={styles.sea}>
        <BoardView tiles={board.tiles} harbors={board.harbors} style={styles.board}>
          {placements.length > 0 && <SetupPieces placements={placements} />}
        </BoardView>
        {next && (
          <Button
            label={next.label}
            icon={next.icon}
            onPress={() => router.navigate(next.href)}
            style={styles.next}
          />
        )}
      </View>
      <View style={styles.panel}>
        <ResourceTotals tiles={board.tiles} />
        <Toolbar
          quiet={next !== null}
          onOptions={() => setSheet("options")}
          onMenu={() => setSheet("menu")}
        />
      </View>
      {sheet === "options" && <OptionsSheet onClose={closeSheet} />}
      {sheet === "menu" && <MenuSheet onClose={closeSheet} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  sea: { flex: 1, backgroundColor: boardColor.sea },
  board: { borderRadius: 0 },
  next: {
    alignSelf: "center",
    minHeight: 48,
    marginHorizontal: space.sm,
    marginBottom: space.md,
    paddingHorizontal: space.xl,
    borderRadius: corner.xl,
    ...shadow.raised,
  },
  panel: { gap: space.sm, padding: space.sm, paddingBottom: space.md },
});
