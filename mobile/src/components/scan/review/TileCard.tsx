import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { StraightPhoto } from "@/hooks/useStraightPhoto";
import type { TilePrompt } from "@/lib/scan/review";
import { tilePatch } from "@/lib/scan/straighten";
import { color, space } from "@/theme";
import { Status } from "../../ui/Status";
import { Txt } from "../../ui/Txt";
import { PhotoCrop } from "../edit/PhotoCrop";

interface TileCardProps extends TilePrompt {
  index: number;
  photo: StraightPhoto | null;
  cropSide: number;
  kind: "title" | "heading";
}

/** A tile's crop, beside what is said or asked about it. */
export function TileCard({
  index,
  photo,
  cropSide,
  kind,
  title,
  note,
  alarming,
}: TileCardProps): ReactElement {
  return (
    <View style={styles.row}>
      {photo && (
        <PhotoCrop
          photo={photo}
          patch={tilePatch(index)}
          label={`Photo of tile ${index + 1}`}
          style={{ width: cropSide, height: cropSide }}
        />
      )}
      <Status says={`${title}\n${note}`} style={styles.words}>
        <Txt kind={kind} maxFontSizeMultiplier={kind === "title" ? 1.25 : 1.5}>
          {title}
        </Txt>
        <Txt kind="caption" tone={alarming ? color.danger : undefined} maxFontSizeMultiplier={1.5}>
          {note}
        </Txt>
      </Status>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1, gap: 2 },
});
