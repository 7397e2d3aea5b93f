import { reasonText, spotLabel, weaknessText, type Choice } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTextScale } from "@/hooks/useTextScale";
import { choiceSign } from "@/lib/advisor/marks";
import { placeSettlement } from "@/lib/advisor/setup";
import { choiceInFocus, ownPlan } from "@/lib/advisor/situation";
import { color, corner, space } from "@/theme";
import { Icon } from "../ui/Icon";
import { Touch } from "../ui/Touch";
import { Txt } from "../ui/Txt";
import { useBringIntoView, type PanelProps } from "./AdviceList";
import { Badge, PIN_PAINT } from "./Badge";
import { ChoiceDetails } from "./ChoiceDetails";
import { Line, Row } from "./Row";
import { SpotName } from "./SpotName";

const NAMES = ["Best choice", "Second choice", "Third choice"];

function Reasons({ choice: { reasons, weakness } }: { choice: Choice }): ReactElement {
  return (
    <Txt kind="caption" tone={color.ink}>
      {reasons.map((reason) => `${reasonText(reason)}. `)}
      {weakness && <Txt kind="label" tone={color.caution}>{`${weaknessText(weakness)}.`}</Txt>}
    </Txt>
  );
}

function PlaceButton({
  lead,
  ...touch
}: {
  lead: boolean;
  label: string;
  onPress: () => void;
}): ReactElement {
  // Large text leaves it no room beside the name.
  const below = useTextScale() > 1.2;
  return (
    <Touch {...touch} style={below ? styles.placeBelow : styles.placeBeside}>
      <View style={[styles.pill, { backgroundColor: lead ? color.accent : color.accentTint }]}>
        <Txt kind="label" tone={lead ? color.onAccent : color.accent} centred>
          Place
        </Txt>
      </View>
    </Touch>
  );
}

interface ChoicesProps extends PanelProps {
  /** Opens the best choice without waiting for a tap. */
  detailed?: boolean;
  /** Gives each choice a button that places it. */
  placeable?: boolean;
}

/** The player's three best next settlements. Every tab that shows them uses this, so that none can differ. */
export function Choices({ advisor, focus, onFocus, detailed, placeable }: ChoicesProps): ReactElement {
  const { sites, act } = advisor;
  const shown = focus.pair === undefined ? choiceInFocus(advisor, focus) : undefined;
  const bringIntoView = useBringIntoView();
  return (
    <>
      {ownPlan(advisor)?.choices.map((choice, place) => {
        const { vertexId, reasons, weakness } = choice;
        const lead = choice === shown;
        const tapped = vertexId === focus.spot;
        const open = detailed ? lead : tapped;
        const name = spotLabel(sites, vertexId);
        const words = [...reasons.map(reasonText), ...(weakness ? [weaknessText(weakness)] : [])];
        return (
          <Row
            key={vertexId}
            testID="choice"
            label={`${NAMES[place]}: ${name}. ${words.join(". ")}`}
            aria-expanded={open}
            chosen={lead}
            onPress={() => onFocus(tapped ? {} : { spot: vertexId })}
            onLayout={(event) => tapped && bringIntoView(event)}
            beside={
              <>
                {placeable && (
                  <PlaceButton
                    lead={lead}
                    label={`Place on ${name}`}
                    onPress={() => act((setup) => placeSettlement(setup, vertexId))}
                  />
                )}
                {open && <ChoiceDetails advisor={advisor} choice={choice} />}
              </>
            }
          >
            <Line style={styles.head}>
              <Badge paint={PIN_PAINT[lead ? "lead" : "other"]} label={choiceSign(place)} size={24} />
              <SpotName sites={sites} vertexId={vertexId} />
              <Icon name={open ? "chevron-up" : "chevron-down"} size={14} tone={color.muted} />
            </Line>
            <Reasons choice={choice} />
          </Row>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  head: { paddingTop: 2 },
  placeBeside: { position: "absolute", top: 0, right: 0, padding: space.xs, paddingLeft: space.sm },
  placeBelow: { padding: space.sm, paddingTop: space.xs },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: corner.round },
});
