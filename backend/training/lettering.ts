import { createRequire } from "node:module";
import { GlobalFonts } from "@napi-rs/canvas";
import { placed, type Brush } from "./brush";

/** Weights by family. All are under the SIL Open Font License. */
const FAMILIES = {
  tinos: [400, 700],
  "crimson-text": [400, 600, 700],
  "eb-garamond": [500, 600, 800],
  "libre-baskerville": [400, 700],
  "pt-serif": [400, 700],
  gelasio: [600],
  "old-standard-tt": [700],
  "source-serif-4": [500, 600, 700, 900],
  "zilla-slab": [600],
  alegreya: [700],
  lato: [400, 700, 900],
  barlow: [500, 700, 900],
};

export const FONTS = Object.entries(FAMILIES).flatMap(([family, weights]) =>
  weights.map((weight) => {
    const file = `@fontsource/${family}/files/${family}-latin-${weight}-normal.woff2`;
    GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve(file), `${family}-${weight}`);
    return `${family}-${weight}`;
  }),
);

export function setFont(brush: Brush, font: string): void {
  brush.font = `100px "${font}"`;
}

/** Prints `text` with its ink centred on (0, y), and gives the ink's width. */
export function print(brush: Brush, text: string, y: number, height: number, narrowing = 1): number {
  const ink = brush.measureText(text);
  const scale = height / (ink.actualBoundingBoxAscent + ink.actualBoundingBoxDescent);
  const width = ink.actualBoundingBoxLeft + ink.actualBoundingBoxRight;
  const across = Math.min(scale * narrowing, 1.4 / width);
  placed(brush, { x: 0, y }, 0, () => {
    brush.scale(across, scale);
    brush.fillText(
      text,
      (ink.actualBoundingBoxLeft - ink.actualBoundingBoxRight) / 2,
      (ink.actualBoundingBoxAscent - ink.actualBoundingBoxDescent) / 2,
    );
  });
  return width * across;
}
