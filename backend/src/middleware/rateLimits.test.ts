import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { newEmail, tally } from "../testing/client";
import { onEachDatabase, onEmbedded } from "../testing/databases";
import { PASSWORD, sampleBoard } from "../testing/samples";
import { serverForSuite } from "../testing/testServer";
import { RATE_RULES } from "./rateLimits";

const repeat = async (count, call) =>
  tally(await Promise.all(Array.from({ length: count }, (_, index) => call(index))));

onEachDatabase("rate limits behind a proxy", (database) => {
  const server = serverForSuite({ ...database, RATE_LIMIT_SCALE: "0.2", TRUST_PROXY: "1" });
  const from = (address) => server.anyone.with({ "X-Forwarded-For": address });
  const limitOf = (rule) => Math.ceil(RATE_RULES[rule].limit * 0.2);
  beforeEach(() => server.advance(2));

  for (const [rule, status, call] of [
    ["signUps", 200, (caller) => caller.post("/auth/signup", { email: newEmail(), password: PASSWORD })],
    ["signIns", 401, (caller) => caller.post("/auth/signin", { email: newEmail(), password: PASSWORD })],
    ["codeLookups", 404, (caller, index) => caller.get(index % 2 ? "/codes/ZZZZZZZZ" : "/b/ZZZZZZZZ")],
    ["codeSaves", 200, (caller) => caller.post("/codes", sampleBoard())],
    ["scans", 200, (caller) => caller.scan("blank")],
  ]) {
    test(`${rule} are limited by address, until the window ends`, async () => {
      const caller = await from("192.0.2.1").guest();
      const answers = await repeat(limitOf(rule) + 1, (index) => call(caller, index));
      assert.deepEqual(answers, { [status]: limitOf(rule), 429: 1 });
      assert.equal((await call(caller.with({ "X-Forwarded-For": "192.0.2.2" }))).status, status);
      server.advance(RATE_RULES[rule].minutes / 60);
      assert.equal((await call(caller)).status, status);
    });
  }

  test("a returning guest is let in when new ones are not, and an IPv6 subnet is one address", async () => {
    const { session } = await from("2001:db8::1").guest();
    const answers = await repeat(limitOf("newGuests"), (index) =>
      from(`2001:db8::${index + 2}`).post("/auth/guest"),
    );
    assert.equal(answers[429], 1);
    assert.equal((await from("2001:db8::1").guest(session.deviceId)).session.ownerId, session.ownerId);
  });

  test("wrong passwords stop the guesser, and stop everyone only when many addresses guess", async () => {
    const { email } = (await server.anyone.signUp()).session;
    const guess = (address) => from(address).post("/auth/signin", { email, password: "wrong" });
    assert.deepEqual(await repeat(12, () => guess("192.0.2.1")), { 401: limitOf("wrongPasswords"), 429: 10 });
    await from("192.0.2.2").signIn(email);
    assert.ok(
      (await repeat(limitOf("wrongPasswordsAnywhere"), (index) => guess(`198.51.100.${index}`)))[429] > 0,
    );
  });
});

onEmbedded("rate limits by default", (database) => {
  const server = serverForSuite({ ...database, RATE_LIMIT_SCALE: "" });
  beforeEach(() => server.advance(2));

  test("six friends on one wifi notice nothing", async () => {
    for (let friend = 0; friend < 6; friend++) {
      const guest = await server.anyone.guest();
      const account = await guest.signUp();
      const mistyped = { email: account.session.email, password: "mistyped" };
      assert.deepEqual(await repeat(3, () => guest.post("/auth/signin", mistyped)), { 401: 3 });
      await guest.signIn(account.session.email);
      assert.deepEqual(await repeat(6, () => account.scan("blank")), { 200: 6 });
      assert.deepEqual(await repeat(5, () => account.post("/codes", sampleBoard())), { 200: 5 });
      assert.deepEqual(await repeat(10, () => account.get("/codes/ZZZZZZZZ")), { 404: 10 });
    }
  });

  test("a proxy's header counts for nothing", async () => {
    const claim = (index) =>
      server.anyone.with({ "X-Forwarded-For": `192.0.2.${index}` }).post("/auth/guest");
    assert.deepEqual(await repeat(31, claim), { 200: 30, 429: 1 });
  });
});
