import { readdirSync } from "node:fs";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { AppState } from "react-native";
import { ScreenStackItem } from "react-native-screens";
import { api } from "@/store/api";
import { usePrefsStore } from "@/store/usePrefsStore";

// The stand-in answers in place of a server.
jest.mock("@/services/httpApi", () => ({
  createHttpApi: (_address, sessions) =>
    jest.requireActual("@/services/standInApi").createStandInApi(sessions),
}));

const APP = `${__dirname}/../app`;

/** Each route's file, an address that opens it, and words that it shows. */
const ROUTES = [
  ["index.tsx", "/", "Pips by resource"],
  ["guide.tsx", "/guide", "Skip"],
  ["analysis.tsx", "/analysis", "Explore pairs"],
  ["scan.tsx", "/scan", "Library"],
  ["enter.tsx", "/enter", "Enter tiles"],
  ["correct.tsx", "/correct", "Correct tiles"],
  ["dice.tsx", "/dice", "App roll"],
  ["recent.tsx", "/recent", "Recent boards"],
  ["share.tsx", "/share", "Share picture"],
  ["open.tsx", "/open", "Open code"],
  ["b/[code].tsx", "/b/ABCDEFGH", "Code not found"],
  ["account.tsx", "/account", "Account"],
  ["sign-in.tsx", "/sign-in", "Password"],
  ["about.tsx", "/about", "Replay guide"],
  ["+not-found.tsx", "/nowhere", "Nothing here"],
];

async function open(initialUrl, words) {
  usePrefsStore.setState({ guideSeen: true });
  renderRouter(APP, { initialUrl });
  return screen.findAllByText(words, {}, { timeout: 20_000 });
}

test("every route is listed here", () => {
  const files = readdirSync(APP, { recursive: true }).filter((file) => /(?<!_layout)\.tsx$/.test(file));
  expect(files.sort()).toEqual(ROUTES.map(([file]) => file).sort());
});

test.each(ROUTES)("%s renders", async (_file, url, words) => {
  expect((await open(url, words))[0]).toBeOnTheScreen();
});

test("Board draws its tiles once measured, and opens the Options sheet", async () => {
  await open("/", "Pips by resource");
  fireEvent(screen.getByTestId("board"), "layout", { nativeEvent: { layout: { width: 360, height: 400 } } });
  expect(await screen.findAllByLabelText(/^Tile \d+:/)).toHaveLength(19);
  fireEvent.press(screen.getByLabelText("Options"));
  expect(await screen.findByText("Save and generate")).toBeOnTheScreen();
});

test("only a swipe from the screen's edge goes back", async () => {
  await open("/about", "Replay guide");
  expect(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.fullScreenSwipeEnabled).toBe(false);
});

test("returning to the foreground fetches what is on screen again", async () => {
  const listening = jest.mocked(AppState.addEventListener).mockClear();
  await open("/account", "1 scan left");
  const quota = jest.spyOn(api, "quota");
  for (const state of ["background", "active"])
    await act(async () => listening.mock.calls.forEach(([, listener]) => listener(state)));
  expect(quota).toHaveBeenCalledTimes(1);
});
