import type { ReactElement } from "react";
import { loneSettlement, ownPlan, pairInFocus } from "@/lib/advisor/situation";
import { AdviceList, type PanelProps } from "./AdviceList";
import { Choices } from "./Choices";
import { PairRow } from "./PairRow";
import { SectionTitle } from "./SectionTitle";
import { SpotName } from "./SpotName";
import { SeatQuestion } from "./TablePickers";

/** What best completes the player's first settlement. */
function Partners(panel: PanelProps): ReactElement | null {
  const { advisor } = panel;
  const held = loneSettlement(advisor);
  const plan = ownPlan(advisor);
  if (held === null || !plan?.choices.length) return null;
  const fleeting = plan.partners.filter(({ lasts }) => !lasts);
  return (
    <>
      <SectionTitle title="Best partners for your">
        <SpotName sites={advisor.sites} vertexId={held} />
      </SectionTitle>
      <Choices {...panel} />
      {fleeting.length > 0 && (
        <SectionTitle title="Better, but expected to go first">
          {fleeting.map(({ vertexId }) => (
            <SpotName key={vertexId} sites={advisor.sites} vertexId={vertexId} />
          ))}
        </SectionTitle>
      )}
      <SectionTitle title="Best free pairs" />
    </>
  );
}

export function PairsPanel(panel: PanelProps): ReactElement {
  const { advisor, focus, onFocus } = panel;
  const { pairs } = advisor.advice;
  return (
    <AdviceList advisor={advisor} empty={pairs.length === 0}>
      {advisor.seating.seat === null && <SeatQuestion advisor={advisor} />}
      <Partners {...panel} />
      {pairs.map(({ a, b }, place) => (
        <PairRow
          key={`${a}-${b}`}
          testID="pair-row"
          advisor={advisor}
          place={place}
          chosen={place === pairInFocus(advisor, focus)}
          onPress={() => onFocus({ pair: place })}
        />
      ))}
    </AdviceList>
  );
}
