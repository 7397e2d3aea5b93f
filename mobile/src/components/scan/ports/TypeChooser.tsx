import { HARBOR_TYPES, harborsLeft } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { HarborChooser } from "@/hooks/useHarborChooser";
import type { StraightPhoto } from "@/hooks/useStraightPhoto";
import { isFilledIn, panelLayout, shortHarborName } from "@/lib/scan/ports";
import { harborPatch } from "@/lib/scan/straighten";
import { boardColor, space } from "@/theme";
import { PhotoCrop } from "../edit/PhotoCrop";
import { PieceChoice } from "../edit/PieceChoice";
import { HarborIcon } from "./HarborIcon";

interface TypeChooserProps {
  coast: number;
  chooser: HarborChooser;
  photo: StraightPhoto | null;
}

/** The selected harbor, magnified, beside the six types. */
export function TypeChooser({ coast, chooser, photo }: TypeChooserProps): ReactElement {
  const { harbor, harbors } = chooser;
  const { height, columns } = panelLayout(useWindowDimensions().height);
  const wide = columns === 2;
  return (
    <View style={styles.row}>
      <PhotoCrop
        photo={photo}
        patch={harborPatch(coast)}
        label={`Photo of coast ${coast + 1}`}
        style={{ width: height, height }}
      />
      <View role="radiogroup" aria-label="Harbor type" style={styles.grid}>
        {HARBOR_TYPES.map((type) => (
          <PieceChoice
            key={type}
            name={shortHarborName(type)}
            icon={<HarborIcon type={type} size={wide ? 24 : 18} />}
            left={harborsLeft(harbors, type)}
            chosen={harbor?.type === type}
            onChoose={() => chooser.choose(type)}
            style={[
              wide ? styles.half : styles.third,
              harbor?.type === type && isFilledIn(harbor) && styles.filledIn,
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.xs },
  grid: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignContent: "stretch", gap: space.xs },
  half: { flexBasis: "45%" },
  third: { flexBasis: "30%", gap: 2, paddingHorizontal: 2 },
  filledIn: { borderStyle: "dashed", borderColor: boardColor.doubt },
});
