import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { describe, test } from "node:test";
import { type HarborType, nearestIndex, type ScanJob, SURE_CONFIDENCE, TILES } from "@island/shared";
import { setUpApp } from "./support/app";
import { draftOf, reviewToSpots, scanToReview } from "./support/scan";

const folder = process.env.SCAN_PHOTOS_DIR;
const PHOTOS = 4;
const LETTERS = { forest: "F", pasture: "P", field: "G", hill: "H", mountain: "M", desert: "D" };

interface Label {
  photo: string;
  tiles: string;
  harbors: string;
  standard: boolean;
  corners: { x: number; y: number }[];
}

describe("real photos", { skip: !folder && "SCAN_PHOTOS_DIR is not set" }, () => {
  const app = setUpApp();
  const labels: Label[] = folder ? JSON.parse(readFileSync(join(folder, "labels.json"), "utf8")) : [];
  const boards = labels.filter(
    (label) => label.standard && label.harbors && !(label.tiles + label.harbors).includes("?"),
  );
  const spread = boards.filter((_, index) => index % Math.ceil(boards.length / PHOTOS) === 0);

  for (const label of spread) {
    test(`${label.photo} goes from Scan to ten ranked spots with no drag`, async () => {
      const page = await app.open();
      await scanToReview(page, join(folder ?? "", label.photo));
      const { corners, job } = await draftOf(page);
      // The label may start from another corner than the app does.
      const sides = nearestIndex(label.corners, corners[0]);
      const turn = (sides * Math.PI) / 3;
      const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
      const words = label.tiles.split(" ");
      const wrong = (job as ScanJob).suggestions.filter(({ index, terrain, number }) => {
        const { x, y } = TILES[index];
        return (
          words[nearestIndex(TILES, { x: x * cos - y * sin, y: x * sin + y * cos })] !==
          LETTERS[terrain] + (number ?? "")
        );
      });
      assert.ok(wrong.length <= 2, `${wrong.length} tiles are wrong`);
      assert.deepEqual(
        wrong.filter((tile) => tile.confidence >= SURE_CONFIDENCE),
        [],
      );

      const harbors = label.harbors.split(" ").map((word) => ({
        coast: (parseInt(word) + 30 - 5 * sides) % 30,
        type: word.split(":")[1] as HarborType,
      }));
      await reviewToSpots(page, harbors);
      assert.equal(await page.getByTestId("spot-row").count(), 10);
    });
  }
});
