import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { haptics } from "@/services/haptics";
import { acceptTap, contactOf } from "@/services/taps";
import { size, spring } from "@/theme";

const SpringyPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** Counts every tap of a quick run, as a keypad or Undo must. Otherwise a double tap is one tap. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Whatever can be pressed: labelled, thumb-sized, and springing under the finger. */
export function Touch({ label, onPress, repeatable, style, disabled, ...rest }: TouchProps): ReactElement {
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <SpringyPressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPressIn={() => scale.set(withSpring(0.96, spring))}
      onPressOut={() => scale.set(withSpring(1, spring))}
      onPress={(event) => {
        if (!acceptTap(contactOf(event), repeatable ? "repeatable" : "control")) return;
        haptics.tick();
        onPress();
      }}
      {...rest}
      style={[styles.target, disabled && styles.disabled, style, pressStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  disabled: { opacity: 0.4 },
});
