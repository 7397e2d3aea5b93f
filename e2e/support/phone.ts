import assert from "node:assert/strict";
import axe from "axe-core";
import { chromium, type Browser, type Page } from "playwright-core";
import { installedChromium } from "./chromium";
import { PAUSE_BEFORE_EACH_TOUCH } from "./touch";

const SCREENS = {
  small: { width: 360, height: 640 },
  regular: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

export interface PhoneOptions {
  screen?: keyof typeof SCREENS;
  /** A first launch, which shows the guide. */
  fresh?: boolean;
  /** The server cannot be reached from the first moment. */
  offline?: boolean;
  pixelRatio?: number;
  /** The browser's text size setting: 2 is 200%. The app follows it as it does a phone's. */
  textScale?: number;
  dark?: boolean;
}

const API_CALL = /^\/(auth|quota|analysis|codes|me|scans|account)\b/;

export function launchBrowser(...flags: string[]) {
  return chromium.launch({
    executablePath: installedChromium(),
    args: ["--disable-quic", "--enable-unsafe-swiftshader", ...flags],
  });
}

export async function newPhone(
  browser: Browser,
  { screen = "small", fresh, offline, pixelRatio = 1, textScale, dark }: PhoneOptions = {},
) {
  const context = await browser.newContext({
    viewport: SCREENS[screen],
    deviceScaleFactor: pixelRatio,
    colorScheme: dark ? "dark" : "light",
    hasTouch: true,
    isMobile: true,
    permissions: ["clipboard-read", "clipboard-write"],
  });
  context.setDefaultTimeout(60_000);
  await context.addInitScript(PAUSE_BEFORE_EACH_TOUCH);
  if (!fresh) {
    await context.addInitScript(`if (location.protocol === "http:" && !localStorage.getItem("island-setup/prefs"))
      localStorage.setItem("island-setup/prefs", '{"state":{"guideSeen":true},"version":1}')`);
  }
  const page = await context.newPage();
  if (textScale) {
    const devtools = await context.newCDPSession(page);
    await devtools.send("Page.setFontSizes", { fontSizes: { standard: 16 * textScale } });
  }
  if (offline) await goOffline(page);
  return page;
}

/** Drops every call to the API. The app's own files still load, as they would from a phone's storage. */
export function goOffline(page: Page) {
  return page.context().route(
    (url) => API_CALL.test(url.pathname),
    (route) =>
      route.request().isNavigationRequest() ? route.continue() : route.abort("internetdisconnected"),
  );
}

export function goOnline(page: Page) {
  return page.context().unrouteAll();
}

export function button(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function radio(page: Page, name: string | RegExp) {
  return page.getByRole("radio", { name, exact: true });
}

/** What a persisted store holds, such as "board" or "session". */
export function stored(page: Page, subject: string) {
  return page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key) ?? "{}").state,
    `island-setup/${subject}`,
  );
}

/** Changes fields of a persisted store, once the app has saved it, and starts the app again. */
export async function restartWith(page: Page, subject: string, fields: object) {
  const key = `island-setup/${subject}`;
  const saved = await page.waitForFunction((name) => localStorage.getItem(name), key);
  const { state, version } = JSON.parse(String(await saved.jsonValue()));
  const changed = JSON.stringify({ state: { ...state, ...fields }, version });
  await page.evaluate(([name, value]) => localStorage.setItem(name, value), [key, changed]);
  await page.reload();
}

export async function assertAccessible(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ runOnly: ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"] })`,
  );
  assert.deepEqual(
    violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`)),
    [],
  );
}
