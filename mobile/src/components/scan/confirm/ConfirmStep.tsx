import { enteredTiles, fillHarbors, typedHarbors } from "@island/shared";
import { useMemo, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useConfirmScan } from "@/hooks/useConfirmScan";
import { confirmState } from "@/lib/scan/confirm";
import type { ScanDraft } from "@/lib/scan/draft";
import { goToStep } from "@/store/useScanDraftStore";
import { useScanEditsStore } from "@/store/useScanEditsStore";
import { color, space } from "@/theme";
import { BoardView } from "../../board/BoardView";
import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { Findings } from "../edit/Findings";
import { TileOutlines } from "../edit/TileOutlines";
import { ScanPage } from "../ScanPage";

export function ConfirmStep({ draft }: { draft: ScanDraft }): ReactElement {
  const tiles = useScanEditsStore((state) => state.tiles.now);
  const plan = useScanEditsStore((state) => state.harbors.now);
  const harbors = useMemo(() => fillHarbors(plan), [plan]);
  const layout = useMemo(
    () => ({ tiles: enteredTiles(tiles), harbors: typedHarbors(harbors) }),
    [tiles, harbors],
  );
  const { findings, blocked } = confirmState(tiles, harbors);
  const confirm = useConfirmScan(draft.job);

  return (
    <ScanPage
      step="confirm"
      title={blocked ? "Not ready yet" : "Your board"}
      footer={
        <Button label="Confirm" icon="checkmark" disabled={blocked} onPress={() => void confirm(layout)} />
      }
    >
      <View style={styles.body}>
        <BoardView {...layout}>
          <TileOutlines tiles={tiles} />
        </BoardView>
        <ScrollView persistentScrollbar style={styles.findings} contentContainerStyle={styles.list}>
          {findings.map(({ step, subject, ...finding }) => (
            <Findings
              key={step}
              {...finding}
              action={
                <IconButton
                  label={`Edit ${subject}`}
                  icon="pencil"
                  tone={color.accent}
                  onPress={() => goToStep(step)}
                />
              }
            />
          ))}
        </ScrollView>
      </View>
    </ScanPage>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: space.sm, paddingHorizontal: space.sm },
  findings: { flexGrow: 0, flexShrink: 0, maxHeight: "60%" },
  list: { gap: space.sm, paddingHorizontal: space.sm },
});
