import { pairReachText, spotLabel } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Advisor } from "@/hooks/useAdvisor";
import { chipWords } from "@/lib/advisor/captions";
import { ownPlan } from "@/lib/advisor/situation";
import { color, space } from "@/theme";
import { Txt } from "../ui/Txt";
import { Line, Row, type RowProps } from "./Row";
import { Score } from "./Score";
import { SpotName } from "./SpotName";

interface PairRowProps extends Pick<RowProps, "onPress" | "testID" | "chosen"> {
  advisor: Advisor;
  /** In the list of pairs, from 0. */
  place: number;
  /** Leaves out what the pair gives. */
  brief?: boolean;
}

export function PairRow({ advisor, place, brief, ...row }: PairRowProps): ReactElement {
  const { advice, sites } = advisor;
  const { a, b, score, note } = advice.pairs[place];
  const name = place === 0 ? "Recommended pair" : `Pair ${place + 1}`;
  const plan = ownPlan(advisor);
  const reach = plan?.pairReach.at(place);
  const outlook = plan && reach && pairReachText(plan, place);
  return (
    <Row
      {...row}
      label={`${name}, ${score.toFixed(1)}: ${chipWords(sites, a)} + ${chipWords(sites, b)}. ${brief ? "" : note} ${outlook ?? ""}`}
      accessibilityHint={`${spotLabel(sites, a)}, with ${spotLabel(sites, b)}`}
      style={styles.pair}
    >
      <Line>
        <Txt kind="overline">{name}</Txt>
        <Score points={score} />
      </Line>
      <Line>
        <SpotName sites={sites} vertexId={a} />
        <Txt kind="label">+</Txt>
        <SpotName sites={sites} vertexId={b} />
      </Line>
      {!brief && <Txt kind="caption">{note}</Txt>}
      {outlook && (
        <Txt kind="label" tone={reach.length === 2 ? color.good : color.caution}>
          {outlook}
        </Txt>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ pair: { paddingLeft: space.xs, paddingBottom: space.xs } });
