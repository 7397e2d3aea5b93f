import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useEnlargedText } from "@/hooks/useEnlargedText";
import type { RefusalView } from "@/lib/scan/allowance";
import { color, corner, space } from "@/theme";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Notice } from "../../ui/Notice";
import { Status } from "../../ui/Status";
import { Txt } from "../../ui/Txt";

function Dial({ remedy }: Pick<RefusalView, "remedy">): ReactElement {
  return (
    <View style={styles.dial}>
      {remedy === "retry" ? (
        <Icon name="hourglass-outline" size={48} tone={color.accent} />
      ) : (
        <>
          <Txt kind="display" style={styles.count}>
            0
          </Txt>
          <Txt kind="overline">remaining</Txt>
        </>
      )}
    </View>
  );
}

/** The dial repeats the header's count, so it gives its room to enlarged text. */
export function RefusalCard({ refusal, note }: { refusal: RefusalView; note: string }): ReactElement {
  const { title, message, remedy } = refusal;
  const enlarged = useEnlargedText();
  return (
    <Card style={styles.card}>
      {!enlarged && <Dial remedy={remedy} />}
      <Status says={`${title}. ${message}`} style={styles.words}>
        <Txt kind="title" centred>
          {title}
        </Txt>
        <Txt centred>{message}</Txt>
        <Txt kind="caption" centred>
          {note}
        </Txt>
      </Status>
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
  words: { alignSelf: "stretch", gap: space.sm },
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
