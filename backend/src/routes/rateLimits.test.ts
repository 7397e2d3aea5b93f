import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { setTimeout } from "node:timers/promises";
import { RATE_RULES } from "../services/rateLimits";
import { newEmail, repeat } from "../testing/client";
import { onEachDatabase } from "../testing/databases";
import { PASSWORD, sampleBoard } from "../testing/samples";
import { serverForSuite } from "../testing/testServer";

const SCALE = 0.01;
const trySignUp = (caller, email = newEmail()) => caller.post("/auth/signup", { email, password: PASSWORD });

onEachDatabase("rate limits behind a proxy", (database) => {
  const server = serverForSuite({ ...database, RATE_LIMIT_SCALE: String(SCALE), TRUST_PROXY: "1" });
  const from = (address) => server.anyone.with({ "X-Forwarded-For": address });
  const limitOf = (rule) => Math.ceil(RATE_RULES[rule].limit * SCALE);
  beforeEach(() => server.advance(2));

  for (const [rule, status, call] of [
    ["signUps", 200, (caller) => trySignUp(caller)],
    ["signIns", 401, (caller) => caller.post("/auth/signin", { email: newEmail(), password: PASSWORD })],
    ["codeLookups", 404, (caller, index) => caller.get(index % 2 ? "/codes/ZZZZZZZZ" : "/b/ZZZZZZZZ")],
    ["codeSaves", 200, (caller) => caller.post("/codes", sampleBoard())],
    ["scans", 200, (caller) => caller.scan("blank")],
  ]) {
    test(`${rule} are limited by address, until the window ends`, async () => {
      const callers = [await from("192.0.2.1").guest(), await from("192.0.2.2").guest()];
      const [greedy, modest] = await Promise.all([
        repeat(limitOf(rule) + 1, (index) => call(callers[0], index)),
        call(callers[1]),
      ]);
      assert.deepEqual([greedy, modest.status], [{ [status]: limitOf(rule), 429: 1 }, status]);
      server.advance(RATE_RULES[rule].minutes / 60);
      assert.equal((await call(callers[0])).status, status);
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

  test("a malformed or refused sign-up uses none up, and trying out emails is bounded all the same", async () => {
    const { email } = (await from("192.0.2.2").signUp()).session;
    const club = from("192.0.2.1");
    assert.deepEqual(await repeat(9, () => trySignUp(club, "carl@gmail")), { 400: 9 });
    assert.deepEqual(await repeat(3, () => trySignUp(club, email)), { 409: 3 });
    assert.deepEqual(await repeat(limitOf("signUps"), () => trySignUp(club)), { 200: limitOf("signUps") });
    assert.equal(
      (await repeat(9, () => trySignUp(from("192.0.2.3"), email)))[409],
      limitOf("signUpAttempts"),
    );
  });

  test("a throttled link is a page that says how long to wait", async () => {
    await repeat(limitOf("codeLookups"), () => server.anyone.get("/codes/ZZZZZZZZ"));
    const { status, headers, body } = await server.anyone.get("/b/ZZZZZZZZ");
    assert.deepEqual([status, headers.get("Content-Type")], [429, "text/html; charset=utf-8"]);
    assert.ok(Number(headers.get("Retry-After")) > 60);
    assert.match(body, /<p>Too many codes opened from this network\. Try again in \d+ minutes\.<\/p>/);
  });
});

onEachDatabase("rate limits by default", (database) => {
  const server = serverForSuite({ ...database, RATE_LIMIT_SCALE: "" });
  beforeEach(() => server.advance(2));

  async function scanInTurn(phone, photo) {
    const { body, headers } = await phone.scan(photo);
    if (body.error?.code !== "recogniser_busy") return body.status ?? body.error.message;
    await setTimeout(1000 * headers.get("Retry-After"));
    return scanInTurn(phone, photo);
  }

  test("a club of 100 phones on one wifi joins, signs up and in, scans, shares and opens codes", async () => {
    async function clubNight(_, seed) {
      const guest = await server.anyone.guest();
      assert.equal(await scanInTurn(guest, "board"), "review");
      const { email } = (await (await guest.guest(guest.session.deviceId)).signUp()).session;
      assert.equal((await guest.post("/auth/signin", { email, password: "mistyped" })).status, 401);
      const account = await (await guest.guest(guest.session.deviceId)).signIn(email);
      assert.deepEqual(
        [await scanInTurn(account, "blank"), await scanInTurn(account, "board")],
        ["failed", "review"],
      );
      for (const game of [0, 100]) {
        const { code } = (await account.post("/codes", sampleBoard(seed + game))).body;
        const opened = await repeat(6, (friend) =>
          server.anyone.get(`/${friend % 2 ? "b" : "codes"}/${code}`),
        );
        assert.deepEqual(opened, { 200: 6 });
      }
    }
    await Promise.all(Array.from({ length: 100 }, clubNight));
  });

  test("a proxy's header counts for nothing", async () => {
    const claim = (index) =>
      server.anyone.with({ "X-Forwarded-For": `192.0.2.${index}` }).post("/auth/guest");
    for (let round = 0; round < 6; round++) assert.deepEqual(await repeat(50, claim), { 200: 50 });
    assert.equal((await claim(99)).status, 429);
  });
});
