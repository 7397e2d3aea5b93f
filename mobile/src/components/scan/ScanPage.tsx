import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useQuota } from "@/hooks/useQuota";
import { remainingLabel } from "@/lib/scan/allowance";
import { SCAN_STEPS } from "@/lib/scan/steps";
import { goBack } from "@/services/navigation";
import { closeDraft } from "@/store/useScanDraftStore";
import { color, corner, space } from "@/theme";
import { Txt } from "../ui/Txt";
import { StandInNotice } from "./StandInNotice";
import { StepPage, type StepPageProps } from "./StepPage";

function ScansLeft(): ReactElement {
  const { data, isError } = useQuota();
  const some = data !== undefined && data.remaining > 0;
  return (
    <View
      testID="scans-left"
      style={[styles.pill, { backgroundColor: some ? color.accentTint : color.well }]}
    >
      <Txt kind="label" tone={some ? color.accent : color.muted} maxFontSizeMultiplier={1.5}>
        {remainingLabel(data, isError)}
      </Txt>
    </View>
  );
}

/** What sets a scan's five steps apart from the editor's three. */
export const SCAN_FRAME = { steps: SCAN_STEPS, aside: <ScansLeft />, notice: <StandInNotice /> };

type ScanPageProps = Pick<StepPageProps, "title" | "footer" | "children"> & {
  step: "start" | "align";
  /** In place of going one step back. */
  onBack?: () => void;
};

/** The frame of the steps before the editor. */
export function ScanPage({ onBack, ...page }: ScanPageProps): ReactElement {
  return (
    <StepPage {...SCAN_FRAME} {...page} onBack={onBack ?? (page.step === "start" ? goBack : closeDraft)} />
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: space.md, paddingVertical: 6, borderRadius: corner.round },
});
