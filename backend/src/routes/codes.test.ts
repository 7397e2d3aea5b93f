import assert from "node:assert/strict";
import { test } from "node:test";
import { CODES_PER_PAGE, readCode } from "@island/shared";
import { codes } from "../db/schema";
import { randomCode, saveCode } from "../services/codes";
import { createCallerLookup } from "../services/sessions";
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
    const caller = await createCallerLookup(server.context)(guest.session.token);
    const drawn = [taken, taken, "22222222"];
    assert.equal(await saveCode(server.context, caller, sampleBoard(2), () => drawn.shift()), "22222222");
    assert.equal((await guest.get(`/codes/${taken}`)).body.id, "board-1");
  });

  test("codes opened at the same moment each give their own board", async () => {
    const guest = await server.anyone.guest();
    const [first, second] = [await save(guest, 1), await save(guest, 2)];
    const opened = await Promise.all(
      [second, "ZZZZZZZZ", first, second].map((code) => guest.get(`/codes/${code}`)),
    );
    assert.deepEqual(
      opened.map(({ body }) => body.id),
      ["board-2", undefined, "board-1", "board-2"],
    );
  });

  test("a board keeps its code in a race and after adoption, but not once changed or in other hands", async () => {
    const guest = await server.anyone.guest();
    const [code, ...twins] = await Promise.all([1, 1, 1].map((seed) => save(guest, seed)));
    const account = await guest.signUp();
    assert.deepEqual([...twins, await save(account, 1)], [code, code, code]);
    assert.notEqual((await account.post("/codes", { ...sampleBoard(2), id: "board-1" })).body.code, code);
    assert.notEqual(await save(await server.anyone.guest(), 1), code);
  });

  test("no field of a stored board can be made long", async () => {
    const [guest, board, filler] = [
      await server.anyone.guest(),
      structuredClone(sampleBoard()),
      "0".repeat(9000),
    ];
    for (const change of [{ id: filler }, { createdAt: `2025-03-01T18:00:00.${filler}Z` }])
      assert.equal((await guest.post("/codes", { ...board, ...change })).status, 400);
    for (const part of [board, board.options, board.tiles[0], board.harbors[0]]) part.filler = filler;
    const { code } = (await guest.post("/codes", board)).body;
    assert.deepEqual((await guest.get(`/codes/${code}`)).body, { ...sampleBoard(), source: "code" });
  });

  test("the list comes in pages that reach every code, also among those saved at one moment", async () => {
    const owner = await server.anyone.guest();
    const rows = Array.from({ length: 2 * CODES_PER_PAGE + 5 }, (_, index) => ({
      code: randomCode(),
      board: sampleBoard(),
      ownerId: owner.session.ownerId,
      createdAt: new Date(index % 3),
    }));
    await server.context.db.insert(codes).values(rows);
    const pages = [];
    for (let path = "/me/codes"; path;) {
      const { body, headers } = await owner.get(path);
      pages.push(body.map(({ code }) => code));
      path = /<(.*)>; rel="next"/.exec(headers.get("Link"))?.[1];
    }
    assert.deepEqual(
      pages.map(({ length }) => length),
      [CODES_PER_PAGE, CODES_PER_PAGE, 5],
    );
    assert.deepEqual(pages.flat().sort(), rows.map(({ code }) => code).sort());
    assert.equal((await owner.get("/me/codes?before=yesterday")).status, 400);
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
    assert.match((await server.anyone.get("/b/%ff")).body, /<h1>Code not found/);
  });
});
