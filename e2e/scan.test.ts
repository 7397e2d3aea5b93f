import assert from "node:assert/strict";
import { test } from "node:test";
import type { Page } from "playwright-core";
import { setUpApp } from "./support/app";
import { tapTile } from "./support/editor";
import { assertAccessible, button, goOnline, radio } from "./support/phone";
import {
  atStep,
  choosePhoto,
  createAccount,
  draftOf,
  dragHandle,
  handle,
  reopenScan,
  SAMPLE_PHOTO,
  scansLeft,
  scanToAlign,
  scanToReview,
  watchUploads,
} from "./support/scan";

const app = setUpApp();

async function discard(page: Page) {
  await reopenScan(page);
  await button(page, "Discard this scan").tap();
  await button(page, "Discard").tap();
}

function storedPhotos(page: Page) {
  return page.evaluate(`new Promise((resolve) => {
    indexedDB.open("island-setup-scan").onsuccess = ({ target }) =>
      (target.result.transaction("photos").objectStore("photos").count().onsuccess = (event) => resolve(event.target.result));
  })`);
}

async function reviewTiles(page: Page) {
  const tiles = button(page, /^Tile \d+:/);
  await tiles.first().waitFor();
  return tiles.evaluateAll((elements) => elements.map((element) => element.getAttribute("aria-label")));
}

/** Makes the centre tile into another terrain, and resolves to the board as it then reads. */
async function editCentreTile(page: Page) {
  const before = await reviewTiles(page);
  await tapTile(page, 9);
  await page
    .getByRole("radiogroup", { name: "Terrain" })
    .getByRole("radio", { checked: false })
    .first()
    .tap();
  await button(page, "Done").tap();
  const after = await reviewTiles(page);
  assert.notDeepEqual(after, before);
  return after;
}

test("acceptance 10: a guest who has used the trial sees 0 and a sign-in prompt, and nothing is uploaded", async () => {
  const page = await app.open();
  await scanToReview(page);
  await discard(page);
  const uploads = watchUploads(page);
  await reopenScan(page);
  await page.getByText("Your trial scan is used").waitFor();
  await scansLeft(page, 0);
  await button(page, "Sign in").waitFor();
  await button(page, "Enter by hand").waitFor();
  assert.equal(await button(page, /Camera|Library/).count(), 0);
  await assertAccessible(page);

  await button(page, "Create a free account").tap();
  await createAccount(page);
  await button(page, "Camera").waitFor();
  await scansLeft(page, 5);
  assert.deepEqual(uploads, []);
});

test("an account with no scan left is given the reset date", async () => {
  const page = await app.open("/sign-in?mode=signup");
  await createAccount(page);
  await button(page, "Scan").waitFor();
  await page.route("**/quota", async (route) => {
    const quota = await (await route.fetch()).json();
    await route.fulfill({ json: { ...quota, used: 5, remaining: 0, resetsAt: "2031-03-01T00:00:00.000Z" } });
  });
  await reopenScan(page);
  await page.getByText("You get 5 more on March 1.").waitFor();
  await scansLeft(page, 0);
  assert.equal(await button(page, /Camera|Library|Sign in/).count(), 0);
  await button(page, "Enter by hand").waitFor();
});

test("with no scan left and an unfinished one, Start still offers hand entry and sign-in, and keeps the scan", async () => {
  const page = await app.open();
  await scanToReview(page);
  const read = await reviewTiles(page);
  await reopenScan(page);
  await scansLeft(page, 0);
  await assertAccessible(page);
  await button(page, "Enter by hand").tap();
  await radio(page, "Desert").tap();
  await button(page, "Back").tap();
  await button(page, "Sign in").tap();
  await page.getByRole("textbox", { name: "Email" }).waitFor();
  await button(page, "Back").tap();
  await button(page, "Resume").tap();
  assert.deepEqual(await reviewTiles(page), read);
});

test("a killed app resumes its handles, and later its edits and step with no scan left", async () => {
  const page = await app.open();
  const uploads = watchUploads(page);
  await scanToAlign(page);
  await dragHandle(page, 1, { x: 5, y: 0 });
  await button(page, "Reset the handles").waitFor();
  const { corners } = await draftOf(page);

  await reopenScan(page);
  await page.getByText("Saved at Align").waitFor();
  await assertAccessible(page);
  await button(page, "Resume").tap();
  await handle(page, 0).waitFor();
  assert.deepEqual((await draftOf(page)).corners, corners);
  await button(page, "Continue").tap();
  await atStep(page, "Review");
  const edited = await editCentreTile(page);
  await button(page, "Continue").tap();
  await atStep(page, "Ports");

  await reopenScan(page);
  await scansLeft(page, 0);
  await button(page, "Resume").tap();
  await atStep(page, "Ports");
  await button(page, "Back").tap();
  await atStep(page, "Review");
  assert.deepEqual(await reviewTiles(page), edited);
  assert.equal(uploads.length, 1);
});

test("going back as far as Start loses no edit, and only a reading that was asked for is charged", async () => {
  const page = await app.open("/sign-in?mode=signup");
  const uploads = watchUploads(page);
  await createAccount(page);
  await scanToReview(page);
  const read = await reviewTiles(page);
  const edited = await editCentreTile(page);
  await button(page, "Back").tap();
  await atStep(page, "Align");
  await button(page, "Back").tap();
  await button(page, "Camera").tap();
  await page.getByText("Give up your unfinished scan?").waitFor();
  await button(page, "Close").tap();
  await button(page, "Resume").tap();
  await handle(page, 0).waitFor();
  assert.equal(await button(page, "Read again").count(), 0);
  await button(page, "Continue").tap();
  await radio(page, "Photo").waitFor();
  assert.deepEqual(await reviewTiles(page), edited);
  assert.equal(uploads.length, 1);

  await button(page, "Back").tap();
  await dragHandle(page, 1, { x: 5, y: 0 });
  await button(page, "Read again").tap();
  await button(page, "Use one scan").tap();
  await atStep(page, "Review");
  await scansLeft(page, 3);
  assert.deepEqual(await reviewTiles(page), read);
  assert.equal(new Set(uploads).size, 2);
});

test("offline, Start says so and still takes a photo, which is read later", async () => {
  const page = await app.open("/scan", { offline: true });
  await page.getByText("Needs a connection").waitFor();
  await assertAccessible(page);
  await choosePhoto(page, SAMPLE_PHOTO, "Camera");
  await button(page, "Continue").tap();
  await button(page, "Enter by hand").waitFor();
  await goOnline(page);
  await button(page, "Retry").tap();
  await atStep(page, "Review");
});

test("a file that is no photo is named as the cause, and the earlier draft stays", async () => {
  const page = await app.open();
  await scanToAlign(page);
  const draft = await draftOf(page);
  await button(page, "Back").tap();
  await choosePhoto(page, Buffer.from("a shopping list"));
  await page.getByText("That photo couldn't be opened").waitFor();
  assert.deepEqual(await draftOf(page), draft);

  await choosePhoto(page, SAMPLE_PHOTO);
  await handle(page, 0).waitFor();
  assert.notEqual((await draftOf(page)).id, draft.id);
  assert.equal(await storedPhotos(page), 1);
});

test("a draft whose photo was cleared asks for a new one", async () => {
  const page = await app.open();
  await scanToAlign(page);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Storage.clearDataForOrigin", { origin: app.url, storageTypes: "indexeddb" });
  await reopenScan(page);
  await button(page, "Resume").tap();
  await page.getByText("The photo is gone").waitFor();
  await button(page, "Use a new photo").tap();
  await choosePhoto(page, SAMPLE_PHOTO);
  await handle(page, 0).waitFor();
});
