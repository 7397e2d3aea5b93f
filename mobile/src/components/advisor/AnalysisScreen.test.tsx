import { VERTICES } from "@island/shared";
import { fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";
import { useBoardStore } from "@/store/useBoardStore";
import { usePrefsStore } from "@/store/usePrefsStore";
import { takeSeat } from "@/store/useSeatStore";

jest.mock("@/services/httpApi", () => ({
  createHttpApi: (_address, sessions) =>
    jest.requireActual("@/services/standInApi").createStandInApi(sessions),
}));

const PATIENCE = { timeout: 20_000 };

test("a screen reader is told whose turn it is", async () => {
  const say = jest.spyOn(AccessibilityInfo, "announceForAccessibilityWithOptions");
  usePrefsStore.setState({ guideSeen: true });
  useBoardStore.setState({ placements: [{ order: 1, seat: 1, vertexId: 12, edgeId: null }] });
  takeSeat(2);
  renderRouter(`${__dirname}/../../../app`, { initialUrl: "/analysis" });

  const roads = await screen.findAllByLabelText(/^Road:/, {}, PATIENCE);
  expect(roads).toHaveLength(VERTICES[12].edges.length);
  fireEvent.press(roads[0]);
  fireEvent.press(await screen.findByLabelText(/^Place on/, {}, PATIENCE));
  await screen.findByLabelText(/^Best road/, {}, PATIENCE);
  expect(say.mock.calls.map(([words]) => words)).toEqual([
    "Seat 1 · Red. Tap an edge for the road",
    "Your turn. Choose your spot",
    "Your turn. Choose your road",
  ]);
});
