import assert from "node:assert/strict";
import { setTimeout } from "node:timers/promises";
import type { Page } from "playwright-core";
import versionOne from "../../mobile/src/testing/stored-v1.json";
import { button } from "./phone";

const COUNT_PHOTOS = `new Promise((resolve) => {
  indexedDB.open("island-setup-scan").onsuccess = ({ target: { result: database } }) => {
    database.transaction("photos").objectStore("photos").count().onsuccess = ({ target }) => resolve(target.result);
  };
})`;

/** Photos are deleted in the background, so their number may take a moment to settle. */
export async function waitForStoredPhotos(page: Page, count: number) {
  for (let tries = 0; tries < 100 && (await page.evaluate(COUNT_PHOTOS)) !== count; tries++)
    await setTimeout(100);
  assert.equal(await page.evaluate(COUNT_PHOTOS), count);
}

/** What the first release stored: a board with one settlement, an earlier board, a roll and an unfinished scan. */
export const VERSION_ONE = Object.fromEntries(
  Object.entries(versionOne).map(([key, value]) => [key, JSON.stringify(value)]),
);

/** On a page of the server that is not the app, such as /health. */
export function fillStorage(page: Page, values: Record<string, string>) {
  return page.evaluate((all) => void Object.assign(localStorage, all), values);
}

export async function launchWithVersionOne(page: Page) {
  await fillStorage(page, VERSION_ONE);
  await page.goto(new URL("/", page.url()).href);
  await button(page, "Generate").waitFor();
}
