import assert from "node:assert/strict";
import { test } from "node:test";
import { eq } from "drizzle-orm";
import { codes, owners, rateCounters, scans, scanUsage, tokens } from "../db/schema";
import { deleteExpired } from "../services/expiry";
import { newEmail, tally } from "../testing/client";
import { onEachDatabase } from "../testing/databases";
import { PASSWORD, sampleBoard } from "../testing/samples";
import { serverForSuite } from "../testing/testServer";
import { OPERATIONS } from "./operations";

onEachDatabase("accounts", (database) => {
  const server = serverForSuite(database);
  const everyRow = async () =>
    JSON.stringify(
      await Promise.all(
        [owners, tokens, scanUsage, rateCounters].map((table) => server.context.db.select().from(table)),
      ),
    );

  test("a device id returns the same guest with its trial used, and nothing else does", async () => {
    const guest = await server.anyone.guest();
    await guest.scan("board");
    const again = await server.anyone.guest(guest.session.deviceId);
    assert.equal(again.session.ownerId, guest.session.ownerId);
    const { body: quota } = await again.get("/quota");
    assert.deepEqual([quota.isGuest, quota.used, quota.remaining, quota.resetsAt], [true, 1, 0, null]);

    const stranger = await server.anyone.guest(guest.session.ownerId);
    assert.notEqual(stranger.session.ownerId, guest.session.ownerId);
    assert.notEqual(stranger.session.deviceId, guest.session.ownerId);
  });

  test("every route that is not open needs a valid token", async () => {
    for (const { method, path } of OPERATIONS.filter(({ open }) => !open)) {
      for (const caller of [server.anyone, server.anyone.with({ Authorization: "Bearer unknown" })]) {
        assert.equal((await caller.send(method, path.replace(/\{\w+\}/, "x"))).status, 401, path);
      }
    }
  });

  test("simultaneous callers are each answered as themselves", async () => {
    const guests = await Promise.all(Array.from({ length: 12 }, () => server.anyone.guest()));
    const seen = await Promise.all(guests.map(async (guest) => (await guest.get("/quota")).body.userId));
    assert.deepEqual(
      seen,
      guests.map(({ session }) => session.ownerId),
    );
  });

  test("an email ignores case and spaces, and a password the way its accents were typed", async () => {
    const account = await server.anyone.signUp(" Player@Example.com ", "caf\u00e9 au lait");
    const again = await server.anyone.signIn("player@example.COM", "cafe\u0301 au lait");
    assert.equal(again.session.ownerId, account.session.ownerId);
  });

  test("of racing sign-ups for one email, one wins", async () => {
    const credentials = { email: newEmail(), password: PASSWORD };
    const answers = await Promise.all([1, 2, 3].map(() => server.anyone.post("/auth/signup", credentials)));
    assert.deepEqual(tally(answers), { 200: 1, 409: 2 });
  });

  test("a failed sign-in does not tell whether the email exists", async () => {
    const { session } = await server.anyone.signUp();
    const known = await server.anyone.post("/auth/signin", { email: session.email, password: "wrong" });
    const unknown = await server.anyone.post("/auth/signin", { email: newEmail(), password: "wrong" });
    assert.equal(known.status, 401);
    assert.deepEqual([unknown.status, unknown.body], [known.status, known.body]);
  });

  test("signing out ends that token alone", async () => {
    const phone = await server.anyone.signUp();
    const tablet = await server.anyone.signIn(phone.session.email);
    await phone.post("/auth/signout");
    assert.equal((await phone.get("/quota")).status, 401);
    assert.equal((await tablet.get("/quota")).status, 200);
  });

  test("signing up or in adopts a guest's codes and scans, and renews no trial", async () => {
    const email = newEmail();
    for (const enter of ["signUp", "signIn"]) {
      const guest = await server.anyone.guest();
      const { body: saved } = await guest.post("/codes", sampleBoard());
      const { body: job } = await guest.scan("board", { key: "the same on both phones" });
      const account = await guest[enter](email);
      assert.equal((await account.get("/me/codes")).body[0].code, saved.code);
      assert.equal((await account.get(`/scans/${job.id}`)).status, 200);
      assert.equal((await guest.get(`/scans/${job.id}`)).status, 404);
      assert.deepEqual((await guest.get("/me/codes")).body, []);
      assert.deepEqual([await guest.used(), await account.used()], [1, 0]);
    }
  });

  test("an account is never adopted", async () => {
    const first = await server.anyone.signUp();
    await first.post("/codes", sampleBoard());
    assert.deepEqual((await (await first.signUp()).get("/me/codes")).body, []);
  });

  test("deleting an account or a guest removes what it owned and nobody else's", async () => {
    const bystander = await server.anyone.signUp();
    await bystander.post("/codes", sampleBoard());
    for (const owner of [await server.anyone.signUp(), await server.anyone.guest()]) {
      await owner.post("/codes", sampleBoard());
      await owner.scan("board");
      assert.equal((await owner.delete("/account")).status, 204);
      for (const table of [codes, scans, tokens]) {
        assert.equal(await server.context.db.$count(table, eq(table.ownerId, owner.session.ownerId)), 0);
      }
    }
    assert.equal((await bystander.get("/me/codes")).body.length, 1);
  });

  test("deleting gives no scans back until the month ends", async () => {
    const [guest, account] = [await server.anyone.guest(), await server.anyone.signUp()];
    for (const owner of [guest, account]) {
      await owner.scan("board");
      await owner.delete("/account");
    }
    assert.ok(!(await everyRow()).includes(account.session.email));
    const reborn = await server.anyone.signUp(account.session.email);
    assert.equal(await reborn.used(), 1);

    server.advance(31 * 24);
    await deleteExpired(server.context);
    assert.ok(!(await everyRow()).includes(server.context.keyedHash(account.session.email)));
    const { body: quota } = await reborn.get("/quota");
    assert.deepEqual(
      [quota.remaining, quota.periodStart, quota.resetsAt],
      [5, "2100-02-01", "2100-03-01T00:00:00.000Z"],
    );
    assert.equal(await (await server.anyone.guest(guest.session.deviceId)).used(), 1);
  });

  test("neither the database nor the log holds a secret, and the log no email", async () => {
    const guest = await server.anyone.guest();
    const account = await guest.signUp();
    await account.get(`/codes/${account.session.email}?token=${account.session.token}`);
    await account.post("/auth/signin", `{"email":"${account.session.email}","password":"${PASSWORD}"`);
    await server.context.db
      .insert(owners)
      .values({ email: account.session.email, createdAt: new Date() })
      .catch((error) => server.log.error({ error }, "Duplicate"));

    const [rows, log] = [await everyRow(), server.logLines.join("")];
    assert.match(rows, /\$argon2id\$/);
    assert.match(log, /owners_email_unique/);
    for (const secret of [PASSWORD, guest.session.token, guest.session.deviceId, account.session.token]) {
      assert.ok(!rows.includes(secret) && !log.includes(secret));
    }
    assert.ok(!log.includes("@example.com"));
  });
});
