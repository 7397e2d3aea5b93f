import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { Client } from "../testing/client";
import {
  animatedWebp,
  COSTLIEST_PICTURES,
  deepPng,
  progressiveJpeg,
  wordyPng,
} from "../testing/costlyPictures";
import { onEachDatabase } from "../testing/databases";
import { sampleScan } from "../testing/samples";
import { fromSource, spawnBackend } from "../testing/spawnBackend";

const CAP_MB = 2048;
const UNDER_CAP = ["sh", "-c", `ulimit -d ${CAP_MB * 1024} && exec "$@"`, "sh"];
const skip = process.platform !== "linux" && "Only Linux applies this cap to all of a process's memory";

describe(`a server with one worker and ${CAP_MB} MB`, { skip }, () => {
  onEachDatabase("costly pictures", (database) => {
    let backend, guest;
    before(async () => {
      backend = await spawnBackend({ ...database, SCAN_WORKERS: "1" }, [...UNDER_CAP, ...fromSource()]);
      guest = await new Client(backend.url).guest();
    });
    after(() => backend.stop());

    test("refuses small files that would take gigabytes or minutes", async () => {
      for (const [cause, picture] of [
        [/16,384 pixels/, await deepPng(8_000_000, 8)],
        [/16,384 pixels/, await deepPng(1, 8_000_000)],
        [/64 progressive passes/, progressiveJpeg(8, 65)],
        [/32 comments/, await wordyPng(33, 1000)],
        [/5000 frames/, await animatedWebp(8, 5001)],
      ]) {
        const { status, body } = await guest.scan(picture);
        assert.match(body.error.message, cause);
        assert.equal(status, 413);
      }
    });

    for (const [kind, draw] of Object.entries(COSTLIEST_PICTURES)) {
      test(`finds no board in the largest ${kind}`, async () => {
        assert.equal((await guest.scan(await draw())).body.status, "failed");
      });
    }

    test("still reads a board afterwards", async () => {
      const { image, corners } = sampleScan();
      assert.equal((await guest.scan(image, { corners })).body.status, "review");
    });
  });
});
