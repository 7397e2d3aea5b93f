import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { describeFailure } from "@/lib/failure";
import { color, corner, space } from "@/theme";
import { Button } from "../ui/Button";
import { Status } from "../ui/Status";
import { Txt } from "../ui/Txt";

/** A failure in one line, which leaves room for the advice that still holds. */
export function RetryBar({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { title } = describeFailure(error);
  return (
    <Status says={title} style={styles.bar}>
      <Txt kind="strong" tone={color.caution} maxFontSizeMultiplier={1.3} style={styles.words}>
        {title}
      </Txt>
      <Button compact look="plain" icon="refresh" label="Retry" onPress={onRetry} />
    </Status>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    marginBottom: space.xs,
    paddingLeft: space.md,
    borderRadius: corner.md,
    backgroundColor: color.cautionTint,
  },
  words: { flex: 1 },
});
