import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { seatingFor, seatsOf } from "@/lib/advisor/seats";
import { useBoardStore } from "@/store/useBoardStore";
import { useSeatStore } from "@/store/useSeatStore";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { Txt } from "../ui/Txt";
import { Line } from "./Row";
import { ColourPicker, PlayersPicker, SeatPicker } from "./TablePickers";

/** How many play, which seat is the player's, and each seat's colour. */
export function TableSheet({ onClose }: { onClose: () => void }): ReactElement {
  const players = useBoardStore((state) => state.players);
  const seating = seatingFor(players, useSeatStore());
  return (
    <Sheet title="Your table" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <PlayersPicker players={players} />
      <Line style={styles.setting}>
        <View>
          <Txt kind="strong">Your seat</Txt>
          <Txt kind="caption">Seat 1 settles first</Txt>
        </View>
        <SeatPicker players={players} seating={seating} />
      </Line>
      <View>
        <Txt kind="overline">Colours on the table</Txt>
        {seatsOf(players).map((seat) => (
          <Line key={seat} style={styles.setting}>
            <Txt kind="strong">{seat === seating.seat ? "You" : `Seat ${seat}`}</Txt>
            <ColourPicker seat={seat} seating={seating} />
          </Line>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ setting: { justifyContent: "space-between" } });
