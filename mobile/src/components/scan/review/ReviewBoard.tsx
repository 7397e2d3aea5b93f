import { enteredTiles, TILES, type DraftTile, type Harbor } from "@island/shared";
import { Group, Path } from "@shopify/react-native-skia";
import { useMemo, type ReactElement } from "react";
import type { StraightPhoto } from "@/hooks/useStraightPhoto";
import type { TileReview } from "@/hooks/useTileReview";
import { hexOutline } from "@/lib/board/artwork";
import { spokenTiles } from "@/lib/scan/review";
import { color } from "@/theme";
import { BoardView } from "../../board/BoardView";
import { PhotoLayer } from "../edit/PhotoLayer";
import { TileOutlines } from "../edit/TileOutlines";

const NO_HARBORS: Harbor[] = [];

/** Tiles that are still blank show the photo, so that the drawn board grows over it as they are entered. */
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
      <Group clip={path}>
        <PhotoLayer photo={photo} />
      </Group>
      <Path path={path} style="stroke" strokeWidth={0.06} strokeJoin="round" color={color.card} />
    </>
  );
}

interface ReviewBoardProps {
  review: TileReview;
  photo: StraightPhoto | null;
  showPhoto: boolean;
}

export function ReviewBoard({ review, photo, showPhoto }: ReviewBoardProps): ReactElement {
  const { tiles } = review;
  const entered = useMemo(() => enteredTiles(tiles), [tiles]);
  return (
    <BoardView
      tiles={entered}
      harbors={NO_HARBORS}
      backdrop={showPhoto ? <PhotoLayer photo={photo} /> : undefined}
      spoken={spokenTiles(tiles)}
      onTap={review.tapBoard}
    >
      {!showPhoto && <BlankTiles tiles={tiles} photo={photo} />}
      <TileOutlines tiles={tiles} held={review.swap?.from ?? review.open} />
    </BoardView>
  );
}
