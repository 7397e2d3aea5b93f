import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import type { Page } from "playwright-core";
import { setUpApp } from "./support/app";
import { assertAccessible, button, stored } from "./support/phone";
import {
  atStep,
  boardlessPhoto,
  choosePhoto,
  createAccount,
  draftOf,
  dragHandle,
  reopenScan,
  SAMPLE_PHOTO,
  sampleTruth,
  scansLeft,
  scanToAlign,
  watchUploads,
} from "./support/scan";

const app = setUpApp();

/** The next upload reaches the server, but its reply never reaches the app. Resolves once it is swallowed. */
async function continueAndLoseReply(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Fetch.enable", { patterns: [{ urlPattern: "*/scans", requestStage: "Response" }] });
  const swallowed = new Promise((resolve) => devtools.once("Fetch.requestPaused", resolve));
  await button(page, "Continue").tap();
  await swallowed;
  devtools.on(
    "Fetch.requestPaused",
    ({ requestId }) => void devtools.send("Fetch.continueRequest", { requestId }),
  );
}

test("a timeout needs a connection, and Retry reuses its key so that it is charged once", async () => {
  const page = await app.open("/sign-in?mode=signup");
  const uploads = watchUploads(page);
  await createAccount(page);
  await scanToAlign(page);
  await continueAndLoseReply(page);
  await page.getByRole("progressbar").waitFor();
  await assertAccessible(page);
  await page.getByText("Needs a connection").waitFor();
  await button(page, "Retry").tap();
  await atStep(page, "Review");
  await page.waitForLoadState("networkidle");
  await scansLeft(page, 4);
  assert.deepEqual(uploads, [uploads[0], uploads[0]]);
});

test("a guest's charged scan is recovered after Cancel, a kill and a nudged handle", async () => {
  const page = await app.open();
  const uploads = watchUploads(page);
  await scanToAlign(page);
  await continueAndLoseReply(page);
  await button(page, "Cancel").tap();
  await page.getByText("Island found").waitFor();

  await reopenScan(page);
  await scansLeft(page, 0);
  await button(page, "Resume").tap();
  await dragHandle(page, 0, { x: 5, y: 0 });
  await button(page, "Reset the handles").waitFor();
  await button(page, "Continue").tap();
  await atStep(page, "Review");
  assert.deepEqual(uploads, [uploads[0], uploads[0]]);
});

test("a failed recognition is free, says why, and offers three ways on", async () => {
  const page = await app.open();
  const uploads = watchUploads(page);
  const fail = async () => {
    await button(page, "Continue").tap();
    await page.getByText("That try was free").waitFor();
  };
  await scanToAlign(page, await boardlessPhoto());
  await fail();
  await page.getByText((await draftOf(page)).job.reason).waitFor();
  await assertAccessible(page);
  await button(page, "Align again").tap();
  await scansLeft(page, 1);

  await fail();
  await button(page, "Retake the photo").tap();
  await choosePhoto(page, await boardlessPhoto(), "Camera");
  await fail();
  await button(page, "Enter by hand").tap();
  await page.getByRole("heading", { name: "Enter tiles" }).waitFor();
  await scansLeft(page, 1);
  assert.equal(new Set(uploads).size, 3);
});

test("a 403 shows the allowance, and signing up returns to the same photo", async () => {
  const page = await app.open();
  await scanToAlign(page);
  await scansLeft(page, 1);
  const { id } = await draftOf(page);
  // The trial is spent behind the app's back.
  const spent = await page.request.post(`${app.url}/scans`, {
    headers: { Authorization: `Bearer ${(await stored(page, "session")).guest.token}` },
    multipart: {
      corners: JSON.stringify(sampleTruth().corners),
      image: { name: "board.jpg", mimeType: "image/jpeg", buffer: readFileSync(SAMPLE_PHOTO) },
    },
  });
  assert.equal((await spent.json()).status, "review");

  const uploads = watchUploads(page);
  await button(page, "Continue").tap();
  await page.getByText("Your trial scan is used").waitFor();
  await scansLeft(page, 0);
  await button(page, "Back").tap();
  await button(page, "Continue").tap();
  await button(page, "Create a free account").tap();
  assert.equal(uploads.length, 1, "a known 0 uploads nothing");
  await createAccount(page);
  await button(page, "Continue").tap();
  await atStep(page, "Review");
  assert.equal((await draftOf(page)).id, id);
});

test("a 429 says how long to wait, and Retry goes on", async () => {
  const page = await app.open();
  const error = { code: "rate_limited", message: "Too many scans. Try again in 2 minutes." };
  await page.route("**/scans", (route) => route.fulfill({ status: 429, json: { error } }), { times: 1 });
  await scanToAlign(page);
  await button(page, "Continue").tap();
  await page.getByText(`${error.message} No scan was used.`).waitFor();
  await scansLeft(page, 1);
  await assertAccessible(page);
  await button(page, "Retry").tap();
  await atStep(page, "Review");
});
