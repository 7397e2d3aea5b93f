import { enteredTiles, TILES, type DraftTile, type Harbor } from "@island/shared";
import { Group, Path } from "@shopify/react-native-skia";
import { useMemo, type ReactElement } from "react";
import type { StraightPhoto } from "@/hooks/useStraightPhoto";
import type { TileReview } from "@/hooks/useTileReview";
import { hexOutline } from "@/lib/board/artwork";
import { islandFrame } from "@/lib/board/frame";
import { spokenTiles } from "@/lib/scan/review";
import { boardColor } from "@/theme";
import { BoardView } from "../../board/BoardView";
import { Painting } from "../edit/Painting";
import { PhotoLayer } from "../edit/PhotoLayer";
import { TileOutlines } from "../edit/TileOutlines";
import { paintReadings } from "./paintReadings";

const NO_HARBORS: Harbor[] = [];
const TILES_ALONE = islandFrame(NO_HARBORS);

/** Tiles that are still blank show the photo if there is one, so that the drawn board grows over it. */
function BlankTiles({
  tiles,
  photo,
}: {
  tiles: DraftTile[];
  photo: StraightPhoto | null;
}): ReactElement | null {
  const path = tiles.map(({ index, terrain }) => (terrain ? "" : hexOutline(TILES[index]))).join("");
  if (!path) return null;
  return (
    <>
      <Path path={path} color={boardColor.token} />
      <Group clip={path}>
        <PhotoLayer photo={photo} />
      </Group>
      <Path path={path} style="stroke" strokeWidth={0.1} strokeJoin="round" color={boardColor.shore} />
    </>
  );
}

interface ReviewBoardProps {
  review: TileReview;
  photo: StraightPhoto | null;
  showPhoto: boolean;
}

export function ReviewBoard({ review, photo, showPhoto }: ReviewBoardProps): ReactElement {
  const { tiles, focus } = review;
  const entered = useMemo(() => enteredTiles(tiles), [tiles]);
  const held = focus.mode === "summary" ? [] : [focus.index];
  return (
    <BoardView
      tiles={entered}
      harbors={NO_HARBORS}
      frame={TILES_ALONE}
      backdrop={showPhoto ? <PhotoLayer photo={photo} /> : undefined}
      spoken={spokenTiles(tiles)}
      reveal={held.map((index) => TILES[index])}
      onTap={review.tapBoard}
    >
      {!showPhoto && <BlankTiles tiles={tiles} photo={photo} />}
      <TileOutlines tiles={tiles} held={held} />
      {showPhoto && <Painting paint={paintReadings} subject={entered} />}
    </BoardView>
  );
}
