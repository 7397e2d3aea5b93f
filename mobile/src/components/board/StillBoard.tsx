import { Group } from "@shopify/react-native-skia";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useMeasuredSize } from "@/hooks/useMeasuredSize";
import { WHOLE_COAST, type Frame } from "@/lib/board/frame";
import { boardTransform, fitted, WHOLE_BOARD } from "@/lib/board/viewport";
import { boardColor, corner } from "@/theme";
import { Drawing } from "../ui/Drawing";

interface StillBoardProps {
  /** What a screen reader says of the picture. */
  label: string;
  /** Skia nodes in board space. */
  children: ReactNode;
  /** What fills the picture. */
  frame?: Frame;
  style?: StyleProp<ViewStyle>;
}

/** The sea as a picture. It takes no gestures, so it can lie in whatever scrolls or swipes. */
export function StillBoard({ label, children, frame = WHOLE_COAST, style }: StillBoardProps): ReactElement {
  const [view, onLayout] = useMeasuredSize();
  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout} style={[styles.sea, style]}>
      {view && (
        <View style={styles.drawing}>
          <Drawing size={view}>
            <Group transform={boardTransform(WHOLE_BOARD, fitted(frame, view))}>{children}</Group>
          </Drawing>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sea: {
    overflow: "hidden",
    borderRadius: corner.xl,
    backgroundColor: boardColor.sea,
  },
  drawing: { position: "absolute", inset: 0, pointerEvents: "none" },
});
