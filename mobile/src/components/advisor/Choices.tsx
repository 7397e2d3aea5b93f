import { reasonText, spotLabel, weaknessText, type Choice } from "@island/shared";
import { Fragment, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { chipWords } from "@/lib/advisor/captions";
import { choiceSign } from "@/lib/advisor/marks";
import { choiceInFocus, loneSettlement, ownChoices } from "@/lib/advisor/situation";
import { color, space } from "@/theme";
import { Icon } from "../ui/Icon";
import { Txt } from "../ui/Txt";
import { useBringIntoView, type PanelProps } from "./AdviceList";
import { Badge, PIN_PAINT } from "./Badge";
import { ChoiceDetails } from "./ChoiceDetails";
import { Line, Row } from "./Row";
import { SpotName } from "./SpotName";

interface ChoicesProps extends PanelProps {
  /** Opens the best choice without waiting for a tap. */
  detailed?: boolean;
  afterBest?: ReactNode;
}

interface ChoiceRowProps extends ChoicesProps {
  choice: Choice;
  place: number;
}

function ChoiceRow({ advisor, focus, onFocus, detailed, choice, place }: ChoiceRowProps): ReactElement {
  const { sites } = advisor;
  const { vertexId, partner } = choice;
  const bringIntoView = useBringIntoView();
  const lead = focus.pair === undefined && choice === choiceInFocus(advisor, focus);
  const tapped = vertexId === focus.spot;
  const open = lead && (tapped || detailed === true) && !focus.folded;
  // The reasons speak of both settlements, so a first one is never named without its partner.
  const first = loneSettlement(advisor) === null;
  const names = (first ? [vertexId, partner] : [vertexId]).map((spot) => chipWords(sites, spot));
  const reasons = choice.reasons.map((reason) => `${reasonText(reason)}. `).join("");
  const weakness = choice.weakness ? `${weaknessText(choice.weakness)}.` : "";
  return (
    <Row
      testID="choice"
      label={`${place === 0 ? "Best choice" : `Choice ${place + 1}`}: ${names.join(", then ")}. ${reasons}${weakness}`.trim()}
      accessibilityHint={spotLabel(sites, vertexId)}
      aria-expanded={open}
      chosen={lead}
      onPress={() => onFocus({ spot: vertexId, folded: open })}
      onLayout={(event) => tapped && bringIntoView(event)}
      beside={open && <ChoiceDetails advisor={advisor} choice={choice} />}
    >
      <View style={styles.head}>
        <Badge paint={PIN_PAINT[lead ? "lead" : "other"]} label={choiceSign(place)} size={24} />
        <Line style={styles.names}>
          <SpotName sites={sites} vertexId={vertexId} />
          {first && (
            <View style={styles.partner}>
              <Txt kind="caption" maxFontSizeMultiplier={1.5}>
                then
              </Txt>
              <SpotName sites={sites} vertexId={partner} />
            </View>
          )}
        </Line>
        <Icon name={open ? "chevron-up" : "chevron-down"} size={14} tone={color.muted} />
      </View>
      <Txt kind="caption" tone={color.ink}>
        {reasons}
        <Txt kind="label" tone={color.caution}>
          {weakness}
        </Txt>
      </Txt>
    </Row>
  );
}

/** The player's three best next settlements. Every tab that shows them uses this, so that none can differ. */
export function Choices(list: ChoicesProps): ReactElement {
  return (
    <>
      {ownChoices(list.advisor).map((choice, place) => (
        <Fragment key={choice.vertexId}>
          <ChoiceRow {...list} choice={choice} place={place} />
          {place === 0 && list.afterBest}
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: "row", alignItems: "center", gap: space.xs, paddingTop: 2 },
  names: { flex: 1, columnGap: space.xs },
  partner: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: space.xs },
});
