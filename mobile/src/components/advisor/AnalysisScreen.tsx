import type { Placement, Point } from "@island/shared";
import { useCallback, useState, type ReactElement } from "react";
import { useAdvisor } from "@/hooks/useAdvisor";
import { useScreenAwake } from "@/hooks/useScreenAwake";
import { useStraightPhoto } from "@/hooks/useStraightPhoto";
import { sceneOf } from "@/lib/advisor/marks";
import { ADVISOR_TABS, type AdvisorTab, type Focus } from "@/lib/advisor/situation";
import { cornerAt, placeAt } from "@/lib/advisor/taps";
import { useBoardStore } from "@/store/useBoardStore";
import { Segmented } from "../ui/Segmented";
import { AdvisorLayout } from "./AdvisorLayout";
import { MapControls } from "./MapControls";
import { MarkedBoard } from "./MarkedBoard";
import { PairsPanel } from "./PairsPanel";
import { SeatPanel } from "./SeatPanel";
import { SetupPanel } from "./SetupPanel";
import { SpotsPanel } from "./SpotsPanel";

const PANELS = { spots: SpotsPanel, pairs: PairsPanel, seat: SeatPanel, setup: SetupPanel };

/** Opens on Setup when asked to, or while a setup is under way. */
export function AnalysisScreen({ startsOnSetup }: { startsOnSetup: boolean }): ReactElement {
  useScreenAwake();
  const advisor = useAdvisor();
  const { board, placements, turn, act } = advisor;
  const underWay = placements.length > 0 && turn.step !== "complete";
  const [tab, setTab] = useState<AdvisorTab>(startsOnSetup || underWay ? "setup" : "spots");
  const [looking, setLooking] = useState<{ focus: Focus; at: Placement[] } | null>(null);
  const [showsPhoto, setShowsPhoto] = useState(false);
  const photo = useStraightPhoto(useBoardStore((state) => state.photo));

  // What the player looks at lasts until the next placement, or the next tab.
  const focus = looking?.at === placements ? looking.focus : {};
  const lookAt = useCallback(
    (at: Focus) => setLooking({ focus: at, at: useBoardStore.getState().placements }),
    [],
  );
  const turnTo = (next: AdvisorTab): void => {
    setTab(next);
    setLooking(null);
  };

  const placing = tab === "setup";
  const tap = useCallback(
    (point: Point) => {
      if (placing) return act((setup) => placeAt(setup, point));
      const corner = cornerAt(point);
      if ("why" in corner) return setLooking(null);
      setTab("spots");
      lookAt({ spot: corner.vertexId });
    },
    [placing, act, lookAt],
  );

  const Panel = PANELS[tab];
  const map = (
    <>
      <MarkedBoard
        board={board}
        photo={showsPhoto ? photo : null}
        scene={sceneOf(tab, advisor, focus)}
        onTap={tap}
      />
      <MapControls
        advisor={advisor}
        showsPhoto={showsPhoto}
        onSwitchPhoto={photo ? () => setShowsPhoto(!showsPhoto) : undefined}
      />
    </>
  );
  return (
    <AdvisorLayout map={map} refusal={placing ? advisor.refusal : null}>
      <Segmented<AdvisorTab> label="View" choices={ADVISOR_TABS} value={tab} onChange={turnTo} />
      <Panel advisor={advisor} focus={focus} onFocus={lookAt} />
    </AdvisorLayout>
  );
}
