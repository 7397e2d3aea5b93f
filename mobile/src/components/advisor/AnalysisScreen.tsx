import type { Placement, Point } from "@island/shared";
import { memo, useCallback, useDeferredValue, useState, type ReactElement } from "react";
import { useAdvisor, type Advisor } from "@/hooks/useAdvisor";
import { useScreenAwake } from "@/hooks/useScreenAwake";
import { useStraightPhoto } from "@/hooks/useStraightPhoto";
import { sceneOf } from "@/lib/advisor/marks";
import { ADVISOR_TABS, tabForCorner, type AdvisorTab, type Focus } from "@/lib/advisor/situation";
import { cornerAt, placeAt } from "@/lib/advisor/taps";
import { islandFrame } from "@/lib/board/frame";
import { useBoardStore } from "@/store/useBoardStore";
import { Segmented } from "../ui/Segmented";
import { AdvisorLayout } from "./AdvisorLayout";
import { MapControls } from "./MapControls";
import { MarkedBoard } from "./MarkedBoard";
import { PairsPanel } from "./PairsPanel";
import { SeatPanel } from "./SeatPanel";
import { SetupPanel } from "./SetupPanel";
import { SpotsPanel } from "./SpotsPanel";
import { Waiting } from "./Waiting";

const Tabs = memo(Segmented<AdvisorTab>);
const PANELS = { spots: SpotsPanel, pairs: PairsPanel, seat: SeatPanel, setup: SetupPanel };

interface AnalysisProps {
  advisor: Advisor;
  /** It also does while a setup is under way. */
  startsOnSetup: boolean;
}

const Analysis = memo(function Analysis({ advisor, startsOnSetup }: AnalysisProps): ReactElement {
  const { board, placements, turn, act } = advisor;
  const underWay = placements.length > 0 && turn.step !== "complete";
  const [tab, setTab] = useState<AdvisorTab>(startsOnSetup || underWay ? "setup" : "spots");
  const [looking, setLooking] = useState<{ focus: Focus; at: Placement[] } | null>(null);
  const [showsPhoto, setShowsPhoto] = useState(false);
  const photo = useStraightPhoto(useBoardStore((state) => state.photo));

  // What the player looks at lasts until the next placement, or the next tab.
  const focus = looking?.at === placements ? looking.focus : {};
  const lookAt = (at: Focus): void => setLooking({ focus: at, at: placements });
  const turnTo = useCallback((next: AdvisorTab) => {
    setTab(next);
    setLooking(null);
  }, []);

  const placing = tab === "setup";
  const place = useCallback((tap: Point) => act((setup) => placeAt(setup, tap)), [act]);
  const inspect = (tap: Point): void => {
    const corner = cornerAt(tap);
    if ("why" in corner) return setLooking(null);
    setTab(tabForCorner(tab, advisor, corner.vertexId));
    lookAt({ spot: corner.vertexId });
  };

  const Panel = PANELS[tab];
  const map = (
    <>
      <MarkedBoard
        board={board}
        photo={showsPhoto ? photo : null}
        scene={sceneOf(tab, advisor, focus)}
        onTap={placing ? place : inspect}
      />
      <MapControls showsPhoto={showsPhoto} onShowPhoto={photo ? setShowsPhoto : undefined} />
    </>
  );
  return (
    <AdvisorLayout map={map} island={islandFrame(board.harbors)} refusal={placing ? advisor.refusal : null}>
      <Tabs label="View" choices={ADVISOR_TABS} value={tab} onChange={turnTo} />
      <Panel advisor={advisor} focus={focus} onFocus={lookAt} />
    </AdvisorLayout>
  );
});

export function AnalysisScreen({ startsOnSetup }: Pick<AnalysisProps, "startsOnSetup">): ReactElement {
  useScreenAwake();
  const latest = useAdvisor();
  // Deferred, so that a placement's request is on its way while the screen redraws.
  const shown = useDeferredValue(latest);
  return (
    <>
      <Analysis advisor={shown} startsOnSetup={startsOnSetup} />
      {(latest.waiting || shown.advice !== latest.advice) && <Waiting />}
    </>
  );
}
