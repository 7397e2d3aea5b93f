import type { Terrain } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { terrainColor } from "@/theme";
import desert from "../../../assets/icons/desert.png";
import field from "../../../assets/icons/field.png";
import forest from "../../../assets/icons/forest.png";
import hill from "../../../assets/icons/hill.png";
import mountain from "../../../assets/icons/mountain.png";
import pasture from "../../../assets/icons/pasture.png";
import { Bitmap } from "../ui/Bitmap";

const PICTURES = { forest, pasture, field, hill, mountain, desert };

/** The board's icon on a disc of its terrain's colour, for use outside a canvas. It is decoration. */
export function TerrainIcon({ terrain, size = 24 }: { terrain: Terrain; size?: number }): ReactElement {
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: terrainColor[terrain].fill,
  };
  return (
    <View aria-hidden style={[styles.centre, disc]}>
      <Bitmap asset={PICTURES[terrain]} size={Math.round(size * 0.64)} />
    </View>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: "center", justifyContent: "center" } });
