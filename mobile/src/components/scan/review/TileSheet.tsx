import {
  isRed,
  setNumber,
  setTerrain,
  TERRAINS,
  terrainsLeft,
  TOKEN_NUMBERS,
  tokensLeft,
} from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { StraightPhoto } from "@/hooks/useStraightPhoto";
import type { TileReview } from "@/hooks/useTileReview";
import { capitalised } from "@/lib/scan/stock";
import { tilePatch } from "@/lib/scan/straighten";
import { color, space } from "@/theme";
import { TerrainIcon } from "../../board/TerrainIcon";
import { Button } from "../../ui/Button";
import { Sheet } from "../../ui/Sheet";
import { PhotoCrop } from "../edit/PhotoCrop";
import { PieceChoice } from "../edit/PieceChoice";
import { UndoRow } from "../edit/UndoRow";
import { TileLocator } from "./TileLocator";

interface TileSheetProps {
  index: number;
  review: TileReview;
  photo: StraightPhoto | null;
}

export function TileSheet({ index, review, photo }: TileSheetProps): ReactElement {
  const { tiles } = review;
  const tile = tiles[index];
  const footer = (
    <UndoRow canUndo={review.canUndo} onUndo={review.undo}>
      <Button label={review.next === null ? "Done" : "Next"} onPress={review.goOn} style={styles.fill} />
    </UndoRow>
  );
  return (
    <Sheet title={`Tile ${index + 1}`} onClose={review.dismiss} footer={footer}>
      <View style={styles.row}>
        <View style={styles.evidence}>
          <PhotoCrop
            photo={photo}
            patch={tilePatch(index)}
            label={`Photo of tile ${index + 1}`}
            style={styles.crop}
          />
          <TileLocator index={index} />
        </View>
        <View role="radiogroup" aria-label="Terrain" style={[styles.grid, styles.terrains]}>
          {TERRAINS.map((terrain) => (
            <PieceChoice
              key={terrain}
              name={capitalised(terrain)}
              icon={<TerrainIcon terrain={terrain} />}
              left={terrainsLeft(tiles, terrain)}
              chosen={tile.terrain === terrain}
              onChoose={() => review.change(setTerrain(tiles, index, terrain))}
              style={styles.half}
            />
          ))}
        </View>
      </View>
      <View role="radiogroup" aria-label="Number" style={styles.grid}>
        {TOKEN_NUMBERS.map((number) => (
          <PieceChoice
            key={number}
            name={String(number)}
            numeral={isRed(number) ? color.danger : color.ink}
            left={tokensLeft(tiles, number)}
            chosen={tile.number === number}
            disabled={tile.terrain === "desert"}
            onChoose={() => review.change(setNumber(tiles, index, number))}
            style={styles.fifth}
          />
        ))}
      </View>
      <View style={styles.row}>
        {(["terrain", "number"] as const).map((part) => (
          <Button
            key={part}
            compact
            look="secondary"
            icon="swap-horizontal"
            label={`Swap ${part}`}
            disabled={tile[part] === null}
            onPress={() => review.startSwap(part)}
            style={styles.fill}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row", gap: space.sm },
  evidence: { flex: 1, maxWidth: 160, gap: space.xs },
  crop: { width: "100%", aspectRatio: 1 },
  grid: { flexDirection: "row", flexWrap: "wrap", alignContent: "stretch", gap: space.xs },
  terrains: { flex: 2.1 },
  half: { flexBasis: "45%" },
  fifth: { flexBasis: "18%" },
});
