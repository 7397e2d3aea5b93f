import type { Layout, Placement } from "@island/shared";
import { drawAsPicture, Fill, Group, Skia, type SkImage } from "@shopify/react-native-skia";
import { islandFrame } from "@/lib/board/frame";
import { boardTransform, fitted, WHOLE_BOARD } from "@/lib/board/viewport";
import { boardColor } from "@/theme";
import { SetupPieces } from "../advisor/SetupPieces";
import { BoardArt } from "../board/BoardArt";

const SHARED_SIDE = 1800;

/** The whole board in a square, drawn offscreen, so that neither the zoom nor the screen's size shows in it. */
async function drawBoard<Encoded>(
  { tiles, harbors }: Layout,
  placements: Placement[],
  side: number,
  encode: (image: SkImage) => Encoded,
): Promise<Encoded> {
  const fit = fitted(islandFrame(harbors), { width: side, height: side });
  const picture = await drawAsPicture(
    <>
      <Fill color={boardColor.sea} />
      <Group transform={boardTransform(WHOLE_BOARD, fit)}>
        <BoardArt tiles={tiles} harbors={harbors} />
        <SetupPieces placements={placements} />
      </Group>
    </>,
    Skia.XYWHRect(0, 0, side, side),
  );
  // In memory, because on the web each GPU surface keeps one of the browser's few WebGL contexts.
  const surface = Skia.Surface.Make(side, side);
  if (!surface) throw new Error("No memory for the picture");
  surface.getCanvas().drawPicture(picture);
  const image = surface.makeImageSnapshot();
  const encoded = encode(image);
  for (const part of [image, surface, picture]) part.dispose();
  return encoded;
}

export function drawBoardPng(layout: Layout): Promise<Uint8Array> {
  return drawBoard(layout, [], SHARED_SIDE, (image) => image.encodeToBytes());
}

/** A data address for an Image, `side` pixels wide and high. */
export function drawThumbnail(layout: Layout, placements: Placement[], side: number): Promise<string> {
  return drawBoard(layout, placements, side, (image) => `data:image/png;base64,${image.encodeToBase64()}`);
}
