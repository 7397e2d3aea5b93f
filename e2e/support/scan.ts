import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { boardToHandles, distance, HANDLE_POINTS, invert, type Point, project } from "@island/shared";
import type { Page } from "playwright-core";
import sharp from "sharp";
import { button, stored } from "./phone";
import { ROOT } from "./server";
import { centreOf, swipe } from "./touch";

/** A file's path, or a JPEG's bytes. */
export type Photo = string | Buffer;

export const SAMPLE_PHOTO = join(ROOT, "docs/sample-board.jpg");

export function sampleTruth() {
  return JSON.parse(readFileSync(join(ROOT, "docs/sample-board.json"), "utf8"));
}

/** A grey, which JPEG keeps exactly. */
export const TABLE_COLOUR = "#808080";

/** A photo of a bare table. */
export function boardlessPhoto() {
  return sharp({ create: { width: 900, height: 700, channels: 3, background: TABLE_COLOUR } })
    .jpeg()
    .toBuffer();
}

export async function draftOf(page: Page) {
  return (await stored(page, "scan-draft"))?.draft;
}

export function atStep(page: Page, name: "Photo" | "Align" | "Review" | "Ports" | "Confirm") {
  return page.getByRole("img", { name: new RegExp(`^Step \\d of \\d: ${name}$`) }).waitFor();
}

export function scansLeft(page: Page, count: number) {
  return page
    .getByTestId("scans-left")
    .getByText(new RegExp(`^${count} scans? left$`))
    .waitFor();
}

export function handle(page: Page, index: number) {
  return page.getByRole("img", { name: `Handle ${index + 1} of 6` });
}

export async function dragHandle(page: Page, index: number, by: Point) {
  const from = await centreOf(handle(page, index));
  await swipe(page, [from, { x: from.x + by.x, y: from.y + by.y }]);
}

/** Taps a source on Start, and answers the system's picker. */
export async function choosePhoto(page: Page, photo: Photo, source: "Library" | "Camera" = "Library") {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, source).tap()]);
  await chooser.setFiles(
    typeof photo === "string" ? photo : { name: "photo.jpg", mimeType: "image/jpeg", buffer: photo },
  );
}

/** From Board to Align, in two taps. */
export async function scanToAlign(page: Page, photo: Photo = SAMPLE_PHOTO) {
  await button(page, "Scan").tap();
  await choosePhoto(page, photo);
  await handle(page, 0).waitFor();
}

/** From Board to Review, in three taps. */
export async function scanToReview(page: Page, photo: Photo = SAMPLE_PHOTO) {
  await scanToAlign(page, photo);
  await button(page, "Continue").tap();
  await atStep(page, "Review");
}

/** Kills the app, opens it on Board, and goes to Scan. */
export async function reopenScan(page: Page) {
  await page.goto(new URL("/", page.url()).href);
  await button(page, "Scan").tap();
}

/** The `Idempotency-Key` of every upload from now on. */
export function watchUploads(page: Page) {
  const keys: string[] = [];
  page.on("request", (request) => {
    if (request.method() === "POST" && request.url().endsWith("/scans"))
      keys.push(request.headers()["idempotency-key"]);
  });
  return keys;
}

/** On the sign-up form. */
export async function createAccount(page: Page) {
  await page.getByRole("textbox", { name: "Email" }).fill(`${randomUUID()}@example.com`);
  await page.getByLabel("Password", { exact: true }).fill("correct horse");
  await button(page, "Create account").tap();
}

/** From Review to the ranked spots in four taps, which is all that a reading with no doubt takes. */
export async function reviewToSpots(page: Page) {
  await button(page, "Continue").tap();
  await atStep(page, "Ports");
  await button(page, "Continue").tap();
  await button(page, "Confirm").tap();
  await button(page, "Analyze").tap();
  await page.getByTestId("spot-row").nth(9).waitFor();
}

/** Counts every finger that comes down from now on. */
export async function countTouches(page: Page) {
  await page.evaluate(`window.touches = 0; addEventListener("touchstart", () => touches++, true)`);
  return () => page.evaluate<number>("touches");
}

/** How far the worst handle lies from its true place, in tile radii. */
export function worstSlip(corners: Point[], truth: Point[]) {
  const toBoard = invert(boardToHandles(truth) ?? []);
  return Math.max(
    ...corners.map((corner, index) => distance(project(toBoard, corner), HANDLE_POINTS[index])),
  );
}
