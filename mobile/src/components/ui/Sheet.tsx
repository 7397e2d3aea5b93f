import type { ReactElement, ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { acceptTap, contactOf } from "@/services/taps";
import { color, corner, shadow, size, space, spring } from "@/theme";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { Txt } from "./Txt";

const RISE = 160;
const CLOSING_DRAG = 80;

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(RISE);
  const settle = (): void => {
    "worklet";
    drop.set(withSpring(0, { ...spring, overshootClamping: true }));
  };
  const drag = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => (translationY > CLOSING_DRAG ? scheduleOnRN(onClose) : settle()));
  const dropStyle = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  return (
    <Overlay label={title} onClose={onClose}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={(event) => acceptTap(contactOf(event), "control") && onClose()}
        style={styles.scrim}
      />
      <Animated.View
        onLayout={settle}
        style={[styles.sheet, { paddingBottom: insets.bottom + space.lg }, dropStyle]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <View style={styles.grabber} />
            <View style={styles.header}>
              <Txt kind="title" role="heading" style={styles.title}>
                {title}
              </Txt>
              <IconButton label="Close" icon="close" onPress={onClose} style={styles.close} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView contentContainerStyle={styles.body}>{children}</ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", inset: 0, backgroundColor: color.scrim },
  sheet: {
    width: "100%",
    maxWidth: size.column,
    maxHeight: "92%",
    marginTop: "auto",
    alignSelf: "center",
    borderTopLeftRadius: corner.xl,
    borderTopRightRadius: corner.xl,
    backgroundColor: color.card,
    ...shadow.raised,
  },
  grabber: {
    alignSelf: "center",
    width: 36,
    height: 5,
    marginTop: space.sm,
    borderRadius: corner.round,
    backgroundColor: color.line,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  title: { flex: 1 },
  close: { backgroundColor: color.well, boxShadow: "none" },
  body: { gap: space.md, paddingHorizontal: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.lg },
});
