import type { Point } from "@island/shared";
import { Circle, Group } from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import { type AccessibilityActionEvent, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import type { HandleDrag } from "@/hooks/useHandleDrag";
import { dragged, onStage } from "@/lib/scan/viewport";
import { moveHandles } from "@/store/useScanDraftStore";
import { color, size } from "@/theme";

const NUDGES: Record<string, Point> = {
  up: { x: 0, y: -6 },
  down: { x: 0, y: 6 },
  left: { x: -6, y: 0 },
  right: { x: 6, y: 0 },
};
const NUDGE_ACTIONS = Object.keys(NUDGES).map((name) => ({ name, label: `Move ${name}` }));

interface HandleProps {
  drag: HandleDrag;
  index: number;
}

/** Skia nodes: a ring, so that the tile's edge shows through it. */
export function HandleRing({ drag: { view, corners, active, lift }, index }: HandleProps): ReactElement {
  const transform = useDerivedValue(() => {
    const { x, y } = onStage(view.get(), corners.get()[index]);
    return [
      { translateX: x },
      { translateY: y },
      { scale: active.get() === index ? 1 + 0.4 * lift.get() : 1 },
    ];
  });
  return (
    <Group transform={transform}>
      <Circle cx={0} cy={0} r={13} style="stroke" strokeWidth={8} color={color.card} />
      <Circle cx={0} cy={0} r={13} style="stroke" strokeWidth={4} color={color.accent} />
      <Circle cx={0} cy={0} r={2.5} color={color.card} />
    </Group>
  );
}

/** Unseen, over the ring: a screen reader finds the handle here, and moves it without a drag. */
export function HandleTarget({ drag: { view, corners }, index }: HandleProps): ReactElement {
  const place = useAnimatedStyle(() => {
    const { x, y } = onStage(view.get(), corners.get()[index]);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const nudge = ({ nativeEvent: { actionName } }: AccessibilityActionEvent): void =>
    moveHandles(dragged(view.get(), corners.get(), index, NUDGES[actionName]));
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`Handle ${index + 1} of 6`}
      accessibilityActions={NUDGE_ACTIONS}
      onAccessibilityAction={nudge}
      style={[styles.target, place]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    position: "absolute",
    left: -size.touch / 2,
    top: -size.touch / 2,
    width: size.touch,
    height: size.touch,
  },
});
