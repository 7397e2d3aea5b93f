import { TILES, type Point } from "@island/shared";
import type { Locator, Page } from "playwright-core";

const STEPS = 8;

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
