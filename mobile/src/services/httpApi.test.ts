import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { test } from "node:test";
import { describeFailure, isPassing } from "../lib/failure";
import { createHttpApi } from "./httpApi";

const GUEST = { token: "guest", ownerId: "g", deviceId: "d" };
const ACCOUNT = { token: "account", ownerId: "a", email: "mara@example.com" };
const DEAD_TOKEN = [401, JSON.stringify({ error: { code: "unauthorized", message: "Sign in again." } })];
const NO_CODES = [200, "[]"];
const LOST_REPLY = null;

/** A signed-in phone, whose server gives these answers in turn. */
async function phoneHearing(context, ...answers) {
  const calls = [];
  const server = createServer((request, response) => {
    calls.push(`${request.method} ${request.url} ${request.headers.authorization}`);
    const answer = answers.shift();
    if (answer) response.writeHead(answer[0]).end(answer[1]);
    else response.destroy();
  }).listen(0, "127.0.0.1");
  context.after(() => server.close());
  await once(server, "listening");
  const sessions = { guest: GUEST, account: ACCOUNT, ended: null };
  const api = createHttpApi(`http://127.0.0.1:${server.address().port}`, {
    getState: () => sessions,
    setState: (change) => Object.assign(sessions, change),
  });
  return { api, sessions, calls };
}

test("a proxy's error blames the server, and a wifi login page the connection", async (context) => {
  for (const [status, title] of [
    [502, "The server is in trouble"],
    [503, "The server is in trouble"],
    [504, "The server is in trouble"],
    [200, "Needs a connection"],
    [511, "Needs a connection"],
  ]) {
    const { api } = await phoneHearing(context, [status, "<h1>Something else</h1>"]);
    const error = await api.signOut("old").catch((failure) => failure);
    assert.deepEqual([describeFailure(error).title, isPassing(error)], [title, true]);
  }
});

test("a dead token is dropped, and its call goes on as the guest's", async (context) => {
  const { api, sessions, calls } = await phoneHearing(context, DEAD_TOKEN, NO_CODES);
  assert.deepEqual(await api.myCodes(), []);
  assert.deepEqual(calls, ["GET /me/codes Bearer account", "GET /me/codes Bearer guest"]);
  assert.deepEqual([sessions.account, sessions.ended], [null, { cause: "revoked", email: ACCOUNT.email }]);
});

test("after a deletion's lost reply, the retry or any other call finds the account deleted", async (context) => {
  for (const next of ["deleteAccount", "myCodes"]) {
    const { api, sessions } = await phoneHearing(context, LOST_REPLY, DEAD_TOKEN, NO_CODES);
    await assert.rejects(api.deleteAccount());
    await api[next]();
    assert.deepEqual([sessions.account, sessions.ended], [null, { cause: "deleted" }]);
  }
});

test("a deletion with a dead token claims nothing, and is not sent as the guest", async (context) => {
  const { api, sessions, calls } = await phoneHearing(context, DEAD_TOKEN);
  await api.deleteAccount();
  assert.deepEqual([sessions.ended.cause, calls], ["revoked", ["DELETE /account Bearer account"]]);
});

test("a deletion that never arrived is forgotten once the account answers", async (context) => {
  const { api, sessions } = await phoneHearing(context, LOST_REPLY, NO_CODES, DEAD_TOKEN, NO_CODES);
  await assert.rejects(api.deleteAccount());
  await api.myCodes();
  await api.myCodes();
  assert.equal(sessions.ended.cause, "revoked");
});
