import { cornerReport, pipCount } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Advisor } from "@/hooks/useAdvisor";
import { chipWords, outlookCaption, refusalCaption } from "@/lib/advisor/captions";
import { cornerRefusal } from "@/lib/advisor/setup";
import { color, space } from "@/theme";
import { Status } from "../ui/Status";
import { Txt } from "../ui/Txt";
import { Badge, PIN_PAINT } from "./Badge";
import { Line, Row, type RowProps } from "./Row";
import { Score } from "./Score";
import { SpotName } from "./SpotName";

interface SpotRowProps extends Pick<RowProps, "onPress" | "onLayout" | "testID"> {
  advisor: Advisor;
  vertexId: number;
  open: boolean;
}

/** Any corner with its score. It opens to show how that compares and adds up. */
export function SpotRow({ advisor, vertexId, open, ...row }: SpotRowProps): ReactElement {
  const { advice, sites, placements, seating } = advisor;
  const site = sites[vertexId];
  const { score, rank, lines, comparison } = cornerReport(advice, site);
  const refusal = cornerRefusal(placements, vertexId);
  const standing = refusal ? refusalCaption(refusal, seating) : comparison;
  const caption = [pipCount(site.pips), site.resources.join(", ")].filter(Boolean).join(" · ");
  const outlook = outlookCaption(advisor, vertexId);
  const breakdown = (
    <View testID="score-breakdown" style={styles.breakdown}>
      <Status says={standing}>
        <Txt kind="label">{standing}</Txt>
      </Status>
      {lines.map(({ label, points }) => (
        <View key={label} accessible style={styles.part}>
          <Txt kind="caption" style={styles.words}>
            {label}
          </Txt>
          <Txt kind="label">{points}</Txt>
        </View>
      ))}
    </View>
  );
  return (
    <Row
      {...row}
      label={`${rank ? `Spot ${rank}` : "Blocked corner"}: ${chipWords(sites, vertexId)}. ${score.toFixed(1)}. ${caption}. ${outlook?.text ?? ""}`.trim()}
      accessibilityHint={`Shows how its score of ${score} adds up`}
      aria-expanded={open}
      chosen={open}
      badge={<Badge paint={PIN_PAINT[open ? "lead" : "other"]} label={`${rank ?? "×"}`} />}
      beside={open && breakdown}
    >
      <Line>
        <SpotName sites={sites} vertexId={vertexId} />
        <Score points={score} />
      </Line>
      <Line style={styles.apart}>
        <Txt kind="caption">{caption}</Txt>
        {outlook && (
          <Txt kind="label" tone={outlook.own ? color.accent : color.caution}>
            {outlook.text}
          </Txt>
        )}
      </Line>
    </Row>
  );
}

const styles = StyleSheet.create({
  breakdown: {
    gap: 2,
    marginHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: color.line,
  },
  apart: { justifyContent: "space-between" },
  part: { flexDirection: "row", gap: space.sm },
  words: { flex: 1 },
});
