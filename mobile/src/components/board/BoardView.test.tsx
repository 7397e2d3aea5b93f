import { TILES } from "@island/shared";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import { SAMPLE_BOARD } from "@/lib/board/sample";
import { Button } from "../ui/Button";
import { BoardView } from "./BoardView";

/** A touch as both phones report it: points from the screen's corner, and milliseconds. */
const touchAt = (timestamp) => ({ nativeEvent: { pageX: 180, pageY: 260, timestamp } });

function showBoard(spoken) {
  const [onTap, onPress] = [jest.fn(), jest.fn()];
  render(
    <>
      <BoardView {...SAMPLE_BOARD} spoken={spoken} onTap={onTap} />
      <Button label="Forest" onPress={onPress} />
    </>,
  );
  fireEvent(screen.getByTestId("board"), "layout", { nativeEvent: { layout: { width: 360, height: 400 } } });
  return { onTap, onPress };
}

async function tapBoard(part, time) {
  fireEvent(screen.getByTestId(part), "touchStart", touchAt(time));
  const tap = screen.UNSAFE_getByType(GestureDetector).props.gesture.toGestureArray().at(-1);
  await act(async () => fireGestureHandler(tap, [{ x: 180, y: 200 }]));
}

test("a double tap is one tap, whether its second half lands on the board or on a button", async () => {
  const { onTap, onPress } = showBoard();
  for (const time of [1000, 1250]) await tapBoard("tile-9", time);
  expect(onTap).toHaveBeenCalledTimes(1);

  await tapBoard("tile-9", 2000);
  expect(onTap).toHaveBeenCalledTimes(2);
  fireEvent.press(screen.getByLabelText("Forest"), touchAt(2000 + 90 + 250 + 90));
  expect(onPress).not.toHaveBeenCalled();
  fireEvent.press(screen.getByLabelText("Forest"), touchAt(2600));
  expect(onPress).toHaveBeenCalledTimes(1);
});

test("no view around a tile turns touches away, which would hide it from a screen reader's finger", () => {
  showBoard();
  for (let view = screen.getByTestId("tile-9"); view?.props; view = view.parent)
    expect(view.props.pointerEvents ?? StyleSheet.flatten(view.props.style)?.pointerEvents).toBeUndefined();
});

test("a spoken button taps its place for TalkBack, and leaves a finger to the board's gesture", async () => {
  const { x, y } = TILES[4];
  const { onTap } = showBoard([{ id: "tile-4", label: "Tile 5", pressable: true, x, y }]);
  fireEvent.press(screen.getByLabelText("Tile 5"), { nativeEvent: {} });
  expect(onTap.mock.calls).toEqual([[{ x, y }]]);

  await tapBoard("tile-4", 9000);
  fireEvent.press(screen.getByLabelText("Tile 5"), touchAt(9080));
  expect(onTap).toHaveBeenCalledTimes(2);
});
