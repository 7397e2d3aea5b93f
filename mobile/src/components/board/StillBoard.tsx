import { Canvas, Group } from "@shopify/react-native-skia";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useMeasuredSize } from "@/hooks/useMeasuredSize";
import { fittedUnit } from "@/lib/board/viewport";
import { boardColor, corner } from "@/theme";

interface StillBoardProps {
  /** What a screen reader says of the picture. */
  label: string;
  /** Skia nodes in board space. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The sea as a picture. It takes no gestures, so it can lie in whatever scrolls or swipes. */
export function StillBoard({ label, children, style }: StillBoardProps): ReactElement {
  const [view, onLayout] = useMeasuredSize();
  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout} style={[styles.sea, style]}>
      {view && (
        <Canvas style={{ ...view, position: "absolute" }}>
          <Group
            transform={[
              { translateX: view.width / 2 },
              { translateY: view.height / 2 },
              { scale: fittedUnit(view) },
            ]}
          >
            {children}
          </Group>
        </Canvas>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sea: {
    overflow: "hidden",
    pointerEvents: "none",
    borderRadius: corner.xl,
    backgroundColor: boardColor.sea,
  },
});
