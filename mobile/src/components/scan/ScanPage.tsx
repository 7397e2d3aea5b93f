import { useIsFocused } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAndroidBack } from "@/hooks/useAndroidBack";
import { useQuota } from "@/hooks/useQuota";
import { remainingLabel } from "@/lib/scan/allowance";
import { SCAN_STEPS, type ScanStep, STEP_NAMES, stepBefore, stepPosition } from "@/lib/scan/steps";
import { goBack } from "@/services/navigation";
import { closeDraft, goToStep } from "@/store/useScanDraftStore";
import { color, corner, space } from "@/theme";
import { Page } from "../ui/Page";
import { Txt } from "../ui/Txt";
import { StandInNotice } from "./StandInNotice";

interface ScanPageProps {
  step: ScanStep;
  title: string;
  footer?: ReactNode;
  /** In place of going one step back. */
  onBack?: () => void;
  children: ReactNode;
}

function stepBack(step: ScanStep): void {
  if (step === "start") return goBack();
  const before = stepBefore(step);
  if (before === "start") closeDraft();
  else goToStep(before);
}

function ScansLeft(): ReactElement {
  const { data, isError } = useQuota();
  const some = data !== undefined && data.remaining > 0;
  return (
    <View
      testID="scans-left"
      style={[styles.pill, { backgroundColor: some ? color.accentTint : color.well }]}
    >
      <Txt kind="label" tone={some ? color.accent : color.muted} maxFontSizeMultiplier={1.2}>
        {remainingLabel(data, isError)}
      </Txt>
    </View>
  );
}

function StepTrack({ step }: { step: ScanStep }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`${stepPosition(step)}: ${STEP_NAMES[step]}`}
      style={styles.track}
    >
      {SCAN_STEPS.map((name, index) => (
        <View key={name} style={[styles.segment, index <= SCAN_STEPS.indexOf(step) && styles.reached]} />
      ))}
    </View>
  );
}

/** The frame of every step. Its body fills the screen, has no padding and does not scroll. */
export function ScanPage({
  step,
  title,
  footer,
  onBack = () => stepBack(step),
  children,
}: ScanPageProps): ReactElement {
  useAndroidBack(useIsFocused(), onBack);
  return (
    <Page
      fixed
      title={title}
      overline={stepPosition(step)}
      onBack={onBack}
      aside={<ScansLeft />}
      footer={footer}
    >
      <StepTrack step={step} />
      <StandInNotice />
      <View style={styles.body}>{children}</View>
    </Page>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: space.md, paddingVertical: 6, borderRadius: corner.round },
  track: { flexDirection: "row", gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.sm },
  segment: { flex: 1, height: 4, borderRadius: corner.round, backgroundColor: color.line },
  reached: { backgroundColor: color.accent },
  body: { flex: 1 },
});
