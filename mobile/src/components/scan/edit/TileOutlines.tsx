import { isSurplus, TILES, type DraftTile } from "@island/shared";
import { DashPathEffect, Path } from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import { hexOutline } from "@/lib/board/artwork";
import { boardColor, color } from "@/theme";

function Outline({
  tiles,
  tone,
  dashed,
}: {
  tiles: DraftTile[];
  tone: string;
  dashed?: boolean;
}): ReactElement | null {
  if (tiles.length === 0) return null;
  const path = tiles.map(({ index }) => hexOutline(TILES[index], 0.9)).join("");
  return (
    <>
      {/* The white edge keeps the outline apart from any terrain or photo under it. */}
      <Path path={path} style="stroke" strokeWidth={0.24} strokeJoin="round" color={color.card} />
      <Path path={path} style="stroke" strokeWidth={0.14} strokeJoin="round" color={tone}>
        {dashed && <DashPathEffect intervals={[0.3, 0.15]} phase={0.15} />}
      </Path>
    </>
  );
}

/** Solid orange on a tile that was hard to read, dashed red on a piece in excess, blue on those in hand. */
export function TileOutlines({ tiles, held }: { tiles: DraftTile[]; held: number[] }): ReactElement {
  return (
    <>
      <Outline tiles={tiles.filter((tile) => isSurplus(tiles, tile))} tone={color.danger} dashed />
      <Outline tiles={tiles.filter((tile) => tile.doubtful)} tone={boardColor.doubt} />
      <Outline tiles={tiles.filter((tile) => held.includes(tile.index))} tone={color.accent} />
    </>
  );
}
