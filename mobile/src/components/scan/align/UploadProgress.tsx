import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { progressView } from "@/lib/scan/align";
import { color, corner, space } from "@/theme";
import { Button } from "../../ui/Button";
import { Txt } from "../../ui/Txt";

/** Cancel sits at the side, where a second tap on Continue does not land. */
export function UploadProgress({
  sent,
  onCancel,
}: {
  sent: number | null;
  onCancel: () => void;
}): ReactElement {
  const { label, fraction } = progressView(sent);
  const length = useAnimatedStyle(() => ({ transform: [{ scaleX: withTiming(fraction) }] }));
  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        style={styles.progress}
      >
        <Txt kind="strong">{label}</Txt>
        <View style={styles.track}>
          <Animated.View style={[styles.bar, length]} />
        </View>
      </View>
      <Button label="Cancel" look="secondary" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.lg },
  progress: { flex: 1, gap: space.sm, paddingLeft: space.xs },
  track: { height: 8, overflow: "hidden", borderRadius: corner.round, backgroundColor: color.line },
  bar: { flex: 1, transformOrigin: "left", backgroundColor: color.accent },
});
