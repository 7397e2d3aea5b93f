import assert from "node:assert/strict";
import { setTimeout } from "node:timers/promises";
import type { Page } from "playwright-core";

const COUNT_PHOTOS = `new Promise((resolve) => {
  indexedDB.open("island-setup-scan").onsuccess = ({ target: { result: database } }) => {
    database.transaction("photos").objectStore("photos").count().onsuccess = ({ target }) => resolve(target.result);
  };
})`;

/** Photos are deleted in the background, so their number may take a moment to settle. */
export async function waitForStoredPhotos(page: Page, count: number) {
  for (let tries = 0; tries < 100 && (await page.evaluate(COUNT_PHOTOS)) !== count; tries++) await setTimeout(100);
  assert.equal(await page.evaluate(COUNT_PHOTOS), count);
}
