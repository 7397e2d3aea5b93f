import type { MapCode } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useCodeDeletion } from "@/hooks/useSavedCodes";
import { showSharedBoard } from "@/hooks/useSharedBoards";
import { dayAndTime } from "@/lib/dates";
import { ask } from "@/store/useQuestionStore";
import { color, space } from "@/theme";
import { Thumbnail } from "../recent/Thumbnail";
import { FailureNotice } from "../ui/FailureNotice";
import { IconButton } from "../ui/IconButton";
import { Touch } from "../ui/Touch";
import { Txt } from "../ui/Txt";

const THUMBNAIL_WIDTH = 88;

export function SavedCodeRow({ saved: { code, boardJson, createdAt } }: { saved: MapCode }): ReactElement {
  const deletion = useCodeDeletion();
  const savedAt = dayAndTime(createdAt);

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
        <Touch
          label={`Open ${code}, ${savedAt}`}
          onPress={() => showSharedBoard(boardJson)}
          style={styles.opener}
        >
          <Thumbnail layout={boardJson} width={THUMBNAIL_WIDTH} />
          <View style={styles.words}>
            <Txt kind="heading" tone={color.accent}>
              {code}
            </Txt>
            <Txt kind="caption">{savedAt}</Txt>
          </View>
        </Touch>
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
  opener: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.md },
  words: { flexShrink: 1 },
  bin: { boxShadow: "none" },
});
