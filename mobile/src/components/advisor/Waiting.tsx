import { useEffect, useState, type ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { color, size, space } from "@/theme";

/** Most replies come sooner, and a spinner would only flicker. */
const SLOW_REPLY_MS = 400;

/** Floats over the sea until the advice on screen is up to date. */
export function Waiting(): ReactElement {
  const { top } = useSafeAreaInsets();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_REPLY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <ActivityIndicator
      animating={slow}
      color={color.accent}
      aria-label="Updating the advice"
      style={[styles.spinner, { top }]}
    />
  );
}

const styles = StyleSheet.create({
  spinner: {
    position: "absolute",
    right: space.sm,
    width: size.touch,
    marginTop: size.touch + space.lg,
    pointerEvents: "none",
  },
});
