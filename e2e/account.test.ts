import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { CODES_PER_PAGE } from "@island/shared";
import type { Page } from "playwright-core";
import { setUpApp } from "./support/app";
import { assertNothingClipped } from "./support/clipping";
import { assertAccessible, button, goOffline, goOnline, radio, stored } from "./support/phone";
import { draftOf, scanToAlign } from "./support/scan";
import { field, openFromMenu, shareCode, text } from "./support/screens";
import { fillStorage, VERSION_ONE, waitForStoredPhotos } from "./support/storage";
import { spokenBoard } from "./support/touch";

const PASSWORD = "wool for ore";
const app = setUpApp();

function savedCode(page: Page, code = "\\w{8}") {
  return button(page, new RegExp(`^Open ${code}, `));
}

async function submit(page: Page, action: "Sign in" | "Create account", email: string, password = PASSWORD) {
  await field(page, "Email").fill(email);
  await field(page, "Password").fill(password);
  await button(page, action).tap();
}

/** From Account, and back to it. */
async function signUp(page: Page) {
  const email = `${randomUUID()}@example.com`;
  await button(page, "Create account").tap();
  await submit(page, "Create account", email);
  await text(page, "5 scans left").waitFor();
  return email;
}

async function accountWithCode() {
  const page = await app.open();
  const board = await spokenBoard(page);
  const code = await shareCode(page);
  await button(page, "Back").tap();
  await openFromMenu(page, "Account");
  await savedCode(page, code).waitFor();
  return { page, board, code, email: await signUp(page) };
}

async function statusOf(path: string, token = "", method = "GET") {
  return (await fetch(app.url + path, { method, headers: token ? { Authorization: `Bearer ${token}` } : {} }))
    .status;
}

async function revoke(token: string) {
  assert.equal(await statusOf("/auth/signout", token, "POST"), 204);
}

test("an account takes over the guest's codes, which open and delete on another phone", async () => {
  const { page, board, code, email } = await accountWithCode();
  await savedCode(page, code).waitFor();
  await assertAccessible(page);

  const other = await app.open("/account");
  await button(other, "Sign in").tap();
  await submit(other, "Sign in", `  ${email.toUpperCase()} `);
  await text(other, email).waitFor();
  await savedCode(other, code).tap();
  assert.deepEqual(await spokenBoard(other), board);

  await openFromMenu(other, "Account");
  await button(other, `Delete ${code}`).tap();
  await button(other, "Delete code").tap();
  await text(other, /^None yet/).waitFor();
  assert.equal(await statusOf(`/codes/${code}`), 404);
});

test("the form says beforehand that the guest's codes will move, where there are any", async () => {
  const page = await app.open("/account");
  const warning = text(page, "This phone's codes move to the account");
  await text(page, /^None yet/).waitFor();
  await button(page, "Sign in").tap();
  await field(page, "Email").waitFor();
  assert.equal(await warning.count(), 0);

  await page.goto(app.url);
  await shareCode(page);
  await page.goto(`${app.url}/sign-in`, { waitUntil: "networkidle" });
  await warning.waitFor();
});

test("Account reaches codes past the first page, each beside its board", async () => {
  const page = await app.open();
  const oldest = await shareCode(page);
  const [{ board }, { guest }] = [await stored(page, "board"), await stored(page, "session")];
  const headers = { Authorization: `Bearer ${guest.token}` };
  for (let index = 0; index < CODES_PER_PAGE; index++)
    await page.request.post(`${app.url}/codes`, { headers, data: { ...board, id: `board ${index}` } });
  await page.goto(`${app.url}/account`);
  await button(page, "Show older codes").tap();
  await savedCode(page, oldest).locator("img").waitFor();
  assert.equal(await savedCode(page).count(), CODES_PER_PAGE + 1);
  assert.equal(await button(page, "Show older codes").count(), 0);
});

test("the form names each fault beside its field, and keeps what was typed", async () => {
  const email = await signUp(await app.open("/account"));
  const page = await app.open("/sign-in?mode=signup");
  await submit(page, "Create account", "mara", "short");
  await text(page, /^Enter an email address/).waitFor();
  await text(page, "Use a password of at least 8 characters.").waitFor();
  await assertAccessible(page);

  await submit(page, "Create account", "mara@example");
  await text(page, /lacks its ending/).waitFor();
  await submit(page, "Create account", email, "another password");
  await text(page, /has an account already/).waitFor();
  await radio(page, "I have an account").tap();
  await button(page, "Sign in").tap();
  await text(page, "The email or the password is wrong.").waitFor();

  const error = { code: "rate_limited", message: "Too many tries. Wait 5 minutes." };
  await page.route("**/auth/signin", (route) => route.fulfill({ status: 429, json: { error } }), {
    times: 1,
  });
  await button(page, "Sign in").tap();
  await page.getByRole("alert").getByText(error.message).waitFor();

  await goOffline(page);
  await submit(page, "Sign in", email);
  await text(page, "Needs a connection").waitFor();
  await goOnline(page);
  await button(page, "Retry").tap();
  await button(page, "Generate").waitFor();
  assert.equal((await stored(page, "session")).account.email, email);
});

test("signing out ends the token and returns to the same guest", async () => {
  const page = await app.open("/account");
  await text(page, "1 scan left").waitFor();
  await assertAccessible(page);
  const { guest } = await stored(page, "session");
  await signUp(page);
  await page.reload();
  const { account } = await stored(page, "session");

  await Promise.all([page.waitForResponse("**/auth/signout"), button(page, "Sign out").tap()]);
  await text(page, "1 scan left").waitFor();
  const after = await stored(page, "session");
  assert.deepEqual([after.account, after.guest.ownerId], [null, guest.ownerId]);
  assert.equal(await statusOf("/quota", account.token), 401);
});

test("a 401 renews a guest silently, with its codes", async () => {
  const page = await app.open();
  const code = await shareCode(page);
  const { guest } = await stored(page, "session");
  await revoke(guest.token);
  await button(page, "Back").tap();
  await openFromMenu(page, "Account");
  await savedCode(page, code).waitFor();
  await text(page, "1 scan left").waitFor();
  assert.equal(await text(page, "You were signed out").count(), 0);
  assert.equal((await stored(page, "session")).guest.ownerId, guest.ownerId);
});

test("a dead token is told once, with an offer to sign in, and Share goes on as a guest", async () => {
  const page = await app.open("/account");
  const email = await signUp(page);
  await revoke((await stored(page, "session")).account.token);
  await button(page, "Back").tap();
  await button(page, "Share").tap();
  await button(page, "Share link / code").tap();
  await text(page, "You were signed out").waitFor();
  await assertAccessible(page);
  await button(page, "Sign in again").tap();
  assert.equal(await field(page, "Email").inputValue(), email);
  await submit(page, "Sign in", email);
  await button(page, "Copy code").waitFor();
  assert.equal(await text(page, "You were signed out").count(), 0);
});

test("an account deleted elsewhere blocks no analysis, and no longer shows as signed in", async () => {
  const page = await app.open("/account");
  await signUp(page);
  assert.equal(await statusOf("/account", (await stored(page, "session")).account.token, "DELETE"), 204);
  await button(page, "Back").tap();
  await Promise.all([
    page.waitForResponse(
      (reply) => reply.request().method() === "POST" && reply.url().endsWith("/analysis") && reply.ok(),
    ),
    button(page, "Analyze").tap(),
  ]);
  await button(page, "Go on as a guest").tap();
  assert.equal(await button(page, "Retry").count(), 0);

  await page.goto(`${app.url}/account`);
  await text(page, "Playing as a guest").waitFor();
  await text(page, "1 scan left").waitFor();
  assert.equal(await text(page, "You were signed out").count(), 0);
});

test("a launch finds a dead token before any screen needs it", async () => {
  const page = await app.open("/health");
  await fillStorage(page, VERSION_ONE);
  await page.goto(app.url);
  await button(page, "Go on as a guest").tap();
  assert.equal((await stored(page, "session")).account, null);
  assert.ok(await draftOf(page));
});

test("signing out offline ends the token later, even after a kill", async () => {
  const page = await app.open("/account");
  await signUp(page);
  const { token } = (await stored(page, "session")).account;
  await goOffline(page);
  await button(page, "Sign out").tap();
  await text(page, "Playing as a guest").waitFor();
  await page.reload();
  await text(page, "Needs a connection").waitFor();
  assert.equal(await statusOf("/quota", token), 200);

  await goOnline(page);
  await page.waitForFunction((secret) => !JSON.stringify(localStorage).includes(secret), token);
  assert.equal(await statusOf("/quota", token), 401);
});

test("a deletion whose reply is lost succeeds on Retry", async () => {
  const { page, code } = await accountWithCode();
  for (const [path, start, confirm, outcome] of [
    [`/codes/${code}`, `Delete ${code}`, "Delete code", /^None yet/],
    ["/account", "Delete account", "Delete for good", "Your account is deleted"],
  ] as const) {
    await page.route(app.url + path, (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await button(page, start).tap();
    await button(page, confirm).tap();
    await button(page, "Retry").tap();
    await text(page, outcome).waitFor();
  }
  assert.equal(await text(page, "You were signed out").count(), 0);
});

test("a deleted account's unfinished scan and photo leave the phone", async () => {
  const page = await app.open();
  await scanToAlign(page);
  await page.goto(`${app.url}/account`);
  await signUp(page);
  await waitForStoredPhotos(page, 1);
  await button(page, "Delete account").tap();
  await button(page, "Delete for good").tap();
  await text(page, "Your account is deleted").waitFor();
  assert.equal(await draftOf(page), null);
  await waitForStoredPhotos(page, 0);
});

test("deleting an account warns about its links, and ends them", async () => {
  const { page, code } = await accountWithCode();
  await button(page, "Delete account").tap();
  await text(page, /Links that you shared will stop working/).waitFor();
  await button(page, "Cancel").tap();
  assert.equal(await statusOf(`/codes/${code}`), 200);

  await button(page, "Delete account").tap();
  await button(page, "Delete for good").tap();
  await text(page, "Your account is deleted").waitFor();
  await text(page, /^None yet/).waitFor();
  assert.equal(await statusOf(`/codes/${code}`), 404);
});

test("Account needs a connection, and Retry loads it", async () => {
  const page = await app.open("/account", { offline: true });
  await text(page, "Needs a connection").waitFor();
  await assertAccessible(page);
  await goOnline(page);
  await button(page, "Retry").tap();
  await text(page, "1 scan left").waitFor();
  await text(page, /^None yet/).waitFor();
});

test("Share, Account and the form hold text at 200%", async () => {
  const page = await app.open("/", { textScale: 2 });
  const code = await shareCode(page);
  await assertNothingClipped(page);
  await page.goto(`${app.url}/account`);
  await savedCode(page, code).waitFor();
  await assertNothingClipped(page);
  await button(page, "Create account").tap();
  await field(page, "Email").waitFor();
  await assertNothingClipped(page);
});
