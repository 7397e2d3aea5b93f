import type { Size } from "@island/shared";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useMeasuredSize } from "@/hooks/useMeasuredSize";
import { color, corner, space } from "@/theme";
import { Card } from "../../ui/Card";
import { Drawing } from "../../ui/Drawing";

interface PictureCardProps {
  /** What the picture shows, for a screen reader. */
  label: string;
  /** Skia nodes for a canvas of this size. */
  draw: (size: Size) => ReactNode;
  children: ReactNode;
}

/** A card whose picture takes whatever room its caption leaves. */
export function PictureCard({ label, draw, children }: PictureCardProps): ReactElement {
  const [size, onLayout] = useMeasuredSize();
  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={label} onLayout={onLayout} style={styles.picture}>
        {size && <Drawing size={size}>{draw(size)}</Drawing>}
      </View>
      <View style={styles.caption}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: space.sm, borderRadius: corner.xl },
  picture: {
    flexGrow: 1,
    minHeight: 120,
    overflow: "hidden",
    borderRadius: corner.lg,
    backgroundColor: color.well,
  },
  caption: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.sm,
    paddingTop: space.md,
  },
});
