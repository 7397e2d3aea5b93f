import { isRed, setNumber, setTerrain, TERRAINS, TOKEN_NUMBERS } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useEnlargedText } from "@/hooks/useEnlargedText";
import type { TileReview } from "@/hooks/useTileReview";
import { capitalised } from "@/lib/scan/words";
import { color, space } from "@/theme";
import { TerrainIcon } from "../../board/TerrainIcon";
import { Txt } from "../../ui/Txt";
import { PieceChoice } from "../edit/PieceChoice";

/** A key for each terrain and each number. */
export function TileKeys({ index, review }: { index: number; review: TileReview }): ReactElement {
  const { tiles, change } = review;
  const tile = tiles[index];
  const large = useEnlargedText();
  return (
    <>
      <View role="radiogroup" aria-label="Terrain" style={styles.keys}>
        {TERRAINS.map((terrain) => (
          <PieceChoice
            key={terrain}
            label={capitalised(terrain)}
            chosen={tile.terrain === terrain}
            onPress={() => change(index, setTerrain(tiles, index, terrain))}
            style={large ? styles.third : styles.sixth}
          >
            {!large && <TerrainIcon terrain={terrain} size={28} />}
            <Txt kind="label" maxFontSizeMultiplier={1.8} style={styles.name}>
              {capitalised(terrain)}
            </Txt>
          </PieceChoice>
        ))}
      </View>
      <View role="radiogroup" aria-label="Number" style={styles.keys}>
        {TOKEN_NUMBERS.map((number) => (
          <PieceChoice
            key={number}
            label={String(number)}
            chosen={tile.number === number}
            disabled={tile.terrain === "desert"}
            onPress={() => change(index, setNumber(tiles, index, number))}
            style={styles.fifth}
          >
            <Txt kind="title" tone={isRed(number) ? color.danger : color.ink}>
              {number}
            </Txt>
          </PieceChoice>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  sixth: { paddingTop: space.xs, paddingHorizontal: 1 },
  third: { flexBasis: "30%" },
  fifth: { flexBasis: "18%" },
  name: { fontSize: 11, lineHeight: 18 },
});
