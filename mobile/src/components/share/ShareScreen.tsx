import type { Board } from "@island/shared";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { islandFrame } from "@/lib/board/frame";
import { exportPicture } from "@/services/pictureExport";
import { api } from "@/store/api";
import { useBoardFontStore } from "@/store/useBoardFontStore";
import { markBoardChosen } from "@/store/useBoardStore";
import { BoardArt } from "../board/BoardArt";
import { StillBoard } from "../board/StillBoard";
import { Button } from "../ui/Button";
import { FailureNotice } from "../ui/FailureNotice";
import { Page } from "../ui/Page";
import { Txt } from "../ui/Txt";
import { CodeCard } from "./CodeCard";
import { drawBoardPng } from "./drawBoardPng";

export function ShareScreen({ board }: { board: Board }): ReactElement {
  const canDraw = useBoardFontStore((state) => state.font !== null);
  const picture = useMutation({
    mutationFn: async () => exportPicture(await drawBoardPng(board), "island-setup.png"),
    onMutate: markBoardChosen,
  });
  const link = useMutation({ mutationFn: () => api.saveCode(board), onMutate: markBoardChosen });

  return (
    <Page
      title="Share"
      footer={
        <>
          {picture.error && <FailureNotice error={picture.error} onRetry={picture.mutate} />}
          {link.error && <FailureNotice error={link.error} onRetry={link.mutate} />}
          <Button
            label="Share picture"
            icon="image-outline"
            disabled={!canDraw}
            busy={picture.isPending}
            onPress={picture.mutate}
          />
          {!link.data && (
            <Button
              label="Share link / code"
              icon="link-outline"
              look="secondary"
              busy={link.isPending}
              onPress={link.mutate}
            />
          )}
        </>
      }
    >
      <StillBoard label="The board to share" frame={islandFrame(board.harbors)} style={styles.preview}>
        <BoardArt tiles={board.tiles} harbors={board.harbors} />
      </StillBoard>
      {link.data ? (
        <CodeCard saved={link.data} />
      ) : (
        <Txt kind="caption" centred>
          A picture needs no connection. A link or code opens this board in a friend&apos;s app.
        </Txt>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ preview: { flexGrow: 1, minHeight: 160 } });
