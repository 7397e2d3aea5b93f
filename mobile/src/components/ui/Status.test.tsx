import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { Keypad } from "../dice/Keypad";
import { Toolbar } from "../home/Toolbar";
import { Field } from "./Field";
import { Notice } from "./Notice";

const announcing = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
const heard = () => announcing.mock.calls.map(([words]) => words);
beforeEach(() => announcing.mockClear());

test("a notice is told when it appears and when it changes, and not when it is only drawn again", async () => {
  render(<Notice title="Reading the photo" />);
  // Its icon's font loads.
  await act(async () => {});
  screen.rerender(<Notice title="Reading the photo" />);
  screen.rerender(<Notice title="Needs a connection" />);
  expect(heard()).toEqual([expect.stringMatching(/^Reading the photo/), expect.stringMatching(/^Needs a/)]);
});

test("a field's error is told", () => {
  render(<Field label="Code" />);
  screen.rerender(<Field label="Code" error="Code not found" />);
  expect(heard()).toEqual(["Code not found"]);
});

test("the same total twice is told as two rolls", () => {
  const eight = { total: 8, at: new Date().toISOString() };
  render(<Keypad rolls={[eight]} />);
  screen.rerender(<Keypad rolls={[eight, eight]} />);
  expect(heard()).toEqual(["Rolled 8. 1 roll", "Rolled 8. 2 rolls"]);
});

test("a generated board is told", () => {
  render(<Toolbar />);
  fireEvent.press(screen.getByLabelText("Generate"));
  expect(heard()).toEqual(["New board"]);
});
