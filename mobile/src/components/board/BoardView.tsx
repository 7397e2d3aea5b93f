import type { Point, Size } from "@island/shared";
import { Group } from "@shopify/react-native-skia";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useDerivedValue } from "react-native-reanimated";
import { useBoardTap } from "@/hooks/useBoardTap";
import { useBoardViewport } from "@/hooks/useBoardViewport";
import { useMeasuredSize } from "@/hooks/useMeasuredSize";
import { islandFrame, WHOLE_COAST, type Frame } from "@/lib/board/frame";
import { spokenParts, type SpokenPart } from "@/lib/board/spoken";
import { boardTransform, fitted } from "@/lib/board/viewport";
import { canDraw } from "@/services/graphics";
import { boardColor, corner, space } from "@/theme";
import { Drawing } from "../ui/Drawing";
import { IconButton } from "../ui/IconButton";
import { BoardArt, type BoardArtProps } from "./BoardArt";
import { SpokenBoard } from "./SpokenBoard";

interface BoardViewProps extends BoardArtProps {
  /** Skia nodes in board space that are drawn in place of the island, such as its photo. */
  backdrop?: ReactNode;
  /** Skia nodes in board space, drawn on top. */
  children?: ReactNode;
  /** Like `children`, on a canvas of their own, so that changing them does not repaint the island. */
  overlay?: ReactNode;
  /** What fills the view. Unless given, the island with its harbors, or with room for them if it has none. */
  frame?: Frame;
  /** A tap, in board space. A pan or a pinch is never one. */
  onTap?: (point: Point) => void;
  /** Points in board space that a zoomed view moves to show, whenever they change. */
  reveal?: readonly Point[];
  /** What a screen reader finds on the board, in place of its tiles and harbors. */
  spoken?: SpokenPart[];
  /** It fills its parent unless this sizes it. */
  style?: StyleProp<ViewStyle>;
}

function SizedBoard({
  view,
  tiles,
  harbors,
  backdrop,
  children,
  overlay,
  frame: { x, y, width, height } = harbors.length > 0 ? islandFrame(harbors) : WHOLE_COAST,
  onTap,
  reveal = [],
  spoken = spokenParts(tiles, harbors),
}: BoardViewProps & { view: Size }): ReactElement {
  const fit = useMemo(() => fitted({ x, y, width, height }, view), [x, y, width, height, view]);
  const { tap, listeners } = useBoardTap(onTap);
  const { viewport, gesture, isZoomed, reset } = useBoardViewport(fit, tap, reveal);
  const transform = useDerivedValue(() => boardTransform(viewport.get(), fit));
  const ground = useMemo(
    () => (
      <Drawing size={view}>
        <Group transform={transform}>
          {backdrop ?? <BoardArt tiles={tiles} harbors={harbors} />}
          {children}
        </Group>
      </Drawing>
    ),
    [view, transform, backdrop, tiles, harbors, children],
  );
  const labels = useMemo(
    () => <SpokenBoard parts={spoken} fit={fit} viewport={viewport} onTap={onTap} />,
    [spoken, fit, viewport, onTap],
  );
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} {...listeners} style={StyleSheet.absoluteFill}>
          {ground}
          {overlay && canDraw && (
            <Drawing size={view}>
              <Group transform={transform}>{overlay}</Group>
            </Drawing>
          )}
          {labels}
        </View>
      </GestureDetector>
      {isZoomed && (
        <IconButton label="Reset view" icon="contract-outline" onPress={reset} style={styles.reset} />
      )}
    </>
  );
}

/** The island on its sea, with pinch, pan and tap. */
export function BoardView({ style, ...board }: BoardViewProps): ReactElement {
  const [view, measure] = useMeasuredSize();
  return (
    <View testID="board" style={[styles.sea, style]} onLayout={measure}>
      {view && <SizedBoard {...board} view={view} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sea: {
    flexGrow: 1,
    flexShrink: 1,
    overflow: "hidden",
    borderRadius: corner.xl,
    backgroundColor: boardColor.sea,
  },
  reset: { position: "absolute", right: space.sm, bottom: space.sm },
});
