import assert from "node:assert/strict";
import { request } from "node:http";
import { test } from "node:test";
import { eq } from "drizzle-orm";
import { tokens } from "../db/schema";
import { repeat } from "../testing/client";
import { onEachDatabase } from "../testing/databases";
import { PASSWORD } from "../testing/samples";
import { eventually, serverForSuite } from "../testing/testServer";

// At this scale a source has 2 guesses and strangers share 10. Then each has 1 spare guess, of 30.
onEachDatabase("password guesses", (database) => {
  const server = serverForSuite({ ...database, RATE_LIMIT_SCALE: "0.2", TRUST_PROXY: "1" });
  const from = (address, phone = server.anyone) => phone.with({ "X-Forwarded-For": address });
  const guess = (address, email, password = "wrong") =>
    from(address).post("/auth/signin", { email, password });
  async function newHolder() {
    const phone = await from("192.0.2.1").guest();
    return { phone, ...(await phone.signUp()).session };
  }

  test("past its limit a guesser learns nothing, not even from the right password", async () => {
    const { email } = await newHolder();
    assert.deepEqual(await repeat(6, () => guess("198.51.100.1", email)), { 401: 2, 429: 4 });
    const { body } = await guess("198.51.100.1", email, PASSWORD);
    assert.match(
      body.error.message,
      /^Too many wrong passwords for this email\. Try again in 1\d minutes\.$/,
    );
    server.advance(0.25);
    await from("198.51.100.1").signIn(email);
  });

  test("strangers at a dozen addresses do not stop the holder, even on a new phone in a new place", async () => {
    const { email } = await newHolder();
    const answers = await repeat(48, (index) => guess(`198.51.100.${index % 12}`, email));
    assert.ok(answers[401] <= 10 + 12);
    await from("203.0.113.1").signIn(email);
  });

  test("any number of addresses get a bounded number of guesses, and stop neither the holder's phone nor home", async () => {
    const { email, phone } = await newHolder();
    assert.deepEqual(await repeat(50, (index) => guess(`198.51.100.${index}`, email)), { 401: 40, 429: 10 });
    const stranger = await from("203.0.113.2").guest();
    await stranger.signUp();
    assert.equal((await stranger.post("/auth/signin", { email, password: PASSWORD })).status, 429);
    await from("192.0.2.1").signIn(email);
    await from("203.0.113.1", phone).signIn(email);
  });

  test("a stranger on the same wifi does not stop the holder's phone, whose own guesses are bounded", async () => {
    const { email, phone } = await newHolder();
    assert.deepEqual(await repeat(3, () => guess("192.0.2.1", email)), { 401: 2, 429: 1 });
    await phone.signIn(email);
    assert.deepEqual(await repeat(3, () => phone.post("/auth/signin", { email, password: "wrong" })), {
      401: 2,
      429: 1,
    });
  });

  test("right passwords never count, though many come at once and their connections drop", async () => {
    const { email, ownerId } = await newHolder();
    for (let sent = 0; sent < 6; sent++) {
      const call = request(`${server.url}/auth/signin`, { method: "POST" }).on("error", () => undefined);
      call.end(JSON.stringify({ email, password: PASSWORD }), () => call.socket.end());
    }
    await eventually(async () => (await server.context.db.$count(tokens, eq(tokens.ownerId, ownerId))) === 7);
    await server.anyone.signIn(email);
  });
});
