import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import type { HarborChooser } from "@/hooks/useHarborChooser";
import type { StraightPhoto } from "@/hooks/useStraightPhoto";
import { describeHarbor, harborsToCheck, isFilledIn, shortHarborName } from "@/lib/scan/ports";
import { harborPatch } from "@/lib/scan/straighten";
import { boardColor, color, corner, space } from "@/theme";
import { Touch } from "../../ui/Touch";
import { Txt } from "../../ui/Txt";
import { PhotoCrop } from "../edit/PhotoCrop";

/** Each harbor's crop over the type that it has, to be checked at a glance. */
export function HarborStrip({
  chooser,
  photo,
}: {
  chooser: HarborChooser;
  photo: StraightPhoto | null;
}): ReactElement {
  return (
    <ScrollView horizontal contentContainerStyle={styles.strip}>
      {harborsToCheck(chooser.harbors).map((harbor) => (
        <Touch
          key={harbor.coast}
          label={`Harbor at coast ${harbor.coast + 1}: ${describeHarbor(harbor)}`}
          onPress={() => chooser.select(harbor.coast)}
          style={[styles.cell, isFilledIn(harbor) && styles.filledIn]}
        >
          <View aria-hidden>
            <PhotoCrop photo={photo} patch={harborPatch(harbor.coast)} label="Photo" style={styles.crop} />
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
  strip: { gap: space.xs },
  cell: {
    justifyContent: "space-evenly",
    overflow: "hidden",
    borderRadius: corner.sm,
    borderWidth: 2,
    borderColor: color.line,
  },
  filledIn: { borderStyle: "dashed", borderColor: boardColor.doubt },
  crop: { width: 58, height: 64, borderRadius: 0 },
});
