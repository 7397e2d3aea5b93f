import { SNAKE_ORDER, type Players } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { changePlayers } from "@/store/setupActions";
import { useSeatStore } from "@/store/useSeatStore";
import { color, corner, seatColor, space } from "@/theme";
import { Segmented } from "../ui/Segmented";
import { Touch } from "../ui/Touch";
import { Txt } from "../ui/Txt";
import { Badge, seatPaint } from "./Badge";

const PLAYER_CHOICES = [
  { value: 3, label: "3 players" },
  { value: 4, label: "4 players" },
] as const;

export function PlayersPicker({ players }: { players: Players }): ReactElement {
  return (
    <Segmented<Players>
      label="Players"
      choices={PLAYER_CHOICES}
      value={players}
      onChange={(count) => void changePlayers(count)}
    />
  );
}

export function SeatPicker({ players, seat }: { players: Players; seat: number }): ReactElement {
  return (
    <View role="radiogroup" aria-label="Your seat" style={styles.seats}>
      {SNAKE_ORDER[players].slice(0, players).map((choice) => (
        <Touch
          key={choice}
          role="radio"
          label={`Seat ${choice}, ${seatColor[choice].name}`}
          aria-checked={choice === seat}
          onPress={() => useSeatStore.setState({ seat: choice })}
          style={[styles.seat, choice === seat && styles.chosen]}
        >
          <Badge paint={seatPaint(choice)} label={`${choice}`} />
        </Touch>
      ))}
    </View>
  );
}

/** The snake of turns, with the one being played raised. */
export function TurnOrder({ players, order }: { players: Players; order: number }): ReactElement {
  const seats = SNAKE_ORDER[players];
  return (
    <View
      accessible
      role="img"
      aria-label={`Turn ${order} of ${seats.length}. Seats play in the order ${seats.join(", ")}.`}
      style={styles.snake}
    >
      <Txt kind="overline" style={styles.count}>{`Turn ${order} of ${seats.length}`}</Txt>
      {seats.map((seat, turn) => (
        <View key={turn} style={[styles.turn, turn + 1 === order && styles.now]}>
          <Badge
            paint={seatPaint(seat)}
            label={`${seat}`}
            icon={turn + 1 < order ? "checkmark" : undefined}
            size={22}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  seats: { flexDirection: "row" },
  seat: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.round,
    borderWidth: 2,
    borderColor: "transparent",
  },
  chosen: { borderColor: color.accent, backgroundColor: color.accentTint },
  snake: { flexDirection: "row", alignItems: "center", paddingLeft: space.xs },
  count: { flex: 1 },
  turn: { padding: 1, borderRadius: corner.round, borderWidth: 2, borderColor: "transparent" },
  now: { borderColor: color.accent },
});
