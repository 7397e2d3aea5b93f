import { BOX_HARBORS, BOX_TERRAINS, BOX_TOKENS, SLOT_COASTS } from "@island/shared";
import { Skia } from "@shopify/react-native-skia";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";
import { centredHandles, newDraft } from "@/lib/scan/draft";
import { queryClient } from "@/store/api";
import { decodedPhotoQuery } from "@/store/scanPhoto";
import { useBoardStore } from "@/store/useBoardStore";
import { usePrefsStore } from "@/store/usePrefsStore";
import { beginReview, replaceDraft, useScanDraftStore } from "@/store/useScanDraftStore";

// A server that never answers.
jest.mock("@/services/httpApi", () => ({
  createHttpApi: () => ({ quota: () => new Promise(() => {}), confirmScan: () => new Promise(() => {}) }),
}));

const PHOTO = { name: "photo.jpg", width: 400, height: 300 };

async function press(name: string | RegExp, role = "button") {
  const target = await screen.findByRole(role, { name });
  // Called directly, as a screen reader does: the marks over the board let fingers through.
  await act(async () => target.props.onClick({ nativeEvent: {}, stopPropagation() {} }));
}

function layOutBoard() {
  fireEvent(screen.getByTestId("board"), "layout", { nativeEvent: { layout: { width: 344, height: 300 } } });
}

beforeEach(() => {
  usePrefsStore.setState({ guideSeen: true });
  queryClient.setQueryData(
    decodedPhotoQuery(PHOTO).queryKey,
    Skia.Surface.Make(400, 300)?.makeImageSnapshot(),
  );
  replaceDraft(newDraft("draft", PHOTO, null));
  beginReview(
    {
      id: "job",
      imageUrl: null,
      corners: centredHandles(PHOTO),
      status: "review",
      suggestions: BOX_TERRAINS.map((terrain, index) => ({
        index,
        terrain,
        number: BOX_TOKENS.at(index) ?? null,
        confidence: index === 2 ? 0.5 : 1,
      })),
      harborSuggestions: SLOT_COASTS.map((coast, slot) => ({
        coast,
        type: BOX_HARBORS[slot],
        confidence: BOX_HARBORS[slot] === "ore" ? 0.5 : 1,
      })),
    },
    centredHandles(PHOTO),
  );
});
afterEach(() => queryClient.clear());

test("a screen reader swaps two tiles, moves a harbor and confirms, while the server hangs", async () => {
  renderRouter("./app", { initialUrl: "/scan" });
  await press("Yes");
  layOutBoard();
  await press("Tile 1: forest 2");
  expect(screen.getByLabelText("Photo of tile 1")).toBeTruthy();
  await press("Swap");
  await press("Terrain", "radio");
  await press("Tile 8: pasture 6");
  await press("Continue");

  layOutBoard();
  await press("Yes");
  await press("Coast 8, beside tile 7: 2:1 ore, chosen");
  await press("Move");
  await press("Coast 9, beside tile 7: no harbor");
  await press("Continue");
  await press("Confirm");

  const { board } = useBoardStore.getState();
  expect(board.source).toBe("scan");
  expect([board.tiles[0].terrain, board.tiles[7].terrain]).toEqual(["pasture", "forest"]);
  expect(board.harbors[2]).toEqual({ slot: 2, coast: 8, type: "ore" });
  expect(useScanDraftStore.getState().draft).toBeNull();
});

test("a screen reader is told each step, each question and each result", async () => {
  const say = jest.spyOn(AccessibilityInfo, "announceForAccessibilityWithOptions").mockClear();
  renderRouter("./app", { initialUrl: "/scan" });
  for (const name of ["Yes", "Continue", "Yes", "Continue"]) await press(name);
  const told = [
    "Step 3 of 5: Review",
    "Forest 3.\nIs that right",
    "All 19 tiles match the box",
    "Step 4 of 5: Ports",
    "Ore harbor. Is that right",
    "9 of 9",
    "Step 5 of 5: Confirm",
  ];
  expect(say.mock.calls.map(([words]) => words).join()).toMatch(new RegExp(told.join(".*"), "s"));

  say.mockClear();
  await press("Confirm");
  expect(say.mock.calls.map(([words]) => words)).toEqual(["Board confirmed"]);
});
