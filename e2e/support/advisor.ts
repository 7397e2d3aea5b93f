import assert from "node:assert/strict";
import { setTimeout } from "node:timers/promises";
import { analyse, spotLabel, surveySites, VERTICES, type Placement, type Point } from "@island/shared";
import type { Locator, Page } from "playwright-core";
import sharp from "sharp";
import { EXAMPLE_BOARD } from "../../shared/src/advisor/testing/examples";
import type { setUpApp } from "./app";
import { button, radio, stored, type PhoneOptions } from "./phone";
import { onScreen, swipe } from "./touch";

interface TableOptions extends PhoneOptions {
  placements?: Placement[];
  seat?: number;
}

/** Analysis of the worked example's board, on a phone whose state is in format version 1. */
export async function openAnalysis(
  app: ReturnType<typeof setUpApp>,
  { placements = [], seat, ...phone }: TableOptions = {},
) {
  const page = await app.open("/health", phone);
  const states = { board: { board: EXAMPLE_BOARD, placements, players: 4 }, ...(seat && { seat: { seat } }) };
  await page.evaluate((entries) => {
    for (const [subject, state] of entries)
      localStorage.setItem(`island-setup/${subject}`, JSON.stringify({ state, version: 1 }));
  }, Object.entries(states));
  await page.goto(`${app.url}/analysis`);
  await page.getByTestId("tile-9").waitFor();
  await answered(page);
  return page;
}

/** The latest request has been answered, or has failed. */
export function answered(page: Page) {
  return page.getByLabel("Updating the advice").waitFor({ state: "detached" });
}

export async function turnTo(page: Page, tab: "Spots" | "Explore pairs" | "Your seat" | "Setup") {
  await radio(page, tab).tap();
  await page.getByRole("radio", { name: tab, exact: true, checked: true }).waitFor();
}

/** Waits for a step of the setup, and for its advice. */
export async function turnShows(page: Page, words: string) {
  await page.getByTestId("turn").getByText(words).waitFor();
  await answered(page);
}

export async function placementsOf(page: Page): Promise<Placement[]> {
  return (await stored(page, "board")).placements;
}

/** What the rules advise for the table that the phone has stored. */
export async function rulesAdvise(page: Page) {
  const { board, placements, players } = await stored(page, "board");
  const sites = surveySites(board);
  return {
    ...analyse({ board, placements, players }),
    sites,
    name: (spot: number) => spotLabel(sites, spot),
  };
}

export function labelsOf(elements: Locator) {
  return elements.evaluateAll((all) => all.map((element) => element.getAttribute("aria-label") ?? ""));
}

/** The spots that are named within these parts of the screen. */
export function namesIn(parts: Locator) {
  return labelsOf(parts.getByTestId("spot-name"));
}

/** Repeats a check of something that the screen may still be drawing or scrolling to. */
export async function until(check: () => Promise<void>) {
  for (const deadline = Date.now() + 20_000; Date.now() < deadline; await setTimeout(200)) {
    if (
      await check().then(
        () => true,
        () => false,
      )
    )
      return;
  }
  await check();
}

/** A screenshot, as the red, green and blue at each point of board space. */
export async function boardPixels(page: Page, style?: string) {
  const [centre, east] = [await onScreen(page, { x: 0, y: 0 }), await onScreen(page, { x: 1, y: 0 })];
  const unit = east.x - centre.x;
  const { data, info } = await sharp(await page.screenshot({ style }))
    .raw()
    .toBuffer({ resolveWithObject: true });
  return ({ x, y }: Point) => {
    const at =
      (Math.floor(centre.y + y * unit) * info.width + Math.floor(centre.x + x * unit)) * info.channels;
    return [...data.subarray(at, at + 3)];
  };
}

/** The accent, even where a thin rim blends it. Neither the sea nor a piece is like it. */
const isAdviceBlue = ([red, green, blue]: number[]) => green - red > 40 && blue - green > 45;

const MARKS_ALONE = "[data-testid=board] :has(canvas):has(+ * canvas) { visibility: hidden }";
const AROUND = Array.from({ length: 12 }, (_, step) => (step * Math.PI) / 6);
/** From beyond a dotted line's dot to the rim of the largest pin. */
const REACHES = Array.from({ length: 36 }, (_, step) => 0.11 + 0.01 * step);

/** Waits until the corners that are ringed in the advice's blue are exactly these. */
export function assertPinned(page: Page, vertexIds: number[]) {
  return until(async () => {
    const colourAt = await boardPixels(page, MARKS_ALONE);
    const pinned = VERTICES.flatMap(({ x, y }, vertexId) => {
      const blueWays = AROUND.filter((angle) =>
        REACHES.some((reach) =>
          isAdviceBlue(colourAt({ x: x + reach * Math.cos(angle), y: y + reach * Math.sin(angle) })),
        ),
      );
      return blueWays.length >= 9 ? [vertexId] : [];
    });
    assert.deepEqual(
      pinned,
      [...new Set(vertexIds)].sort((a, b) => a - b),
    );
  });
}

/** Waits until all of these lie whole within the list's window, with no scrolling by the player. */
export async function assertInView(page: Page, rows: Locator) {
  await rows.first().waitFor();
  await until(async () => {
    const window = await page.getByTestId("advice-list").evaluate((list) => list.getBoundingClientRect());
    const overhangs = await rows.evaluateAll(
      (elements, list) =>
        elements.map((row) => {
          const { top, bottom } = row.getBoundingClientRect();
          return Math.max(list.top - top, bottom - list.bottom);
        }),
      window,
    );
    assert.ok(Math.max(...overhangs) <= 1, `Rows overhang the list by ${overhangs} pixels`);
  });
}

export async function zoomIn(page: Page, around: Point) {
  const { x, y } = await onScreen(page, around);
  const finger = (side: number): [Point, Point] => [
    { x: x + 15 * side, y },
    { x: x + 90 * side, y },
  ];
  await swipe(page, finger(-1), finger(1));
  await button(page, "Reset view").waitFor();
}
