import { useIsFocused } from "expo-router";
import { useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAndroidBack } from "@/hooks/useAndroidBack";
import { useEnlargedText } from "@/hooks/useEnlargedText";
import { STEP_NAMES, type ScanStep } from "@/lib/scan/steps";
import { announce } from "@/services/announce";
import { color, corner, space } from "@/theme";
import { Page } from "../ui/Page";

export interface StepPageProps {
  steps: readonly ScanStep[];
  step: ScanStep;
  title: string;
  onBack: () => void;
  /** Beside the title, or beside the track where large text leaves the title no room. */
  aside?: ReactNode;
  /** Between the track and the body. */
  notice?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every step. Its body fills the screen, has no padding and does not scroll. */
export function StepPage({ steps, step, aside, notice, children, ...page }: StepPageProps): ReactElement {
  const large = useEnlargedText();
  const position = `Step ${steps.indexOf(step) + 1} of ${steps.length}`;
  const spoken = `${position}: ${STEP_NAMES[step]}`;
  useAndroidBack(useIsFocused(), page.onBack);
  // A layout effect, so that the step is named before whatever its body announces.
  useLayoutEffect(() => announce(spoken), [spoken]);
  return (
    <Page {...page} fixed overline={position} aside={!large && aside}>
      <View style={styles.row}>
        <View accessible role="img" aria-label={spoken} style={styles.track}>
          {steps.map((name, index) => (
            <View key={name} style={[styles.segment, index <= steps.indexOf(step) && styles.reached]} />
          ))}
        </View>
        {large && aside}
      </View>
      {notice}
      <View style={styles.body}>{children}</View>
    </Page>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  track: { flex: 1, flexDirection: "row", gap: space.xs },
  segment: { flex: 1, height: 4, borderRadius: corner.round, backgroundColor: color.line },
  reached: { backgroundColor: color.accent },
  body: { flex: 1 },
});
