import { spotLabel, spotName, type HarborType, type Resource, type Site } from "@island/shared";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { harborRatio } from "@/lib/advisor/captions";
import { TERRAIN_OF } from "@/lib/board/artwork";
import { color, face, terrainColor } from "@/theme";
import { ResourceIcon } from "../board/ResourceIcon";
import { Txt } from "../ui/Txt";

/** The longest name still fits a small phone's line at this text size. */
const GROWTH = 1.5;

function NumberChip({ number, resource }: { number: number; resource: Resource }): ReactElement {
  const { fill, ink } = terrainColor[TERRAIN_OF[resource]];
  return (
    <View style={[styles.chip, { backgroundColor: fill }]}>
      <ResourceIcon resource={resource} size={20} />
      <Txt kind="label" tone={ink} maxFontSizeMultiplier={GROWTH} style={styles.number}>
        {number}
      </Txt>
    </View>
  );
}

function HarborChip({ harbor }: { harbor: HarborType }): ReactElement {
  return (
    <View style={styles.harbor}>
      <Txt kind="label" maxFontSizeMultiplier={GROWTH}>
        {harborRatio(harbor)}
      </Txt>
      {harbor !== "generic3" && <ResourceIcon resource={harbor} size={16} />}
    </View>
  );
}

interface SpotNameProps {
  sites: readonly Site[];
  vertexId: number;
}

/** A corner, by its numbers in their resources' colours. It never breaks across lines. */
export const SpotName = memo(function SpotName({ sites, vertexId }: SpotNameProps): ReactElement {
  const { parts, harbor, where } = spotName(sites, vertexId);
  return (
    <View
      testID="spot-name"
      accessible
      role="img"
      aria-label={spotLabel(sites, vertexId)}
      style={styles.name}
    >
      {parts.map((part, place) => (
        <NumberChip key={place} {...part} />
      ))}
      {parts.length === 0 && (
        <Txt kind="label" maxFontSizeMultiplier={GROWTH}>
          Desert
        </Txt>
      )}
      {harbor && <HarborChip harbor={harbor} />}
      {where && (
        <Txt kind="caption" numberOfLines={1} maxFontSizeMultiplier={GROWTH} style={styles.where}>
          {where}
        </Txt>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  name: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 2 },
  chip: { flexDirection: "row", alignItems: "center", minHeight: 22, paddingRight: 4, borderRadius: 7 },
  number: { marginLeft: -2, fontFamily: face.display },
  harbor: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    minHeight: 22,
    paddingHorizontal: 4,
    borderRadius: 11,
    borderWidth: 1,
    borderColor: color.faint,
  },
  where: { flexShrink: 1, marginLeft: 2 },
});
