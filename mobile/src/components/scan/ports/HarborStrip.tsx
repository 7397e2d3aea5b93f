import type { ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import type { HarborChooser } from "@/hooks/useHarborChooser";
import type { StraightPhoto } from "@/hooks/useStraightPhoto";
import {
  cropsInView,
  panelLayout,
  describeHarbor,
  harborsToCheck,
  isFilledIn,
  shortHarborName,
} from "@/lib/scan/ports";
import { harborPatch } from "@/lib/scan/straighten";
import { boardColor, color, corner, size, space } from "@/theme";
import { Touch } from "../../ui/Touch";
import { Txt } from "../../ui/Txt";
import { PhotoCrop } from "../edit/PhotoCrop";

/** The page's and the card's padding, on both sides. */
const MARGINS = 4 * space.sm;
const CAPTION_HEIGHT = 30;

/** Each harbor's crop over the type that it has, to be checked at a glance. */
export function HarborStrip({
  chooser,
  photo,
}: {
  chooser: HarborChooser;
  photo: StraightPhoto | null;
}): ReactElement {
  const screen = useWindowDimensions();
  const harbors = harborsToCheck(chooser.harbors);
  const room = Math.min(screen.width, size.column) - MARGINS + space.xs;
  const width = room / cropsInView(harbors.length) - space.xs;
  const height = Math.min(1.2 * width, panelLayout(screen.height).height - CAPTION_HEIGHT);
  return (
    <ScrollView horizontal contentContainerStyle={styles.strip}>
      {harbors.map((harbor) => (
        <Touch
          key={harbor.coast}
          label={`Harbor at coast ${harbor.coast + 1}: ${describeHarbor(harbor)}`}
          onPress={() => chooser.select(harbor.coast)}
          style={[styles.cell, { width }, isFilledIn(harbor) && styles.filledIn]}
        >
          <View aria-hidden>
            <PhotoCrop
              photo={photo}
              patch={harborPatch(harbor.coast)}
              label="Photo"
              style={[styles.crop, { height }]}
            />
          </View>
          <Txt kind="label" centred numberOfLines={1} maxFontSizeMultiplier={1.15}>
            {harbor.type ? shortHarborName(harbor.type) : "?"}
          </Txt>
        </Touch>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { alignItems: "center", gap: space.xs },
  cell: {
    gap: 2,
    paddingBottom: 2,
    overflow: "hidden",
    borderRadius: corner.sm,
    borderWidth: 2,
    borderColor: color.line,
  },
  filledIn: { borderStyle: "dashed", borderColor: boardColor.doubt },
  crop: { borderRadius: 0 },
});
