import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { RefusalView } from "@/lib/scan/allowance";
import { color, corner, space } from "@/theme";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Notice } from "../../ui/Notice";
import { Txt } from "../../ui/Txt";

export function RefusalCard({ refusal, note }: { refusal: RefusalView; note?: string }): ReactElement {
  return (
    <Card role="status" style={styles.card}>
      <View style={styles.dial}>
        {refusal.remedy === "retry" ? (
          <Icon name="hourglass-outline" size={48} tone={color.accent} />
        ) : (
          <>
            <Txt kind="display" maxFontSizeMultiplier={1} style={styles.count}>
              0
            </Txt>
            <Txt kind="overline" maxFontSizeMultiplier={1}>
              remaining
            </Txt>
          </>
        )}
      </View>
      <Txt kind="title" centred>
        {refusal.title}
      </Txt>
      <Txt centred>{refusal.message}</Txt>
      {note && (
        <Txt kind="caption" centred>
          {note}
        </Txt>
      )}
    </Card>
  );
}

interface RemedyProps {
  refusal: RefusalView;
  onRetry: () => void;
}

/** The refusal in brief, above an unfinished scan. */
export function RefusalNotice({ refusal: { title, message, remedy }, onRetry }: RemedyProps): ReactElement {
  const actions = {
    signIn: <Button compact label="Sign in" look="plain" onPress={() => router.push("/sign-in")} />,
    retry: <Button compact label="Retry" look="plain" onPress={onRetry} />,
    wait: null,
  };
  return <Notice title={title} message={message} action={actions[remedy]} />;
}

export function RefusalActions({ refusal, onRetry }: RemedyProps): ReactElement | null {
  if (refusal.remedy === "retry") return <Button label="Retry" onPress={onRetry} />;
  if (refusal.remedy === "wait") return null;
  return (
    <>
      <Button label="Create a free account" onPress={() => router.push("/sign-in?mode=signup")} />
      <Button label="Sign in" look="secondary" onPress={() => router.push("/sign-in")} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.sm },
  dial: {
    width: 136,
    height: 136,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: space.md,
    borderWidth: 8,
    borderColor: color.well,
    borderRadius: corner.round,
  },
  count: { fontSize: 48, lineHeight: 54 },
});
