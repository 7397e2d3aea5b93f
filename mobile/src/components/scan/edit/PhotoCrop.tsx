import { useMemo, type ReactElement } from "react";
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import type { StraightPhoto } from "@/hooks/useStraightPhoto";
import { isInPhoto, type Patch } from "@/lib/scan/straighten";
import { cropPhoto } from "@/services/photoCrop";
import { color, corner } from "@/theme";
import { Txt } from "../../ui/Txt";

interface PhotoCropProps {
  photo: StraightPhoto;
  patch: Patch;
  label: string;
  style: StyleProp<ViewStyle>;
}

/** One tile or harbor, magnified from the photo. */
export function PhotoCrop({ photo, patch, label, style }: PhotoCropProps): ReactElement {
  const { x, y, reach, turn, pixels } = patch;
  const uri = useMemo(
    () => cropPhoto(photo.image, photo.toBoard, { x, y, reach, turn, pixels }, color.well),
    [photo, x, y, reach, turn, pixels],
  );
  const outOfView = !isInPhoto(photo.corners, patch);
  return (
    <View
      accessible
      role="img"
      aria-label={outOfView ? `${label}, out of view` : label}
      style={[styles.frame, style]}
    >
      {uri && <Image aria-hidden source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />}
      {outOfView && (
        <Txt kind="caption" centred maxFontSizeMultiplier={1} style={styles.missing}>
          Out of view
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: corner.md,
    backgroundColor: color.well,
  },
  missing: { backgroundColor: color.well },
});
