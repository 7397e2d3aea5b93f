import { HARBOR_TYPES } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { HarborChooser } from "@/hooks/useHarborChooser";
import { useEnlargedText } from "@/hooks/useEnlargedText";
import type { StraightPhoto } from "@/hooks/useStraightPhoto";
import { shortHarborName } from "@/lib/scan/ports";
import { harborPatch } from "@/lib/scan/straighten";
import { space } from "@/theme";
import { Txt } from "../../ui/Txt";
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
  const crowded = useEnlargedText();
  return (
    <View style={styles.row}>
      {photo && (
        <PhotoCrop
          photo={photo}
          patch={harborPatch(coast, "piers")}
          label={`Photo of coast ${coast + 1}`}
          style={styles.crop}
        />
      )}
      <View role="radiogroup" aria-label="Harbor type" style={styles.keys}>
        {HARBOR_TYPES.map((type) => (
          <PieceChoice
            key={type}
            label={shortHarborName(type)}
            chosen={chooser.harbor?.type === type}
            onPress={() => chooser.choose(coast, type)}
            style={[styles.key, { flexBasis: photo ? "45%" : "30%" }, !crowded && styles.withIcon]}
          >
            {!crowded && <HarborIcon type={type} size={24} />}
            <Txt kind="label" maxFontSizeMultiplier={1.8}>
              {shortHarborName(type)}
            </Txt>
          </PieceChoice>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: "row", gap: space.sm },
  crop: { width: "42%", maxWidth: 182 },
  keys: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignContent: "stretch", gap: space.xs },
  key: { flexDirection: "row" },
  withIcon: { justifyContent: "flex-start", gap: 6, paddingLeft: 6 },
});
