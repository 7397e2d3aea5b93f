import {
  harborMismatches,
  harborTouching,
  type DraftTile,
  type HarborPlace,
  type Layout,
} from "@island/shared";
import type { ReactElement } from "react";
import { spokenParts } from "@/lib/board/spoken";
import { coastAt } from "@/lib/scan/coastTaps";
import type { Repair, TappedPiece } from "@/lib/scan/confirm";
import { tileAt } from "@/lib/scan/review";
import { BoardView } from "../../board/BoardView";
import { Painting } from "../edit/Painting";
import { TileOutlines } from "../edit/TileOutlines";
import { paintHarborMarks } from "../ports/paintCoast";

interface ConfirmBoardProps {
  tiles: DraftTile[];
  harbors: HarborPlace[];
  layout: Layout;
  repair: Repair | null;
  onTap: (piece: TappedPiece) => void;
}

/** The board as it will be, with what is in surplus outlined in red, and what the repair would change in blue. */
export function ConfirmBoard({ tiles, harbors, layout, repair, onTap }: ConfirmBoardProps): ReactElement {
  const sound = harbors.length === layout.harbors.length && harborMismatches(layout.harbors).length === 0;
  const changed = (subject: Repair["subject"]): number[] =>
    repair?.subject === subject ? repair.changed : [];
  return (
    <BoardView
      tiles={layout.tiles}
      harbors={sound ? layout.harbors : []}
      spoken={spokenParts(layout.tiles, layout.harbors)}
      onTap={(point) => {
        const coast = coastAt(point, harbors);
        onTap({
          tile: tileAt(point) ?? undefined,
          coast: coast === null ? undefined : harborTouching(harbors, coast)?.coast,
        });
      }}
    >
      <TileOutlines tiles={tiles} held={changed("tiles")} />
      {!sound && (
        <Painting
          paint={paintHarborMarks}
          subject={{ harbors, held: changed("harbors"), overPhoto: false }}
        />
      )}
    </BoardView>
  );
}
