import { pipCount, productionOf, RESOURCES, totalPips } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Advisor } from "@/hooks/useAdvisor";
import { colourOf, heldBy, seatsOf } from "@/lib/advisor/seats";
import { color, corner, space } from "@/theme";
import { ResourceIcon } from "../board/ResourceIcon";
import { Card } from "../ui/Card";
import { Txt } from "../ui/Txt";
import { Badge, seatPaint } from "./Badge";

/** Each seat's pips of each resource. */
export function Production({
  advisor: { placements, players, seating, sites },
}: {
  advisor: Advisor;
}): ReactElement {
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.line}>
        <Txt kind="overline" style={styles.seat}>
          Pips
        </Txt>
        {RESOURCES.map((resource) => (
          <View key={resource} style={styles.cell}>
            <ResourceIcon resource={resource} size={24} />
          </View>
        ))}
        <Txt kind="overline" centred style={styles.cell}>
          All
        </Txt>
      </View>
      {seatsOf(players).map((seat) => {
        const held = heldBy(seat, placements).map((vertexId) => sites[vertexId]);
        const [pips, total] = [productionOf(held), totalPips(held)];
        const shares = RESOURCES.map((resource) => `${resource} ${pips[resource]}`).join(", ");
        return (
          <View
            key={seat}
            testID="production-row"
            accessible
            role="img"
            aria-label={`Seat ${seat}, ${colourOf(seating, seat)}: ${pipCount(total)}; ${shares}`}
            style={[styles.line, seat === seating.seat && styles.own]}
          >
            <View style={styles.seat}>
              <Badge paint={seatPaint(seating.colours, seat)} label={`${seat}`} size={24} />
            </View>
            {RESOURCES.map((resource) => (
              <Txt
                key={resource}
                kind="strong"
                centred
                tone={pips[resource] ? color.ink : color.muted}
                style={styles.cell}
              >
                {pips[resource] || "–"}
              </Txt>
            ))}
            <Txt kind="heading" centred tone={color.accent} style={styles.cell}>
              {total}
            </Txt>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: space.xs },
  line: { flexDirection: "row", alignItems: "center", paddingHorizontal: space.sm, paddingVertical: 1 },
  own: { borderRadius: corner.round, backgroundColor: color.accentTint },
  seat: { flex: 1 },
  cell: { flex: 1, alignItems: "center" },
});
