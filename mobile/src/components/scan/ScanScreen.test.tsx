import { Skia } from "@shopify/react-native-skia";
import { File, Paths } from "expo-file-system";
import * as Picker from "expo-image-picker";
import { openSettings } from "expo-linking";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { BackHandler, Platform } from "react-native";
import { queryClient } from "@/store/api";
import { usePrefsStore } from "@/store/usePrefsStore";
import { discardDraft, useScanDraftStore } from "@/store/useScanDraftStore";

jest.mock("@/services/httpApi", () => ({
  createHttpApi: (_: string, sessions: unknown) =>
    jest.requireActual("@/services/standInApi").createStandInApi(sessions),
}));
jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openSettings: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => {
  const image = { width: 400, height: 300, release() {}, saveAsync: async () => mockSave() };
  const context = { release() {}, resize() {}, crop() {}, renderAsync: async () => image };
  return { SaveFormat: { JPEG: "jpeg" }, ImageManipulator: { manipulate: () => context } };
});

function mockSave() {
  const file = new File(Paths.cache, "saved.jpg");
  file.write("jpeg");
  return { uri: file.uri };
}

const picker = jest.mocked(Picker);
const TAKEN = {
  canceled: false as const,
  assets: [{ uri: "file:///camera/1.jpg", width: 4000, height: 3000 }],
};
const ALIGN = "Align the grid";

function allowCamera(granted: boolean) {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted } as Picker.CameraPermissionResponse);
}

async function press(name: string) {
  const target = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(target));
}

const open = (initialUrl: string) => renderRouter("./app", { initialUrl });
const draft = () => useScanDraftStore.getState().draft;

beforeEach(() => {
  jest.clearAllMocks();
  discardDraft();
  usePrefsStore.setState({ guideSeen: true });
  picker.getPendingResultAsync.mockResolvedValue(null);
  picker.launchCameraAsync.mockResolvedValue(TAKEN);
  picker.launchImageLibraryAsync.mockResolvedValue(TAKEN);
  jest.spyOn(Skia.Data, "fromURI").mockImplementation(async () => {
    const blank = Skia.Surface.Make(400, 300)?.makeImageSnapshot();
    return Skia.Data.fromBytes(blank?.encodeToBytes() ?? new Uint8Array());
  });
});
afterEach(() => queryClient.clear());

test("an allowed camera leads to Align, with the photo kept in the document directory", async () => {
  allowCamera(true);
  open("/scan");
  await press("Camera");
  await screen.findByText(ALIGN);
  const kept = new File(Paths.document, "scan", draft()?.photo.name ?? "");
  expect(kept.exists).toBe(true);
  await act(async () => discardDraft());
  expect(kept.exists).toBe(false);
});

test("a denied camera offers Settings and the Library", async () => {
  allowCamera(false);
  open("/scan");
  await press("Camera");
  await screen.findByText("The camera is off for this app");
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  await press("Settings");
  expect(openSettings).toHaveBeenCalledTimes(1);
  await press("Library");
  await screen.findByText(ALIGN);
  expect(picker.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("a camera that was allowed in Settings works at the next tap", async () => {
  allowCamera(false);
  open("/scan");
  await press("Camera");
  allowCamera(true);
  await press("Camera");
  await screen.findByText(ALIGN);
  expect(picker.launchCameraAsync).toHaveBeenCalledTimes(1);
});

test("a missing camera points to the Library, and a cancelled picker changes nothing", async () => {
  allowCamera(true);
  picker.launchCameraAsync.mockRejectedValue(new Error("Camera not available"));
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  open("/scan");
  await press("Camera");
  await screen.findByText("The camera didn't open");
  await press("Library");
  expect(screen.getByText("Scan a board")).toBeTruthy();
  expect(draft()).toBeNull();
});

test("a screen reader moves a handle without a drag", async () => {
  open("/scan");
  await press("Library");
  const layout = { x: 0, y: 0, width: 328, height: 400 };
  fireEvent(await screen.findByTestId("align-stage"), "layout", { nativeEvent: { layout } });
  const before = draft()?.corners ?? [];
  fireEvent(await screen.findByLabelText("Handle 2 of 6"), "accessibilityAction", {
    nativeEvent: { actionName: "up" },
  });
  expect(draft()?.corners.map(({ y }, index) => Math.sign(y - before[index].y))).toEqual([0, -1, 0, 0, 0, 0]);
});

if (Platform.OS === "android") {
  test("a photo taken while the app was killed opens at Align on the next launch", async () => {
    picker.getPendingResultAsync.mockResolvedValueOnce(TAKEN);
    open("/");
    await screen.findByText(ALIGN);
    expect(draft()?.step).toBe("align");
  });

  test("the Back button goes one step back and keeps the draft", async () => {
    const listen = jest.spyOn(BackHandler, "addEventListener");
    const pressBack = () => act(async () => void listen.mock.lastCall?.[1]({} as never));
    open("/scan");
    await press("Library");
    await press("Continue");
    await screen.findByText("Step 3 of 5");
    await pressBack();
    await screen.findByText(ALIGN);
    await pressBack();
    await screen.findByText("Your unfinished scan");
    expect(draft()?.job?.status).toBe("review");
  });
}
