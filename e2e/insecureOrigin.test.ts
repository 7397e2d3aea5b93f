// A phone opens the laptop's web app over plain http, where browsers withhold the clipboard and parts of `crypto`.
import assert from "node:assert/strict";
import { test } from "node:test";
import { answered, placementsOf, turnTo } from "./support/advisor";
import { button, launchBrowser, newPhone, stored } from "./support/phone";
import { reviewToSpots, sampleTruth, scanToReview } from "./support/scan";
import { field, openFromMenu, shareCode, text } from "./support/screens";
import { startServer } from "./support/server";

const LAPTOP = "laptop.test";

test("the whole main job works from an insecure origin", async (t) => {
  const server = await startServer();
  t.after(() => server.stop());
  const browser = await launchBrowser(`--host-resolver-rules=MAP ${LAPTOP} 127.0.0.1`, "--no-proxy-server");
  t.after(() => browser.close());
  const page = await newPhone(browser);
  const crashes = [];
  page.on("pageerror", (error) => crashes.push(error.stack));
  const home = server.url.replace("127.0.0.1", LAPTOP);
  const board = async () => (await stored(page, "board")).board;

  await page.goto(home);
  assert.deepEqual(
    await page.evaluate(`[isSecureContext, "clipboard" in navigator, "randomUUID" in crypto]`),
    [false, false, false],
  );

  await t.test("generating", async () => {
    await button(page, "Generate").waitFor();
    const first = await board();
    await button(page, "Generate").tap();
    assert.notEqual((await board()).id, first.id);
  });

  await t.test("scanning", async () => {
    await scanToReview(page);
    await reviewToSpots(page);
    const faces = ({ tiles }) => tiles.map(({ terrain, number }) => `${terrain} ${number}`);
    assert.deepEqual(faces(await board()), faces(sampleTruth()));
  });

  await t.test("placing by the advice", async () => {
    await turnTo(page, "Setup");
    await page.getByTestId("spot-choice").first().tap();
    await answered(page);
    await page.getByTestId("road-choice").first().tap();
    await answered(page);
    const [{ edgeId }] = await placementsOf(page);
    assert.notEqual(edgeId, null);
  });

  await t.test("copying a code, and pasting it", async () => {
    await page.goto(home);
    const code = await shareCode(page);
    await button(page, "Copy code").tap();
    await button(page, "Copied").waitFor();
    await page.goto(home);
    await openFromMenu(page, "Open code");
    await field(page, "Map code").press("ControlOrMeta+v");
    assert.equal(await field(page, "Map code").inputValue(), code);
  });

  await t.test("rolling", async () => {
    await page.goto(`${home}/dice`);
    await button(page, "Roll").tap();
    await text(page, "1 roll").waitFor();
  });

  assert.deepEqual(crashes, []);
});
