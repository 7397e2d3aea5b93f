import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { after, before, describe, test } from "node:test";
import {
  allowanceMonth,
  analyse,
  CODES_PER_PAGE,
  DEFAULT_OPTIONS,
  generateLayout,
  makeTile,
  mapCodeSchema,
  nextCodesCursor,
  quotaSchema,
  readCode,
  scanJobSchema,
  seededRandom,
  tileMismatches,
  type Board,
  type Point,
} from "@island/shared";
import { createHttpApi } from "../mobile/src/services/httpApi";
import type { IslandApi, SessionKeeper, Sessions } from "../mobile/src/services/islandApi";
import { createStandInApi } from "../mobile/src/services/standInApi";
import { SAMPLE_PHOTO, sampleTruth } from "./support/scan";
import { startServer } from "./support/server";

const BOARD: Board = {
  ...generateLayout(DEFAULT_OPTIONS, seededRandom(7)),
  id: "contract",
  source: "generated",
  options: DEFAULT_OPTIONS,
  createdAt: "2027-01-06T19:30:00.000Z",
};
const ALL_DESERT = { ...BOARD, tiles: BOARD.tiles.map(({ index }) => makeTile(index, "desert", null)) };

let server: Awaited<ReturnType<typeof startServer>>;
before(async () => (server = await startServer()));
after(() => server?.stop());

const SUBJECTS = {
  "the real backend": (sessions: SessionKeeper) => createHttpApi(server.url, sessions),
  "the stand-in": createStandInApi,
};

function newCredentials() {
  return { email: `${randomUUID()}@example.com`, password: "wool for ore" };
}

function upload(api: IslandApi, idempotencyKey: string, corners: Point[] = sampleTruth().corners) {
  const image = new Blob([readFileSync(SAMPLE_PHOTO)], { type: "image/jpeg" });
  return api.uploadScan({ image, corners, idempotencyKey });
}

async function listedCodes(api: IslandApi) {
  return (await api.myCodes()).map((saved) => mapCodeSchema.parse(saved).code);
}

for (const [subject, createApi] of Object.entries(SUBJECTS)) {
  const newPhone = () => {
    const sessions: Sessions = { guest: null, account: null, ended: null };
    const api = createApi({
      getState: () => sessions,
      setState: (change) => Object.assign(sessions, change),
    });
    async function signOut() {
      await api.signOut(sessions.account.token);
      sessions.account = null;
    }
    return { sessions, api, signOut };
  };

  describe(subject, () => {
    test("a guest has one scan, an account five a month, and signing out returns to the guest", async () => {
      const { api, sessions, signOut } = newPhone();
      const guest = quotaSchema.parse(await api.quota());
      assert.deepEqual([guest.isGuest, guest.limit, guest.remaining, guest.resetsAt], [true, 1, 1, null]);

      const credentials = newCredentials();
      await api.signUp(credentials);
      assert.equal(sessions.account?.email, credentials.email);
      assert.deepEqual(await api.quota(), {
        userId: sessions.account.ownerId,
        isGuest: false,
        used: 0,
        limit: 5,
        remaining: 5,
        ...allowanceMonth(new Date()),
      });

      await signOut();
      assert.deepEqual(await api.quota(), guest);
    });

    test("a saved code opens in any case, is listed newest first, and is gone once deleted", async () => {
      const { api } = newPhone();
      const first = await api.saveCode(BOARD);
      const second = await api.saveCode({ ...BOARD, id: "another" });
      assert.equal(readCode(first.url), first.code);
      assert.deepEqual(await api.openCode(first.code.toLowerCase()), { ...BOARD, source: "code" });
      assert.deepEqual(await listedCodes(api), [second.code, first.code]);

      await api.deleteCode(first.code);
      assert.deepEqual(await listedCodes(api), [second.code]);
      await assert.rejects(api.openCode(first.code), { code: "not_found", message: "Code not found" });
      await assert.rejects(api.deleteCode(first.code), { code: "not_found" });
    });

    test("a board keeps its code for as long as that exists", async () => {
      const { api } = newPhone();
      const first = await api.saveCode(BOARD);
      assert.deepEqual(await api.saveCode(await api.openCode(first.code)), first);
      await api.deleteCode(first.code);
      assert.notEqual((await api.saveCode(BOARD)).code, first.code);
    });

    test("every code is reached page by page, also when a page's last one is deleted", async () => {
      const { api } = newPhone();
      const saved = [];
      for (let index = 0; index < CODES_PER_PAGE + 2; index++)
        saved.push((await api.saveCode({ ...BOARD, id: `board ${index}` })).code);
      const newer = await api.myCodes();
      await api.deleteCode(newer.at(-1).code);
      const older = await api.myCodes(nextCodesCursor(newer));
      assert.deepEqual([older.length, nextCodesCursor(older)], [2, undefined]);
      assert.deepEqual([...newer, ...older].map(({ code }) => code).sort(), saved.sort());
    });

    test("with nobody signed in, deleting the account leaves the guest's codes", async () => {
      const { api } = newPhone();
      const { code } = await api.saveCode(BOARD);
      await api.deleteAccount();
      assert.deepEqual(await listedCodes(api), [code]);
    });

    test("an account adopts the guest's codes, keeps them to itself, and takes them along when deleted", async () => {
      const { api, sessions, signOut } = newPhone();
      const credentials = newCredentials();
      const { code } = await api.saveCode(BOARD);
      await api.signUp(credentials);
      await signOut();
      assert.deepEqual(await listedCodes(api), []);
      await assert.rejects(api.deleteCode(code), { code: "not_found" });

      await api.signIn({ ...credentials, email: ` ${credentials.email.toUpperCase()}` });
      assert.deepEqual(await listedCodes(api), [code]);
      await api.deleteAccount();
      assert.equal(sessions.account, null);
      await assert.rejects(api.openCode(code), { code: "not_found" });
    });

    test("analysis follows the shared rules, and what breaks them is refused", async () => {
      const { api } = newPhone();
      const placement = { order: 1, seat: 1, vertexId: 20, edgeId: null };
      const request = { board: BOARD, placements: [placement], players: 4 as const };
      assert.deepEqual(await api.analyse(request), analyse(request));
      await assert.rejects(api.analyse({ ...request, placements: [{ ...placement, seat: 2 }] }), {
        code: "invalid_placements",
      });

      const refusal = { code: "invalid_board", details: tileMismatches(ALL_DESERT.tiles) };
      await assert.rejects(api.analyse({ ...request, board: ALL_DESERT }), refusal);
      await assert.rejects(api.saveCode(ALL_DESERT), refusal);
    });

    test("crossed handles are refused, and cost no scan", async () => {
      const { api } = newPhone();
      await assert.rejects(upload(api, "crossed", sampleTruth().corners.reverse()), {
        code: "invalid_handles",
      });
      assert.equal((await api.quota()).remaining, 1);
      await assert.rejects(api.readScan(randomUUID()), { code: "not_found" });
    });

    test("a scan is charged once for its key, and is confirmed only with a valid board", async () => {
      const { api } = newPhone();
      const job = scanJobSchema.parse(await upload(api, "first"));
      assert.equal(job.status, "review");
      assert.deepEqual(tileMismatches(job.suggestions), []);
      assert.deepEqual(await upload(api, "first"), job);
      assert.deepEqual(await api.readScan(job.id), job);
      assert.equal((await api.quota()).remaining, 0);
      await assert.rejects(upload(api, "second"), { code: "quota_exhausted" });

      await assert.rejects(api.confirmScan(job.id, ALL_DESERT), { code: "invalid_board" });
      assert.deepEqual(await api.confirmScan(job.id, BOARD), { ...BOARD, source: "scan" });
      assert.equal((await api.readScan(job.id)).status, "confirmed");
    });
  });
}

test("the stand-in alone accepts any credentials, with one fixed token", async () => {
  const tokens = new Set();
  const api = createStandInApi({
    getState: () => ({ guest: null, account: null, ended: null }),
    setState: ({ account }) => tokens.add(account?.token),
  });
  await api.signIn(newCredentials());
  await api.signIn(newCredentials());
  assert.deepEqual([...tokens], ["stand-in"]);
});
