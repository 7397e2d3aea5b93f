import { draftHarborMismatches } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useHarborChooser } from "@/hooks/useHarborChooser";
import { useStraightPhoto } from "@/hooks/useStraightPhoto";
import type { ScanDraft } from "@/lib/scan/draft";
import { goToStep } from "@/store/useScanDraftStore";
import { space } from "@/theme";
import { Button } from "../../ui/Button";
import { UndoRow } from "../edit/UndoRow";
import { ScanPage } from "../ScanPage";
import { PortsBoard } from "./PortsBoard";
import { PortsPanel } from "./PortsPanel";

export function PortsStep({ draft }: { draft: ScanDraft }): ReactElement {
  const chooser = useHarborChooser();
  const photo = useStraightPhoto({ ...draft.photo, corners: draft.corners });
  const complete = draftHarborMismatches(chooser.harbors).length === 0;
  const footer = (
    <UndoRow canUndo={chooser.canUndo} onUndo={chooser.undo}>
      <Button
        look={complete ? "primary" : "secondary"}
        label="Continue"
        onPress={() => goToStep("confirm")}
        style={styles.fill}
      />
    </UndoRow>
  );
  return (
    <ScanPage step="ports" title="Set the harbors" footer={footer}>
      <View style={styles.body}>
        <PortsBoard chooser={chooser} photo={photo} />
        <PortsPanel chooser={chooser} photo={photo} />
      </View>
    </ScanPage>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flex: 1, gap: space.sm, paddingHorizontal: space.sm },
});
