import { type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";
import { color } from "@/theme";

/** A line of light that passes over the photo while it is read. */
export function ReadingSweep({ height }: { height: number }): ReactElement {
  const along = useSharedValue(0);
  useEffect(() => along.set(withRepeat(withTiming(1, { duration: 1300 }), -1, true)), [along]);
  const place = useAnimatedStyle(() => ({ transform: [{ translateY: along.get() * height }] }));
  return <Animated.View style={[styles.line, place]} />;
}

const styles = StyleSheet.create({
  line: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    height: 3,
    backgroundColor: color.card,
    boxShadow: `0 0 18px 6px ${color.accent}`,
  },
});
