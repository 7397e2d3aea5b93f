import type { Layout, Placement } from "@island/shared";
import { drawAsPicture, Fill, Group, Skia, type SkImage } from "@shopify/react-native-skia";
import { BOARD_EXTENT } from "@/lib/board/viewport";
import { boardColor } from "@/theme";
import { SetupPieces } from "../advisor/SetupPieces";
import { BoardArt } from "../board/BoardArt";

const SHARED_PIXELS_PER_UNIT = 170;
const MARGIN = 0.5;

export const PICTURE_EXTENT = { width: BOARD_EXTENT.width + MARGIN, height: BOARD_EXTENT.height + MARGIN };

/** The whole board, drawn offscreen, so that neither the zoom nor the screen's size shows in it. */
async function drawBoard<Encoded>(
  { tiles, harbors }: Layout,
  placements: Placement[],
  unit: number,
  encode: (image: SkImage) => Encoded,
): Promise<Encoded> {
  const [width, height] = [PICTURE_EXTENT.width, PICTURE_EXTENT.height].map((side) =>
    Math.round(side * unit),
  );
  const picture = await drawAsPicture(
    <>
      <Fill color={boardColor.sea} />
      <Group transform={[{ translateX: width / 2 }, { translateY: height / 2 }, { scale: unit }]}>
        <BoardArt tiles={tiles} harbors={harbors} />
        <SetupPieces placements={placements} />
      </Group>
    </>,
    Skia.XYWHRect(0, 0, width, height),
  );
  // In memory, because on the web each GPU surface keeps one of the browser's few WebGL contexts.
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error("No memory for the picture");
  surface.getCanvas().drawPicture(picture);
  const image = surface.makeImageSnapshot();
  const encoded = encode(image);
  for (const part of [image, surface, picture]) part.dispose();
  return encoded;
}

export function drawBoardPng(layout: Layout): Promise<Uint8Array> {
  return drawBoard(layout, [], SHARED_PIXELS_PER_UNIT, (image) => image.encodeToBytes());
}

/** A data address for an Image, `pixels` wide. */
export function drawThumbnail(layout: Layout, placements: Placement[], pixels: number): Promise<string> {
  const unit = pixels / PICTURE_EXTENT.width;
  return drawBoard(layout, placements, unit, (image) => `data:image/png;base64,${image.encodeToBase64()}`);
}
