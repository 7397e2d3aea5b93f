import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Advisor } from "@/hooks/useAdvisor";
import { useTextScale } from "@/hooks/useTextScale";
import { STAR } from "@/lib/advisor/marks";
import { ownPlan } from "@/lib/advisor/situation";
import { space } from "@/theme";
import { Txt } from "../ui/Txt";
import { Badge, PIN_PAINT, seatPaint } from "./Badge";
import { SpotName } from "./SpotName";

const HEIGHT = 42;

/** On a rival's turn: where that seat is expected to settle, and where the player then should. */
export function Forecast({ advisor, seat }: { advisor: Advisor; seat: number }): ReactElement {
  const scale = useTextScale();
  const parts = [
    {
      testID: "expected-pick",
      title: "Expected",
      badge: <Badge paint={seatPaint(advisor.seating.colours, seat)} icon="close" size={18} />,
      pick: advisor.advice.seatPlans[seat]?.picks.at(0),
    },
    {
      testID: "own-pick",
      title: "Your plan",
      badge: <Badge paint={PIN_PAINT.lead} label={STAR} size={20} />,
      pick: ownPlan(advisor)?.picks.at(0),
    },
  ];
  return (
    <View style={scale <= 1.1 && styles.sideBySide}>
      {parts.map(({ testID, title, badge, pick }) => (
        // It keeps its room while the reply is awaited, so that the rows below it stay where they are.
        <View key={title} testID={testID} style={[styles.part, { height: HEIGHT * Math.min(scale, 1.5) }]}>
          {pick && (
            <>
              <Txt kind="overline">{title}</Txt>
              <View style={styles.name}>
                {badge}
                <SpotName sites={advisor.sites} vertexId={pick.vertexId} />
              </View>
            </>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: "row" },
  part: { minWidth: "50%", gap: 1, paddingLeft: space.xs },
  name: { flexDirection: "row", alignItems: "center", gap: 3 },
});
