import type { Players } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Advisor } from "@/hooks/useAdvisor";
import { colourOf, PIECE_COLOURS, seatsOf, type Seating } from "@/lib/advisor/seats";
import { changePlayers } from "@/store/setupActions";
import { colourSeat, takeSeat } from "@/store/useSeatStore";
import { color, corner, pieceColor, space } from "@/theme";
import { Segmented } from "../ui/Segmented";
import { Touch, type TouchProps } from "../ui/Touch";
import { Txt } from "../ui/Txt";
import { Badge, seatPaint } from "./Badge";
import { Line } from "./Row";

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

function RoundRadio({ chosen, ...touch }: TouchProps & { chosen: boolean }): ReactElement {
  return (
    <Touch {...touch} role="radio" aria-checked={chosen} style={[styles.radio, chosen && styles.chosen]} />
  );
}

export function SeatPicker({ players, seating }: { players: Players; seating: Seating }): ReactElement {
  return (
    <View role="radiogroup" aria-label="Your seat" style={styles.group}>
      {seatsOf(players).map((seat) => (
        <RoundRadio
          key={seat}
          label={`Seat ${seat}, ${colourOf(seating, seat)}`}
          chosen={seat === seating.seat}
          onPress={() => takeSeat(seat)}
        >
          <Badge paint={seatPaint(seating.colours, seat)} label={`${seat}`} size={30} />
        </RoundRadio>
      ))}
    </View>
  );
}

export function ColourPicker({ seat, seating }: { seat: number; seating: Seating }): ReactElement {
  return (
    <View role="radiogroup" aria-label={`Colour of seat ${seat}`} style={styles.group}>
      {PIECE_COLOURS.map((colour) => {
        const chosen = colour === colourOf(seating, seat);
        return (
          <RoundRadio key={colour} label={colour} chosen={chosen} onPress={() => colourSeat(seat, colour)}>
            <Badge
              paint={{ ...pieceColor[colour], rim: color.ink }}
              icon={chosen ? "checkmark" : undefined}
            />
          </RoundRadio>
        );
      })}
    </View>
  );
}

/** Shown until it is answered, and never in the way of recording a setup. */
export function SeatQuestion({ advisor: { players, seating } }: { advisor: Advisor }): ReactElement {
  return (
    <Line style={styles.question}>
      <Txt kind="label" tone={color.accent}>
        Which seat is yours?
      </Txt>
      <SeatPicker players={players} seating={seating} />
    </Line>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row" },
  radio: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.round,
    borderWidth: 2,
    borderColor: "transparent",
  },
  chosen: { borderColor: color.accent, backgroundColor: color.accentTint },
  question: {
    justifyContent: "space-between",
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: corner.md,
    backgroundColor: color.accentTint,
  },
});
