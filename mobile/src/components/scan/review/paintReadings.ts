import { isRed, TILES, type TileFace } from "@island/shared";
import type { SkCanvas, SkFont } from "@shopify/react-native-skia";
import { boardColor, color, terrainColor } from "@/theme";
import { paintOf, placed } from "../../board/brush";
import { paintIcon, paintText } from "../../board/paintBoard";

/** A tag lies above its tile's middle, so that the token under it can be compared. */
const TAG = { rise: 0.6, height: 0.56, apart: 0.26 };

function paintTag(canvas: SkCanvas, font: SkFont, { terrain, number }: TileFace): void {
  const apart = number === null ? 0 : TAG.apart;
  canvas.drawLine(-apart, 0, apart, 0, paintOf(color.ink, TAG.height + 0.06));
  canvas.drawLine(-apart, 0, apart, 0, paintOf(boardColor.token, TAG.height));
  placed(canvas, { x: -apart, y: 0 }, 1, () => {
    canvas.drawCircle(0, 0, TAG.height / 2, paintOf(terrainColor[terrain].fill));
    paintIcon(canvas, terrain, 0, 0.38);
  });
  if (number === null) return;
  placed(canvas, { x: apart, y: 0 }, 1, () =>
    paintText(
      canvas,
      font,
      String(number),
      0,
      number > 9 ? 0.37 : 0.46,
      isRed(number) ? boardColor.red : color.ink,
    ),
  );
}

/** Tags each tile of the photo with the terrain and number that it is taken for. */
export function paintReadings(canvas: SkCanvas, font: SkFont, tiles: readonly TileFace[]): void {
  for (const tile of tiles) {
    const { x, y } = TILES[tile.index];
    placed(canvas, { x, y: y - TAG.rise }, 1, () => paintTag(canvas, font, tile));
  }
}
