import type { MapCode } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useCodeDeletion } from "@/hooks/useSavedCodes";
import { showSharedBoard } from "@/hooks/useSharedBoards";
import { ask } from "@/store/useQuestionStore";
import { color, space } from "@/theme";
import { Button } from "../ui/Button";
import { FailureNotice } from "../ui/FailureNotice";
import { IconButton } from "../ui/IconButton";
import { Txt } from "../ui/Txt";

const SAVED_AT = {
  year: "numeric",
  month: "short",
  day: "numeric",
  hour: "numeric",
  minute: "2-digit",
} as const;

export function SavedCodeRow({ saved: { code, boardJson, createdAt } }: { saved: MapCode }): ReactElement {
  const deletion = useCodeDeletion();

  async function confirmDeletion(): Promise<void> {
    const agreed = await ask({
      title: `Delete ${code}?`,
      message: "This code and its link will stop working for everyone.",
      confirm: "Delete code",
      destructive: true,
    });
    if (agreed) deletion.mutate(code);
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.words}>
          <Txt kind="heading" selectable>
            {code}
          </Txt>
          <Txt kind="caption">{new Date(createdAt).toLocaleString(undefined, SAVED_AT)}</Txt>
        </View>
        <Button
          label="Open"
          aria-label={`Open ${code}`}
          look="secondary"
          compact
          onPress={() => showSharedBoard(boardJson)}
        />
        <IconButton
          label={`Delete ${code}`}
          icon="trash-outline"
          tone={color.danger}
          disabled={deletion.isPending}
          onPress={confirmDeletion}
          style={styles.bin}
        />
      </View>
      {deletion.error && <FailureNotice error={deletion.error} onRetry={() => deletion.mutate(code)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.xs },
  words: { flex: 1 },
  bin: { boxShadow: "none" },
});
