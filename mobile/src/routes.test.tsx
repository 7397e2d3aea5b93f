import { readdirSync } from "node:fs";
import { fireEvent, renderRouter, screen } from "expo-router/testing-library";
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
