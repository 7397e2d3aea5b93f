import type { Point } from "@island/shared";
import { type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Advisor } from "@/hooks/useAdvisor";
import { pieceMarks, type Mark } from "@/lib/advisor/marks";
import { BOARD_EXTENT } from "@/lib/board/viewport";
import { boardColor, color, corner, shadow, size, space } from "@/theme";
import { Txt } from "../ui/Txt";
import { MarkedBoard } from "./MarkedBoard";

/** The most of the window's height that the board takes, so that the panel always has room for its list. */
const BOARD_SHARE = 0.48;

interface AdvisorLayoutProps {
  advisor: Advisor;
  marks: Mark[];
  onTap: (point: Point) => void;
  children: ReactNode;
}

/** The island on a full-width sea, with a panel over its lower edge. Only the panel scrolls. */
export function AdvisorLayout({
  advisor: { board, placements, refusal },
  marks,
  onTap,
  children,
}: AdvisorLayoutProps): ReactElement {
  const window = useWindowDimensions();
  const fitted = (Math.min(window.width, size.column) * BOARD_EXTENT.height) / BOARD_EXTENT.width;
  const height = Math.round(Math.min(fitted + space.lg, window.height * BOARD_SHARE));
  return (
    <View style={styles.sea}>
      <View style={{ height }}>
        <MarkedBoard board={board} marks={[...marks, ...pieceMarks(placements)]} onTap={onTap} />
        {refusal && (
          <View role="alert" style={styles.refusal}>
            <Txt kind="label" tone={color.onAccent} centred>
              {refusal}
            </Txt>
          </View>
        )}
      </View>
      <View style={styles.panel}>{children}</View>
    </View>
  );
}

const sheetTop = { borderTopLeftRadius: corner.xl, borderTopRightRadius: corner.xl };

const styles = StyleSheet.create({
  sea: { flex: 1, backgroundColor: boardColor.sea, ...sheetTop },
  panel: {
    flex: 1,
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.md,
    backgroundColor: color.page,
    ...sheetTop,
  },
  refusal: {
    position: "absolute",
    // Over the page's title, so that it hides no corner of the island.
    top: -space.xxl - space.sm,
    alignSelf: "center",
    maxWidth: "92%",
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.md,
    backgroundColor: color.ink,
    pointerEvents: "none",
    ...shadow.raised,
  },
});
