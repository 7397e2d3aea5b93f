import { enteredTiles, offshore, type DraftTile, type Harbor } from "@island/shared";
import { useMemo, type ReactElement } from "react";
import type { HarborChooser } from "@/hooks/useHarborChooser";
import type { StraightPhoto } from "@/hooks/useStraightPhoto";
import { spokenCoast } from "@/lib/scan/ports";
import { BoardView } from "../../board/BoardView";
import { Painting } from "../edit/Painting";
import { PhotoLayer } from "../edit/PhotoLayer";
import { paintCoast } from "./paintCoast";

const NO_HARBORS: Harbor[] = [];

interface PortsBoardProps {
  chooser: HarborChooser;
  photo: StraightPhoto | null;
  /** Drawn where there is no photo. */
  tiles: DraftTile[];
}

export function PortsBoard({ chooser, photo, tiles }: PortsBoardProps): ReactElement {
  const { harbors } = chooser;
  const { coast } = chooser.focus;
  const entered = useMemo(() => enteredTiles(tiles), [tiles]);
  const marks = useMemo(
    () => ({ harbors, held: coast === undefined ? [] : [coast], overPhoto: photo !== null }),
    [harbors, coast, photo],
  );
  return (
    <BoardView
      tiles={entered}
      harbors={NO_HARBORS}
      backdrop={photo && <PhotoLayer photo={photo} />}
      spoken={spokenCoast(harbors)}
      reveal={marks.held.map((held) => offshore(held, 0))}
      onTap={chooser.tapBoard}
    >
      <Painting paint={paintCoast} subject={marks} />
    </BoardView>
  );
}
