import assert from "node:assert/strict";
import { analyse, spotLabel, surveySites, VERTICES, type Placement } from "@island/shared";
import type { Locator, Page } from "playwright-core";
import sharp from "sharp";
import { color } from "../../mobile/src/theme";
import { EXAMPLE_BOARD } from "../../shared/src/advisor/testing/examples";
import type { setUpApp } from "./app";
import { radio, stored, type PhoneOptions } from "./phone";
import { onScreen } from "./touch";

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
  return page.getByRole("progressbar").waitFor({ state: "detached" });
}

export async function turnTo(page: Page, tab: "Spots" | "Explore pairs" | "Your seat" | "Setup") {
  await radio(page, tab).tap();
  await page.getByRole("radio", { name: tab, exact: true, checked: true }).waitFor();
}

export function turnShows(page: Page, words: string) {
  return page.getByTestId("turn").getByText(words).waitFor();
}

export async function placementsOf(page: Page): Promise<Placement[]> {
  return (await stored(page, "board")).placements;
}

/** What the rules advise for the table that the phone has stored. */
export async function rulesAdvise(page: Page) {
  const { board, placements, players } = await stored(page, "board");
  const sites = surveySites(board);
  return { ...analyse({ board, placements, players }), name: (spot: number) => spotLabel(sites, spot) };
}

export function labelsOf(elements: Locator) {
  return elements.evaluateAll((all) => all.map((element) => element.getAttribute("aria-label") ?? ""));
}

/** The spots that are named within these parts of the screen. */
export function namesIn(parts: Locator) {
  return labelsOf(parts.getByTestId("spot-name"));
}

/** Waits until the corners drawn with the advice's blue, which nothing on the island has, are exactly these. */
export async function assertPinned(page: Page, vertexIds: number[]) {
  const [centre, east] = [await onScreen(page, { x: 0, y: 0 }), await onScreen(page, { x: 1, y: 0 })];
  const unit = east.x - centre.x;
  const blue = Buffer.from(color.accent.slice(1), "hex");
  const expected = [...new Set(vertexIds)].sort((a, b) => a - b);
  let pinned: number[] = [];
  for (let attempt = 0; attempt < 20 && String(pinned) !== String(expected); attempt++) {
    const { data, info } = await sharp(await page.screenshot())
      .raw()
      .toBuffer({ resolveWithObject: true });
    const isBlue = (x: number, y: number): boolean => {
      const at = (Math.floor(centre.y + y * unit) * info.width + Math.floor(centre.x + x * unit)) * info.channels;
      return blue.every((level, channel) => Math.abs(data[at + channel] - level) < 14);
    };
    const offsets = Array.from({ length: 21 }, (_, step) => (step - 10) / 70);
    pinned = VERTICES.flatMap(({ x, y }, vertexId) =>
      offsets.some((dx) => offsets.some((dy) => isBlue(x + dx, y + dy))) ? [vertexId] : [],
    );
  }
  assert.deepEqual(pinned, expected);
}

/** Waits until all of these lie whole within the list's window, as it is scrolled now. */
export async function assertInView(page: Page, rows: Locator) {
  await rows.first().waitFor();
  await page.waitForFunction(
    (elements) => {
      const list = document.querySelector("[data-testid=advice-list]")!.getBoundingClientRect();
      return elements.every((row) => {
        const { top, bottom } = (row as Element).getBoundingClientRect();
        return top >= list.top - 1 && bottom <= list.bottom + 1;
      });
    },
    await rows.elementHandles(),
    { timeout: 20_000 },
  );
}
