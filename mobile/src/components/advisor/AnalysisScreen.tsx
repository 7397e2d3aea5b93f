import type { Point } from "@island/shared";
import { useCallback, useState, type ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { useAdvisor } from "@/hooks/useAdvisor";
import { pairMarks, planMarks, roadArrow, spotMarks, turnMarks, type Mark } from "@/lib/advisor/marks";
import { placeAt, spotAt } from "@/lib/advisor/setup";
import { useSeatStore } from "@/store/useSeatStore";
import { color } from "@/theme";
import { Page } from "../ui/Page";
import { Segmented } from "../ui/Segmented";
import { AdvisorLayout } from "./AdvisorLayout";
import { PairsPanel, SeatPanel, SetupPanel, SpotsPanel, type SpotChoice } from "./Panels";

const TABS = [
  { value: "spots", label: "Spots" },
  { value: "pairs", label: "Explore pairs" },
  { value: "seat", label: "Your seat" },
  { value: "setup", label: "Setup" },
] as const;

type Tab = (typeof TABS)[number]["value"];

export function AnalysisScreen(): ReactElement {
  const advisor = useAdvisor();
  const { advice, placements, players, turn, road, act } = advisor;
  const seat = Math.min(
    players,
    useSeatStore((state) => state.seat),
  );
  const [tab, setTab] = useState<Tab>(placements.length > 0 ? "setup" : "spots");
  const [spot, setSpot] = useState<SpotChoice>(null);
  const [pair, setPair] = useState(0);

  const views: Record<Tab, () => { marks: Mark[]; panel: ReactElement }> = {
    spots: () => ({
      marks: spot === "pair" ? pairMarks(advice.pairs[0]) : spotMarks(advice, spot),
      panel: <SpotsPanel advisor={advisor} chosen={spot} onChoose={setSpot} />,
    }),
    pairs: () => ({
      marks: pairMarks(advice.pairs[pair]),
      panel: <PairsPanel advisor={advisor} chosen={pair} onChoose={setPair} />,
    }),
    seat: () => ({
      marks: [
        ...roadArrow(turn, placements.at(-1)?.seat === seat ? road : null),
        ...planMarks(advice.plans[seat]),
      ],
      panel: <SeatPanel advisor={advisor} seat={seat} />,
    }),
    setup: () => ({
      marks: turnMarks(advice, placements, turn, road),
      panel: <SetupPanel advisor={advisor} />,
    }),
  };
  const { marks, panel } = views[tab]();

  const place = useCallback(
    (point: Point) => act((table) => placeAt(table.placements, table.players, point)),
    [act],
  );
  const choose = (point: Point): void => {
    if (tab === "spots")
      setSpot(
        spotAt(
          advice.spots.map(({ vertexId }) => vertexId),
          point,
        ),
      );
  };

  return (
    <Page
      fixed
      title="Analysis"
      aside={advisor.waiting && <ActivityIndicator color={color.accent} aria-label="Updating the advice" />}
    >
      <AdvisorLayout advisor={advisor} marks={marks} onTap={tab === "setup" ? place : choose}>
        <Segmented<Tab> label="View" choices={TABS} value={tab} onChange={setTab} />
        {panel}
      </AdvisorLayout>
    </Page>
  );
}
