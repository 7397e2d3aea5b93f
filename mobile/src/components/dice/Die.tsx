import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { color, shadow } from "@/theme";

const TUMBLE_MS = 480;

/** Each face's dots, as cells of a 3 by 3 grid in reading order. */
const DOTS = [[4], [2, 6], [2, 4, 6], [0, 2, 6, 8], [0, 2, 4, 6, 8], [0, 2, 3, 5, 6, 8]];

interface DieProps {
  /** A die that has not been rolled has none, and shows pale dots. */
  face?: number;
  size: number;
  spin: 1 | -1;
  /** It tumbles whenever this grows, so that the same face twice is seen as two rolls. */
  throws: number;
}

export function Die({ face, size, spin, throws }: DieProps): ReactElement {
  const landed = useSharedValue(1);
  useEffect(() => {
    if (throws === 0) return;
    landed.set(
      withSequence(
        withTiming(0, { duration: 0 }),
        withTiming(1, { duration: TUMBLE_MS, easing: Easing.out(Easing.cubic) }),
      ),
    );
  }, [landed, throws]);
  const tumbling = useAnimatedStyle(() => ({
    transform: [
      { translateY: -Math.sin(landed.get() * Math.PI) * size * 0.25 },
      { rotate: `${(landed.get() - 1) * spin * 360}deg` },
    ],
  }));

  const dot = {
    width: size * 0.18,
    height: size * 0.18,
    borderRadius: size,
    backgroundColor: face ? color.ink : color.line,
  };
  const along = (line: number): number => size * (0.16 + line * 0.25);
  return (
    <Animated.View
      aria-hidden
      testID="die"
      style={[styles.die, { width: size, height: size, borderRadius: size * 0.22 }, tumbling]}
    >
      {DOTS[(face ?? 5) - 1].map((cell) => (
        <View
          key={cell}
          style={[styles.dot, dot, { left: along(cell % 3), top: along(Math.floor(cell / 3)) }]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  die: { backgroundColor: color.card, ...shadow.raised },
  dot: { position: "absolute" },
});
