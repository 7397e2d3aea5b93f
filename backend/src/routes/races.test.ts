import assert from "node:assert/strict";
import { test } from "node:test";
import { eq } from "drizzle-orm";
import { codes, scans } from "../db/schema";
import { saveCode } from "../services/codes";
import { createCallerLookup } from "../services/sessions";
import { tally } from "../testing/client";
import { onEachDatabase } from "../testing/databases";
import { PASSWORD, sampleBoard } from "../testing/samples";
import { gatedPhoto, serverForSuite } from "../testing/testServer";

onEachDatabase("requests whose caller changes while they run", (database) => {
  const server = serverForSuite(database);
  const ownedBy = ({ session }) =>
    Promise.all(
      [codes, scans].map((table) => server.context.db.$count(table, eq(table.ownerId, session.ownerId))),
    );

  /** Begins a scan and a code's saving, and gives the function that lets both finish. */
  async function beginWrites(owner) {
    const gate = gatedPhoto();
    const scanning = owner.scan(gate.photo, { key: "k" });
    const caller = await createCallerLookup(server.context)(owner.session.token);
    await gate.reached();
    return async () => {
      gate.open();
      const code = await saveCode(server.context, caller, sampleBoard()).catch((refusal) => refusal.code);
      return { scan: await scanning, code };
    };
  }

  test("nothing outlives a deleted account or guest, even if the guest is back already", async () => {
    for (const owner of [await server.anyone.signUp(), await server.anyone.guest()]) {
      const finish = await beginWrites(owner);
      await owner.delete("/account");
      await server.anyone.guest(owner.session.deviceId);
      const { scan, code } = await finish();
      assert.deepEqual([scan.status, code, await ownedBy(owner)], [401, "unauthorized", [0, 0]]);
    }
  });

  test("signing up meanwhile gives both to the account, and the scan's retry is free", async () => {
    const guest = await server.anyone.guest();
    const finish = await beginWrites(guest);
    const account = await guest.signUp();
    const { scan } = await finish();
    assert.deepEqual((await account.scan("board", { key: "k" })).body, scan.body);
    assert.deepEqual([...(await ownedBy(guest)), await guest.used()], [0, 0, 1]);
    assert.deepEqual([...(await ownedBy(account)), await account.used()], [1, 1, 0]);
  });

  test("a retry that overtakes the guest's upload is the only one charged", async () => {
    const guest = await server.anyone.guest();
    const finish = await beginWrites(guest);
    const account = await guest.signUp();
    const retry = await account.scan("board", { key: "k" });
    assert.deepEqual((await finish()).scan.body, retry.body);
    assert.deepEqual([await guest.used(), await account.used()], [0, 1]);
  });

  test("nothing outlives an account that adopted the guest and was deleted", async () => {
    const guest = await server.anyone.guest();
    const finish = await beginWrites(guest);
    await (await guest.signUp()).delete("/account");
    assert.deepEqual([(await finish()).scan.status, await ownedBy(guest)], [401, [0, 0]]);
  });

  test("what a guest begins after signing out stays its own", async () => {
    const guest = await server.anyone.guest();
    await (await guest.signUp()).post("/auth/signout");
    const finish = await beginWrites(guest);
    await finish();
    assert.deepEqual(await ownedBy(guest), [1, 1]);
  });

  test("saving, signing in and deleting all at once neither deadlock nor leave anything behind", async () => {
    for (let round = 0; round < 8; round++) {
      const guest = await server.anyone.guest();
      const account = await guest.signUp();
      const answers = await Promise.all([
        guest.post("/auth/signin", { email: account.session.email, password: PASSWORD }),
        ...[guest, account].flatMap((owner) => [
          owner.scan("board"),
          owner.post("/codes", sampleBoard(1)),
          owner.delete("/account"),
          owner.post("/codes", sampleBoard(2)),
        ]),
      ]);
      assert.deepEqual([tally(answers)[204], tally(answers)[503]], [2, undefined]);
      assert.deepEqual([...(await ownedBy(guest)), ...(await ownedBy(account))], [0, 0, 0, 0]);
    }
  });
});
