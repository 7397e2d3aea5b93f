import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import pg from "pg";
import { RATE_RULES } from "../services/rateLimits";
import { newEmail, repeat, tally } from "../testing/client";
import { onPostgres } from "../testing/databases";
import { startOutageProxy } from "../testing/outageProxy";
import { PASSWORD, sampleBoard } from "../testing/samples";
import { runSql } from "../testing/scratchDatabase";
import { eventually, gatedPhoto, serverForSuite, startTestServer } from "../testing/testServer";

onPostgres("two instances that start and migrate at once", (database) => {
  let servers;
  const inTurns = (count, client, call) => repeat(count, (turn) => call(client.at(servers[turn % 2].url)));
  before(async () => {
    servers = await Promise.all([1, 2].map(() => startTestServer({ ...database, RATE_LIMIT_SCALE: "1" })));
  });
  after(() => Promise.all(servers.map((server) => server.stop())));

  test("a scan made on one is read on the other, and a sign-out holds on both", async () => {
    const here = await servers[0].anyone.guest();
    const there = here.at(servers[1].url);
    const { body: job } = await here.scan("board");
    assert.deepEqual((await there.get(`/scans/${job.id}`)).body, job);
    assert.equal((await there.get(job.imageUrl)).body, "board");
    await here.post("/auth/signout");
    assert.equal((await there.get("/quota")).status, 401);
  });

  test("racing scans never pass the allowance, and a racing key is charged once", async () => {
    const [account, retrier] = [await servers[0].anyone.signUp(), await servers[1].anyone.signUp()];
    assert.deepEqual(await inTurns(16, account, (client) => client.scan("board")), { 200: 5, 403: 11 });
    assert.deepEqual(await inTurns(8, retrier, (client) => client.scan("board", { key: "k" })), { 200: 8 });
    assert.equal(await retrier.used(), 1);
  });

  test("sign-in limits hold across both", async () => {
    const { limit } = RATE_RULES.guessesBySource;
    const guess = { email: newEmail(), password: "wrong" };
    const answers = await inTurns(limit + 4, servers[0].anyone, (client) =>
      client.post("/auth/signin", guess),
    );
    assert.deepEqual(answers, { 401: limit, 429: 4 });
  });
});

onPostgres("an outage", (database) => {
  let proxy, server;
  const recovered = () => eventually(async () => (await server.anyone.get("/health")).status === 200);
  before(async () => {
    proxy = await startOutageProxy(database.DATABASE_URL);
    server = await startTestServer({ DATABASE_URL: proxy.url });
  });
  after(() => server.stop());

  for (const state of ["down", "silent"]) {
    test(`with the database ${state}, requests get 503, charge nothing and later recover`, async () => {
      const [guest, gate, email] = [await server.anyone.guest(), gatedPhoto(), newEmail()];
      const scanning = guest.scan(gate.photo);
      await gate.reached();
      proxy.become(state);
      gate.open();
      const answers = await Promise.all([
        scanning,
        guest.get("/health"),
        guest.get("/quota"),
        guest.get("/codes/ZZZZZZZZ"),
        guest.post("/codes", sampleBoard()),
        guest.post("/auth/signup", { email, password: PASSWORD }),
      ]);
      assert.deepEqual(tally(answers), { 503: 6 });

      proxy.become("up");
      await recovered();
      assert.equal((await guest.scan("board")).body.status, "review");
      assert.ok(!server.logLines.join("").includes(email));
    });
  }

  test("connections lost inside transactions are not kept from the pool", async () => {
    for (let lost = 0; lost < 12; lost++) {
      await assert.rejects(server.context.transaction(async () => proxy.become("down")));
      proxy.become("up");
    }
    await server.anyone.guest();
  });
});

onPostgres("a stuck database", (database) => {
  const server = serverForSuite(database);
  const WAITING =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";

  for (const [what, lock] of [
    ["a table", "lock table codes"],
    ["its rows", "select from owners for update"],
  ]) {
    test(`with ${what} locked, requests get 503 and leave no statement waiting`, async (t) => {
      const guests = await Promise.all(Array.from({ length: 15 }, () => server.anyone.guest()));
      const saveAll = () => repeat(guests.length, (index) => guests[index].post("/codes", sampleBoard()));
      const locker = new pg.Client(database.DATABASE_URL);
      await locker.connect();
      t.after(() => locker.end());
      await locker.query(`begin; ${lock}`);
      assert.deepEqual(await saveAll(), { 503: 15 });
      assert.equal((await runSql(database.DATABASE_URL, WAITING)).rowCount, 0);
      await locker.query("rollback");
      assert.deepEqual(await saveAll(), { 200: 15 });
    });
  }
});
