import type { Layout } from "@island/shared";
import { drawAsPicture, Fill, Group, Skia } from "@shopify/react-native-skia";
import { BOARD_EXTENT } from "@/lib/board/viewport";
import { boardColor } from "@/theme";
import { BoardArt } from "../board/BoardArt";

const PIXELS_PER_UNIT = 170;
const MARGIN = 0.5;

/** The whole board, drawn offscreen, so that neither the zoom nor the screen's size shows in it. */
export async function drawBoardPng({ tiles, harbors }: Layout): Promise<Uint8Array> {
  const [width, height] = [BOARD_EXTENT.width, BOARD_EXTENT.height].map((side) =>
    Math.round((side + MARGIN) * PIXELS_PER_UNIT),
  );
  const picture = await drawAsPicture(
    <>
      <Fill color={boardColor.sea} />
      <Group transform={[{ translateX: width / 2 }, { translateY: height / 2 }, { scale: PIXELS_PER_UNIT }]}>
        <BoardArt tiles={tiles} harbors={harbors} />
      </Group>
    </>,
    Skia.XYWHRect(0, 0, width, height),
  );
  // In memory, because on the web each GPU surface keeps one of the browser's few WebGL contexts.
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error("No memory for the picture");
  surface.getCanvas().drawPicture(picture);
  const image = surface.makeImageSnapshot();
  const png = image.encodeToBytes();
  for (const part of [image, surface, picture]) part.dispose();
  return png;
}
