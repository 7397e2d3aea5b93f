import assert from "node:assert/strict";
import { test } from "node:test";
import { TILES } from "@island/shared";
import sharp from "sharp";
import { terrainColor } from "../mobile/src/theme";
import { setUpApp } from "./support/app";
import {
  coastSays,
  DOUBTFUL,
  FACES,
  goOn,
  key,
  reviewReading,
  see,
  tapTile,
  tileSays,
} from "./support/editor";
import { assertAccessible, button, radio } from "./support/phone";
import { drawnIn } from "./support/pixels";
import { atStep, reopenScan, TABLE_COLOUR } from "./support/scan";
import { doubleTap, onScreen } from "./support/touch";

const app = setUpApp();

test("each doubtful tile is a plain question beside its crop, and Continue comes after the last", async () => {
  const page = await reviewReading(await app.open(), { tiles: { 2: DOUBTFUL, 11: DOUBTFUL } });
  await see(page, "Forest 3. Is that right?");
  await see(page, "2 tiles to check");
  await page.getByRole("img", { name: "Photo of tile 3" }).waitFor();
  await tileSays(page, 11, "field 9, to check");
  assert.equal(await button(page, /Continue|Next/).count(), 0);
  await assertAccessible(page);

  await doubleTap(page, button(page, "Yes"));
  await see(page, "Field 9. Is that right?");
  await button(page, "Change").tap();
  assert.equal(await page.getByRole("radio", { disabled: false }).count(), 16);
  assert.equal(await page.getByText(/\d left/).count(), 0);
  await key(page, 12).tap();
  await see(page, "Two 12s, expected one");
  await assertAccessible(page);
  await button(page, "Undo").tap();
  await button(page, "Done").tap();
  await see(page, "All 19 tiles match the box");
  await goOn(page, "Ports");
});

test("the Photo view shows each reading over its tile", async () => {
  const page = await reviewReading(await app.open());
  await radio(page, "Photo").tap();
  await drawnIn(page, TILES[9], TABLE_COLOUR);
  for (const { index, terrain } of FACES) {
    const { x, y } = await onScreen(page, { x: TILES[index].x - 0.6, y: TILES[index].y - 0.7 });
    const pixels = await sharp(await page.screenshot({ clip: { x, y, width: 40, height: 12 } }))
      .removeAlpha()
      .raw()
      .toBuffer();
    assert.ok(pixels.includes(terrainColor[terrain].fill.slice(1), "hex"), `tile ${index}`);
  }
  await assertAccessible(page);
});

test("a swap moves a number or a terrain alone, and a number never moves the desert", async () => {
  const page = await reviewReading(await app.open());
  await tapTile(page, 0);
  await button(page, "Swap").tap();
  await see(page, "Swap the 2 with…");
  await tapTile(page, 18);
  await see(page, "The desert takes no number");
  await tileSays(page, 0, "forest 2");
  await tileSays(page, 18, "desert");
  await assertAccessible(page);
  await tapTile(page, 17);
  await tileSays(page, 0, "forest 12");
  await tileSays(page, 17, "mountain 2");

  // A screen reader or a keyboard presses the marks over the canvas.
  await button(page, "Tile 1: forest 12").press("Enter");
  await button(page, "Swap").tap();
  await radio(page, "Terrain").tap();
  await button(page, "Tile 8: pasture 6").press("Enter");
  await tileSays(page, 0, "pasture 12");
  await tileSays(page, 7, "forest 6");

  await doubleTap(page, button(page, "Undo"));
  await tileSays(page, 0, "forest 2");
  assert.ok(await button(page, "Undo").isDisabled());
});

test("edits, harbors, the step and Undo survive Back and the app being killed", async () => {
  const page = await reviewReading(await app.open(), { harbors: { 2: DOUBTFUL } });
  await tapTile(page, 4);
  await key(page, "hill").tap();
  await button(page, "Done").tap();
  await goOn(page, "Ports");
  await button(page, "Yes").tap();
  await coastSays(page, 2, "2:1 ore, chosen");

  await reopenScan(page);
  await button(page, "Resume").tap();
  await coastSays(page, 2, "2:1 ore, chosen");
  await button(page, "Back").tap();
  await button(page, "Back").tap();
  await atStep(page, "Align");
  await button(page, "Continue").tap();
  await tileSays(page, 4, "hill 4, one of too many");
  await button(page, "Undo").tap();
  await tileSays(page, 4, "pasture 4");
});
