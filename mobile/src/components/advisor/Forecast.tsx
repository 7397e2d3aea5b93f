import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Advisor } from "@/hooks/useAdvisor";
import { useTextScale } from "@/hooks/useTextScale";
import { chipWords } from "@/lib/advisor/captions";
import { EXPECTED, STAR } from "@/lib/advisor/marks";
import { placeSettlement } from "@/lib/advisor/setup";
import { ownPlan } from "@/lib/advisor/situation";
import { color, corner, space, textGrowth } from "@/theme";
import { Touch } from "../ui/Touch";
import { Txt } from "../ui/Txt";
import { Badge, PIN_PAINT, seatPaint } from "./Badge";
import { Line } from "./Row";
import { SpotName } from "./SpotName";

const HEIGHT = 56;

/** On a rival's turn: where that seat is expected to settle, which one tap records, and where the player then should. */
export function Forecast({ advisor, seat }: { advisor: Advisor; seat: number }): ReactElement {
  const { advice, seating, sites, act } = advisor;
  const expected = advice.seatPlans[seat]?.picks.at(0)?.vertexId;
  const planned = ownPlan(advisor)?.picks.at(0)?.vertexId;
  const scale = Math.min(useTextScale(), textGrowth.overline);
  // It keeps its room while the reply is awaited, so that the rows below it stay where they are.
  const room = scale > 1.1 ? { height: HEIGHT * (1 + scale) } : styles.sideBySide;
  return (
    <View style={[styles.parts, room]}>
      {expected === undefined ? (
        <View style={[styles.part, styles.absent]}>
          {advisor.error && <Txt kind="caption">No forecast for this turn</Txt>}
        </View>
      ) : (
        <Touch
          testID="expected-pick"
          label={`Settle as expected: ${chipWords(sites, expected)}`}
          onPress={() => act((setup) => placeSettlement(setup, expected))}
          style={[styles.part, styles.expected]}
        >
          <Line>
            <Badge paint={seatPaint(seating.colours, seat)} label={EXPECTED} size={20} />
            <Txt kind="overline">Expected</Txt>
          </Line>
          <SpotName sites={sites} vertexId={expected} />
        </Touch>
      )}
      {planned !== undefined && (
        <View testID="own-pick" style={[styles.part, styles.planned]}>
          <Line>
            <Badge paint={PIN_PAINT.later} label={STAR} size={20} />
            <Txt kind="overline" tone={color.accent}>
              Your pick
            </Txt>
          </Line>
          <SpotName sites={sites} vertexId={planned} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { gap: space.xs },
  sideBySide: { flexDirection: "row", height: HEIGHT },
  part: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "42%",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: corner.md,
  },
  expected: { borderWidth: 1.5, borderColor: color.faint, backgroundColor: color.card },
  planned: { backgroundColor: color.accentTint },
  absent: { backgroundColor: color.well },
});
