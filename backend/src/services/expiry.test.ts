import assert from "node:assert/strict";
import { test } from "node:test";
import { onEachDatabase } from "../testing/databases";
import { sampleBoard } from "../testing/samples";
import { serverForSuite } from "../testing/testServer";
import { deleteExpired } from "./expiry";

onEachDatabase("expiry", (database) => {
  const server = serverForSuite(database);
  const isKnown = async ({ session }) =>
    (await server.anyone.guest(session.deviceId)).session.ownerId === session.ownerId;
  async function pass(days) {
    server.advance(days * 24);
    await deleteExpired(server.context);
  }

  test("a token used monthly lasts, an unused one ends, and the account stays", async () => {
    const [monthly, guest, away] = [
      await server.anyone.signUp(),
      await server.anyone.guest(),
      await server.anyone.signUp(),
    ];
    for (let month = 0; month < 24; month++) {
      await pass(31);
      for (const player of [monthly, guest]) assert.equal((await player.get("/quota")).status, 200);
    }
    assert.equal((await away.get("/quota")).status, 401);
    await server.anyone.signIn(away.session.email);
  });

  test("a guest is forgotten only when it is long gone, has no code and has not used its trial", async () => {
    const guests = await Promise.all([1, 2, 3, 4, 5].map(() => server.anyone.guest()));
    const [, sharer, scanner, adopted, returning] = guests;
    await sharer.post("/codes", sampleBoard());
    for (const guest of [scanner, adopted]) await guest.scan("board");
    await adopted.signUp();
    await pass(179);
    await (await server.anyone.guest(returning.session.deviceId)).post("/auth/signout");
    await pass(2);
    assert.deepEqual(await Promise.all(guests.map(isKnown)), [false, true, true, true, true]);
  });
});
