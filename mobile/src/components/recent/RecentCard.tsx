import { counted } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { dayAndTime } from "@/lib/dates";
import { originOf } from "@/lib/recent/origin";
import { isUsed, type Table } from "@/lib/recent/tables";
import { announce } from "@/services/announce";
import { goToBoard } from "@/services/navigation";
import { removeRecent, reopenRecent } from "@/store/useBoardStore";
import { ask } from "@/store/useQuestionStore";
import { color, corner, shadow, size, space } from "@/theme";
import { IconButton } from "../ui/IconButton";
import { Touch } from "../ui/Touch";
import { Txt } from "../ui/Txt";
import { Thumbnail } from "./Thumbnail";

const PADDING = corner.lg - corner.md;

interface RecentCardProps {
  table: Table;
  width: number;
  /** The board that is open now, which cannot be removed. */
  present: boolean;
}

export function RecentCard({ table, width, present }: RecentCardProps): ReactElement {
  const { board, placements, photo } = table;
  const madeAt = dayAndTime(board.createdAt);
  const setup = placements.length > 0 ? counted(placements.length, "settlement") : "No setup";
  const name = `${originOf(table)}, ${madeAt}, ${present ? "Open now" : setup}`;

  function open(): void {
    if (!present) reopenRecent(table);
    goToBoard();
  }

  async function remove(): Promise<void> {
    const extras = [placements.length > 0 && "setup", photo && "photo"].filter(Boolean).join(" and ");
    const agreed =
      !isUsed(table) ||
      (await ask({
        title: "Remove this board?",
        message: `It goes from this phone for good${extras && `, with its ${extras}`}.`,
        confirm: "Remove board",
        destructive: true,
      }));
    if (!agreed) return;
    removeRecent(table);
    announce("Board removed");
  }

  return (
    <View style={{ width }}>
      <Touch label={`Board: ${name}`} onPress={open} style={styles.card}>
        <Thumbnail layout={board} placements={placements} width={width - 2 * PADDING} />
        <View style={styles.words}>
          {isUsed(table) && <Txt kind="strong">{originOf(table)}</Txt>}
          <Txt kind="caption">{madeAt}</Txt>
          {present ? (
            <Txt kind="label" tone={color.accent}>
              Open now
            </Txt>
          ) : (
            <Txt kind="caption" style={styles.besideBin}>
              {setup}
            </Txt>
          )}
        </View>
      </Touch>
      {!present && (
        <IconButton
          label={`Remove: ${name}`}
          icon="trash-outline"
          tone={color.muted}
          onPress={remove}
          style={styles.bin}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    padding: PADDING,
    borderRadius: corner.lg,
    backgroundColor: color.card,
    ...shadow.resting,
  },
  words: { padding: PADDING, paddingTop: space.sm },
  besideBin: { marginRight: size.touch - 2 * PADDING },
  bin: { position: "absolute", right: 0, bottom: 0, backgroundColor: "transparent", boxShadow: "none" },
});
