import assert from "node:assert/strict";
import { before, test } from "node:test";
import { analyse, VERTICES } from "@island/shared";
import fc from "fast-check";
import { onEachDatabase } from "../testing/databases";
import { CENTRED_CORNERS, PASSWORD, sampleBoard } from "../testing/samples";
import { scanForm } from "../testing/client";
import { serverForSuite } from "../testing/testServer";
import { OPERATIONS } from "./operations";

const RUNS = { seed: 7, numRuns: 60 };
const placements = [{ order: 1, seat: 1, vertexId: 20, edgeId: VERTICES[20].edges[0] }];
const credentials = { email: "player@example.com", password: PASSWORD };

const VALID_BODIES = {
  "/auth/guest": { deviceId: "unknown" },
  "/auth/signup": credentials,
  "/auth/signin": credentials,
  "/analysis": { board: sampleBoard(), placements, players: 4 },
  "/codes": sampleBoard(),
  "/scans": CENTRED_CORNERS,
  "/scans/{id}/confirm": sampleBoard(),
};

const awkward = fc.oneof(
  fc.constantFrom(
    undefined,
    null,
    "\0",
    "\ud800",
    "a\0@b.c",
    "'; --",
    -1,
    7,
    1e308,
    0.5,
    [],
    {},
    "0000-00-00T00:00:00Z",
  ),
  fc.integer({ min: -2, max: 80 }),
  fc.jsonValue({ maxDepth: 2, stringUnit: "binary" }),
);

/** The value with one part, at any depth, replaced by something awkward. */
function damaged(value) {
  if (typeof value !== "object" || value === null) return awkward;
  const inOnePart = fc
    .constantFrom(...Object.keys(value))
    .chain((key) =>
      damaged(value[key]).map((part) => Object.assign(structuredClone(value), { [key]: part })),
    );
  return fc.oneof({ weight: 1, arbitrary: awkward }, { weight: 6, arbitrary: inOnePart });
}

function assertAnswered({ status, body }) {
  assert.ok(status < 500, JSON.stringify(body));
  if (status === 422) assert.ok(body.error.details.length > 0);
}

onEachDatabase("bad input", (database) => {
  const server = serverForSuite(database);
  let guest, scanId;
  before(async () => {
    guest = await server.anyone.guest();
    scanId = (await guest.scan("blank")).body.id;
  });

  for (const { path, takes } of OPERATIONS.filter((operation) => operation.takes)) {
    test(`a damaged body is no server error on ${path}`, async () => {
      const encode = (body) => (takes === "scan form" ? scanForm("blank", body) : JSON.stringify(body));
      const send = (body) => guest.post(path.replace("{id}", scanId), encode(body));
      assert.ok(![400, 422].includes((await send(VALID_BODIES[path])).status));
      await fc.assert(
        fc.asyncProperty(damaged(VALID_BODIES[path]), async (body) => assertAnswered(await send(body))),
        RUNS,
      );
    });
  }

  for (const { method, path, takes } of OPERATIONS.filter((operation) => operation.path.includes("{"))) {
    test(`any text in the address is no server error on ${method} ${path}`, async () => {
      const segment = fc.oneof(
        fc.string({ unit: "binary", minLength: 3 }).map(encodeURIComponent),
        fc.constantFrom("%", "%ff", "%00"),
        fc.uuid(),
      );
      await fc.assert(
        fc.asyncProperty(segment, async (text) => {
          const { status } = await guest.send(method, path.replace(/\{\w+\}/, text), takes && sampleBoard());
          assert.ok(status === 400 || status === 404);
        }),
        { ...RUNS, numRuns: 25 },
      );
    });
  }

  test("a form cut off at any byte is a bad request", async () => {
    const request = new Response(scanForm("blank"));
    const [sender, form] = [
      guest.with({ "Content-Type": request.headers.get("Content-Type") }),
      await request.text(),
    ];
    await fc.assert(
      fc.asyncProperty(fc.nat(form.length - 5), async (length) => {
        assert.equal((await sender.post("/scans", form.slice(0, length))).status, 400);
      }),
      RUNS,
    );
  });

  test("a refusal names its cause", async () => {
    const board = sampleBoard();
    board.tiles[3].terrain = "swamp";
    for (const [expected, cause, answer] of [
      [400, /^tiles\[3\]\.terrain: /, guest.post("/codes", board)],
      [400, /valid JSON/, guest.post("/codes", "{")],
      [400, /valid JSON/, guest.with({ "Content-Encoding": "gzip" }).post("/codes", "{}")],
      [
        400,
        /^Use a password of at least 8/,
        guest.post("/auth/signup", { ...credentials, password: "short" }),
      ],
      [400, /Boundary/, guest.with({ "Content-Type": "multipart/form-data" }).post("/scans", "x")],
      [413, /64 KB/, guest.post("/analysis", { padding: "x".repeat(65_536) })],
      [415, /UTF-8/, guest.with({ "Content-Type": "application/json; charset=latin1" }).post("/codes", "{}")],
      [404, /nothing at this address/, guest.get("/nowhere")],
    ]) {
      const { status, body } = await answer;
      assert.equal(status, expected);
      assert.match(body.error.message, cause);
    }
  });

  test("analysis answers legal placements, and lists what is wrong with others", async () => {
    const request = VALID_BODIES["/analysis"];
    assert.deepEqual((await guest.post("/analysis", request)).body, analyse(request));
    const crowded = [
      ...placements,
      { order: 2, seat: 2, vertexId: VERTICES[20].neighbours[0], edgeId: null },
    ];
    const { error } = (await guest.post("/analysis", { ...request, placements: crowded })).body;
    assert.deepEqual(
      [error.code, error.details],
      ["invalid_placements", ["Settlement 2 is next to settlement 1"]],
    );
  });
});
