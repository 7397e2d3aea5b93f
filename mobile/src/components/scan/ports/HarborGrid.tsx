import { isKnown, isSurplusHarbor, type HarborPlace } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useEnlargedText } from "@/hooks/useEnlargedText";
import type { StraightPhoto } from "@/hooks/useStraightPhoto";
import { describeHarbor, harborStanding, shortHarborName } from "@/lib/scan/ports";
import { harborPatch } from "@/lib/scan/straighten";
import { color, corner, space } from "@/theme";
import { Touch } from "../../ui/Touch";
import { Txt } from "../../ui/Txt";
import { PhotoCrop } from "../edit/PhotoCrop";

interface HarborGridProps {
  harbors: readonly HarborPlace[];
  photo: StraightPhoto;
  cropSide: number;
  onSelect: (coast: number) => void;
}

function tonesOf(harbors: readonly HarborPlace[], harbor: HarborPlace): { fill: string; ink: string } {
  if (!isKnown(harbor)) return { fill: color.cautionTint, ink: color.caution };
  if (isSurplusHarbor(harbors, harbor)) return { fill: color.dangerTint, ink: color.danger };
  return { fill: color.well, ink: color.muted };
}

/** Every harbor's reading beside its crop, clockwise, to be checked at a glance. */
export function HarborGrid({ harbors, photo, cropSide, onSelect }: HarborGridProps): ReactElement {
  const width = useEnlargedText() ? "50%" : "33.33%";
  return (
    <View style={styles.grid}>
      {harbors.map((harbor) => {
        const { fill, ink } = tonesOf(harbors, harbor);
        return (
          <View key={harbor.coast} style={[styles.slot, { width }]}>
            <Touch
              label={`Harbor at coast ${harbor.coast + 1}: ${describeHarbor(harbor)}`}
              onPress={() => onSelect(harbor.coast)}
              style={[styles.cell, { backgroundColor: fill }]}
            >
              <View aria-hidden>
                <PhotoCrop
                  photo={photo}
                  patch={harborPatch(harbor.coast, "sign")}
                  label="Photo"
                  style={{ width: cropSide, height: cropSide, borderRadius: corner.sm }}
                />
              </View>
              <View>
                <Txt kind="label">{harbor.type ? shortHarborName(harbor.type) : "?"}</Txt>
                <Txt kind="caption" tone={ink} style={styles.standing}>
                  {harborStanding(harbors, harbor)}
                </Txt>
              </View>
            </Touch>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -space.xs / 2 },
  slot: { padding: space.xs / 2 },
  cell: { flexDirection: "row", alignItems: "center", gap: 6, borderRadius: corner.sm },
  standing: { fontSize: 12, lineHeight: 15 },
});
