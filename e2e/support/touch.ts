import { TILES, type Point } from "@island/shared";
import type { Locator, Page } from "playwright-core";

const STEPS = 8;
const PRESS_MS = 60;

/**
 * A player looks before each tap, while a test taps so soon that two steps would make a double tap. This page
 * script puts that pause on the events' clock, so that no test waits it out. Time things by `trueTimeStamp`.
 */
export const PAUSE_BEFORE_EACH_TOUCH = `{
  const { get } = Object.getOwnPropertyDescriptor(Event.prototype, "timeStamp");
  let paused = 0;
  addEventListener("pointerdown", (event) => event.isPrimary && !window.hurrying && (paused += 1000), true);
  Object.defineProperty(Event.prototype, "trueTimeStamp", { get });
  Object.defineProperty(Event.prototype, "timeStamp", { get() { return get.call(this) + paused; } });
}`;

export async function centreOf(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error("The element is not on screen");
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Moves one finger per [from, to] pair with real touch events: one drags, two pinch. */
export async function swipe(page: Page, ...fingers: [Point, Point][]) {
  const devtools = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEPS; step++) {
    const touchPoints = fingers.map(([from, to], id) => ({
      id,
      x: from.x + ((to.x - from.x) * step) / STEPS,
      y: from.y + ((to.y - from.y) * step) / STEPS,
    }));
    await devtools.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints,
    });
  }
  await devtools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await devtools.detach();
}

/**
 * Taps each place, `apart` ms after the last by the touches' own times, however busy the machine is. Each
 * arrives once the screen has answered the one before, so that it lands on whatever has appeared.
 */
export async function quickTaps(page: Page, places: Point[], apart = 180) {
  const devtools = await page.context().newCDPSession(page);
  const start = Date.now() - PRESS_MS;
  for (const [index, place] of places.entries()) {
    const down = start + index * apart;
    const touch = (type: "touchStart" | "touchEnd", touchPoints: Point[], time: number) =>
      devtools.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp: time / 1000 });
    await Promise.all([touch("touchStart", [place], down), touch("touchEnd", [], down + PRESS_MS)]);
    await page.evaluate(`window.hurrying = ${index < places.length - 1};
      new Promise((drawn) => setTimeout(() => requestAnimationFrame(() => requestAnimationFrame(drawn)), ${apart}))`);
  }
  await devtools.detach();
}

/** Two taps on a control or a place on screen, the second a little off the first. */
export async function doubleTap(page: Page, target: Locator | Point, apart?: number) {
  if ("tap" in target) await target.tap({ trial: true });
  const { x, y } = "tap" in target ? await centreOf(target) : target;
  await quickTaps(
    page,
    [
      { x, y },
      { x: x + 3, y: y + 4 },
    ],
    apart,
  );
}

/** Where a point of board space lies on screen, at the visible board's present zoom. */
export async function onScreen(page: Page, { x, y }: Point): Promise<Point> {
  const tile = (index: number) =>
    centreOf(page.getByTestId(`tile-${index}`).filter({ visible: true }).last());
  const [centre, east] = [await tile(9), await tile(11)];
  const unit = (east.x - centre.x) / TILES[11].x;
  return { x: centre.x + x * unit, y: centre.y + y * unit };
}

export async function tapBoard(page: Page, point: Point) {
  const { x, y } = await onScreen(page, point);
  await page.touchscreen.tap(x, y);
}

/** The visible board's tiles and harbors, as a screen reader hears them. */
export async function spokenBoard(page: Page) {
  const parts = page.getByRole("img", { name: /^(Tile \d+|Harbor):/ });
  await parts.first().waitFor();
  return parts.evaluateAll((elements) => elements.map((element) => element.getAttribute("aria-label")));
}
