import type { Point } from "@island/shared";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import type { SpokenPart } from "@/lib/board/spoken";
import { boardTransform, WHOLE_BOARD, type Fit, type Viewport } from "@/lib/board/viewport";
import { contactOf } from "@/services/taps";

interface SpokenBoardProps {
  parts: SpokenPart[];
  fit: Fit;
  viewport: SharedValue<Viewport>;
  onTap?: (point: Point) => void;
}

/**
 * Invisible marks over the canvas, which a screen reader can find by touch and read. With `pointerEvents: "none"`
 * it could not, so fingers land on the marks too, and are left to the board's gestures around them.
 */
export function SpokenBoard({ parts, fit, viewport, onTap }: SpokenBoardProps): ReactElement {
  const [{ translateX }, { translateY }, { scale }] = boardTransform(WHOLE_BOARD, fit);
  const following = useAnimatedStyle(() => {
    const { x, y, zoom } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, following]}>
      {parts.map(({ id, label, pressable, x, y, side = 1 }) => {
        const left = translateX + (x - side / 2) * scale;
        const top = translateY + (y - side / 2) * scale;
        const style = { position: "absolute", left, top, width: side * scale, height: side * scale } as const;
        const mark = { testID: id, "aria-label": label, style };
        const activate = (): void => onTap?.({ x, y });
        return pressable ? (
          <Pressable key={id} {...mark} role="button" onPress={(event) => !contactOf(event) && activate()} />
        ) : (
          <View
            key={id}
            {...mark}
            accessible
            role="img"
            accessibilityActions={onTap && [{ name: "activate" }]}
            onAccessibilityAction={activate}
          />
        );
      })}
    </Animated.View>
  );
}
