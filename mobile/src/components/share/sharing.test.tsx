import { setStringAsync } from "expo-clipboard";
import { File } from "expo-file-system";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { SAMPLE_BOARD } from "@/lib/board/sample";
import { api, queryClient } from "@/store/api";
import { useBoardStore } from "@/store/useBoardStore";
import { usePrefsStore } from "@/store/usePrefsStore";

jest.mock("expo-constants", () => {
  const actual = jest.requireActual("expo-constants");
  const expoConfig = { scheme: "islandsetup", extra: { standIn: true } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
// Skia's own mock draws nothing offscreen. The browser tests check the real picture.
jest.mock("./drawBoardPng", () => ({ drawBoardPng: async () => Uint8Array.of(137, 80, 78, 71) }));

async function tap(name: string) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await act(() => jest.runOnlyPendingTimersAsync());
}

afterEach(() => queryClient.clear());

test("a first launch by link shows the linked board, and leaves the guide for later", async () => {
  const { code } = await api.saveCode(SAMPLE_BOARD);
  usePrefsStore.setState({ guideSeen: false });
  renderRouter("./app", { initialUrl: `/b/${code.toLowerCase()}` });
  await screen.findByText("Shared board");
  expect(useBoardStore.getState().board.tiles).toEqual(SAMPLE_BOARD.tiles);
  expect(usePrefsStore.getState().guideSeen).toBe(false);
});

test("the picture reaches the share sheet as a PNG file, a second time too", async () => {
  renderRouter("./app", { initialUrl: "/share" });
  await tap("Share picture");
  await tap("Share picture");
  const { calls } = jest.mocked(shareAsync).mock;
  expect(calls).toHaveLength(2);
  const [uri, options] = calls[1];
  expect(options?.mimeType).toBe("image/png");
  expect([...(await new File(uri).bytes())]).toEqual([137, 80, 78, 71]);
});

test("the copied link is the saved code's", async () => {
  renderRouter("./app", { initialUrl: "/share" });
  await tap("Share link / code");
  await tap("Copy link");
  const [{ code }] = await api.myCodes();
  expect(setStringAsync).toHaveBeenCalledWith(`islandsetup://b/${code}`);
});

test("with the stand-in switched on, Scan says that its scans are sample data", async () => {
  renderRouter("./app", { initialUrl: "/scan" });
  expect(await screen.findByText(/Scans are sample data/)).toBeTruthy();
});
