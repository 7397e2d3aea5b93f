import assert from "node:assert/strict";
import { test } from "node:test";
import { readCode } from "@island/shared";
import { saveCode } from "../services/codes";
import { onEachDatabase } from "../testing/databases";
import { sampleBoard } from "../testing/samples";
import { serverForSuite } from "../testing/testServer";

onEachDatabase("map codes", (database) => {
  const server = serverForSuite(database);
  const save = async (owner, seed) => (await owner.post("/codes", sampleBoard(seed))).body.code;

  test("anyone opens a saved board in any letter case, and learns nothing of its owner", async () => {
    const guest = await server.anyone.guest();
    const { body } = await guest.post("/codes", { ...sampleBoard(), ownerId: guest.session.ownerId });
    assert.equal(readCode(body.code), body.code);
    const { body: opened } = await server.anyone.get(`/codes/${body.code.toLowerCase()}`);
    assert.deepEqual(opened, { ...sampleBoard(), source: "code" });
  });

  test("an unknown or impossible code is not found", async () => {
    for (const code of ["ZZZZZZZZ", "O0I1O0I1", "short", "%00"]) {
      const { status, body } = await server.anyone.get(`/codes/${code}`);
      assert.deepEqual([status, body.error.message], [404, "Code not found"]);
    }
  });

  test("a board that breaks the rules is refused with every mismatch", async () => {
    const board = sampleBoard();
    board.tiles.find((tile) => tile.terrain === "forest").terrain = "desert";
    const { status, body } = await (await server.anyone.guest()).post("/codes", board);
    assert.equal(status, 422);
    assert.ok(body.error.details.includes("2 deserts, expected 1") && body.error.details.length > 1);
  });

  test("a collision is retried and leaves the first board alone", async () => {
    const guest = await server.anyone.guest();
    const taken = await save(guest, 1);
    const drawn = [taken, taken, "22222222"];
    assert.equal(
      await saveCode(server.context, guest.session.ownerId, sampleBoard(2), () => drawn.shift()),
      "22222222",
    );
    assert.equal((await guest.get(`/codes/${taken}`)).body.id, "board-1");
  });

  test("only its owner lists or deletes a code", async () => {
    const owner = await server.anyone.signUp();
    const [older, newer] = [await save(owner, 1), await save(owner, 2)];
    for (const other of [await server.anyone.guest(), await server.anyone.signUp()]) {
      assert.deepEqual((await other.get("/me/codes")).body, []);
      assert.equal((await other.delete(`/codes/${older}`)).status, 404);
    }
    assert.deepEqual(
      (await owner.get("/me/codes")).body.map(({ code }) => code),
      [newer, older],
    );
    assert.equal((await owner.delete(`/codes/${older.toLowerCase()}`)).status, 204);
    assert.equal((await owner.get(`/codes/${older}`)).status, 404);
  });

  test("the link's page opens the app, and takes no text from the request", async () => {
    const guest = (await server.anyone.guest()).with({ "X-Forwarded-Host": "elsewhere.example" });
    const { body } = await guest.post("/codes", sampleBoard());
    assert.equal(body.url, `${server.url}/b/${body.code}`);
    const { body: page } = await server.anyone.get(`/b/${body.code.toLowerCase()}`);
    assert.ok(page.includes(`href="islandsetup://b/${body.code}"`) && !page.includes("/open?"));

    const missing = await server.anyone.get("/b/%3Cmarquee%3E");
    assert.equal(missing.status, 404);
    assert.ok(missing.body.includes("Code not found") && !missing.body.includes("marquee"));
  });
});
