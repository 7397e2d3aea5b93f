import { adviceSteps, type AdviceStep } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/theme";
import { Card } from "../ui/Card";
import { Txt } from "../ui/Txt";
import { Badge, PIN_PAINT } from "./Badge";

const KEYS: Record<AdviceStep["about"], ReactElement> = {
  gone: <Badge paint={PIN_PAINT.gone} icon="close" size={24} />,
  next: <Badge paint={PIN_PAINT.lead} label="A" size={24} />,
  later: <Badge paint={PIN_PAINT.later} label="B" size={24} />,
  road: <Badge paint={PIN_PAINT.later} icon="arrow-forward" size={24} />,
  summary: <Badge paint={PIN_PAINT.later} icon="checkmark" size={24} />,
};

/** A seat's advice, each sentence beside the mark that shows it on the board. */
export function AdviceSteps({ text }: { text: string }): ReactElement {
  return (
    <Card testID="seat-advice" style={styles.card}>
      {adviceSteps(text).map((step, place) => (
        <View key={place} style={styles.step}>
          {KEYS[step.about]}
          <Txt kind={step.about === "next" ? "strong" : "body"} style={styles.words}>
            {step.text}
          </Txt>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md },
  step: { flexDirection: "row", gap: space.sm },
  words: { flex: 1, paddingTop: 1 },
});
