import type { Point, Size } from "@island/shared";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import type { SpokenPart } from "@/lib/board/spoken";
import { fittedUnit, type Viewport } from "@/lib/board/viewport";

interface SpokenBoardProps {
  parts: SpokenPart[];
  view: Size;
  viewport: SharedValue<Viewport>;
  onTap?: (point: Point) => void;
}

/** Invisible marks over the canvas, which a screen reader can find by touch and read. */
export function SpokenBoard({ parts, view, viewport, onTap }: SpokenBoardProps): ReactElement {
  const unit = fittedUnit(view);
  const following = useAnimatedStyle(() => {
    const { x, y, zoom } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });
  return (
    <Animated.View style={[styles.layer, following]}>
      {parts.map(({ id, label, pressable, x, y }) => {
        const left = view.width / 2 + (x - 0.5) * unit;
        const top = view.height / 2 + (y - 0.5) * unit;
        const style = { position: "absolute", left, top, width: unit, height: unit } as const;
        const mark = { testID: id, "aria-label": label, style };
        return pressable ? (
          <Pressable key={id} {...mark} role="button" onPress={() => onTap?.({ x, y })} />
        ) : (
          <View
            key={id}
            {...mark}
            accessible
            role="img"
            accessibilityActions={onTap && [{ name: "activate" }]}
            onAccessibilityAction={() => onTap?.({ x, y })}
          />
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { position: "absolute", inset: 0, pointerEvents: "none" } });
