import type { ReactElement } from "react";
import { bestSpots } from "@/lib/advisor/advice";
import { AdviceList, useBringIntoView, type PanelProps } from "./AdviceList";
import { PairRow } from "./PairRow";
import { SectionTitle } from "./SectionTitle";
import { SpotRow } from "./SpotRow";

function SpotRows({ advisor, focus: { spot }, onFocus }: PanelProps): ReactElement {
  const bringIntoView = useBringIntoView();
  const best = bestSpots(advisor.advice);
  // A corner from outside the ten stands just above them, where it can be compared.
  const shown = spot === undefined || best.includes(spot) ? best : [spot, ...best];
  return (
    <>
      {shown.map((vertexId) => (
        <SpotRow
          key={vertexId}
          testID={best.includes(vertexId) ? "spot-row" : "corner-row"}
          advisor={advisor}
          vertexId={vertexId}
          open={vertexId === spot}
          onPress={() => onFocus(vertexId === spot ? {} : { spot: vertexId })}
          onLayout={(event) => vertexId === spot && bringIntoView(event)}
        />
      ))}
    </>
  );
}

export function SpotsPanel(panel: PanelProps): ReactElement {
  const { advisor, focus, onFocus } = panel;
  const { pairs, ranking } = advisor.advice;
  return (
    <AdviceList advisor={advisor} empty={ranking.length === 0}>
      {pairs.length > 0 && (
        <PairRow
          testID="recommended-pair"
          advisor={advisor}
          place={0}
          brief={focus.pair !== 0}
          chosen={focus.spot === undefined}
          onPress={() => onFocus(focus.pair === 0 ? {} : { pair: 0 })}
        />
      )}
      {ranking.length > 0 && (
        <>
          <SectionTitle title="Best spots" hint="or tap any corner" />
          <SpotRows {...panel} />
        </>
      )}
    </AdviceList>
  );
}
