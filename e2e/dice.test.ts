import assert from "node:assert/strict";
import { test } from "node:test";
import { DICE_TOTALS } from "@island/shared";
import type { Page } from "playwright-core";
import { setUpApp } from "./support/app";
import { assertNothingClipped } from "./support/clipping";
import { assertAccessible, button, radio, restartWith, stored } from "./support/phone";
import { text, watchServerCalls } from "./support/screens";
import { spokenBoard } from "./support/touch";

const app = setUpApp();

/** The chart's counts for 2 to 12, once it shows this many rolls. */
async function chartAt(page: Page, rolls: number) {
  await text(page, new RegExp(`^${rolls} rolls?$`)).waitFor();
  const columns = page.getByRole("img", { name: /^Total \d+:/ });
  await columns.first().waitFor();
  return (await columns.allInnerTexts()).map((column) => parseInt(column));
}

async function enter(page: Page, ...totals: number[]) {
  await radio(page, "Manual").tap();
  for (const total of totals) await button(page, String(total)).tap();
}

test("acceptance 6: manual totals are charted, and Reset clears them after asking", async () => {
  const page = await app.open("/", { offline: true });
  const calls = watchServerCalls(page);
  await button(page, "Dice").tap();
  await enter(page, 8, 8, 8, 2);
  assert.deepEqual(await chartAt(page, 4), [1, 0, 0, 0, 0, 0, 3, 0, 0, 0, 0]);
  await page.getByRole("img", { name: "Total 8: rolled 3, expected 0.6" }).waitFor();
  await assertAccessible(page);

  await button(page, "Reset").tap();
  await button(page, "Cancel").tap();
  assert.equal((await chartAt(page, 4))[6], 3);

  await button(page, "Reset").tap();
  await button(page, "Clear all rolls").tap();
  assert.deepEqual(await chartAt(page, 0), Array(11).fill(0));
  assert.deepEqual(calls, []);
});

test("acceptance 7: five app rolls survive a restart", async () => {
  const page = await app.open("/dice", { offline: true });
  const calls = watchServerCalls(page);
  const expected = Array(11).fill(0);
  for (let roll = 1; roll <= 5; roll++) {
    await button(page, "Roll").tap();
    await text(page, `Roll ${roll}`).waitFor();
    const total = Number(await page.getByTestId("last-total").innerText());
    assert.equal(await page.getByTestId("die").locator("> *").count(), total, "the dots add up to the total");
    expected[total - 2]++;
  }
  assert.deepEqual(await chartAt(page, 5), expected);
  assert.deepEqual(calls, []);
  await assertAccessible(page);

  const reopened = await page.context().newPage();
  await page.close();
  await reopened.goto(app.url);
  await button(reopened, "Dice").tap();
  assert.deepEqual(await chartAt(reopened, 5), expected);
});

test("Undo takes back the last entry of either mode, until none is left", async () => {
  const page = await app.open("/dice");
  await button(page, "Roll").tap();
  await enter(page, 12);
  await button(page, "Undo").tap();
  await chartAt(page, 1);
  assert.ok((await stored(page, "dice")).rolls[0].dice, "the app's roll is the one left");
  await button(page, "Undo").tap();
  await chartAt(page, 0);
  assert.ok(await button(page, "Undo").isDisabled());
});

test("dice come from the secure source, and the same result rolls again", async () => {
  const page = await app.open("/dice");
  await button(page, "Roll").waitFor();
  await page.evaluate("void (crypto.getRandomValues = (bytes) => bytes.fill(3))");
  const die = await page.getByTestId("die").first().elementHandle();
  for (let roll = 0; roll < 2; roll++) {
    await page.waitForFunction((element) => element.style.transform.includes("rotate(0deg)"), die);
    const turns = await die.evaluateHandle((element) => {
      const seen: string[] = [];
      new MutationObserver(() => seen.push(element.style.transform)).observe(element, { attributes: true });
      return seen;
    });
    await button(page, "Roll").tap();
    await page.waitForFunction((seen) => seen.some((turn) => !turn.includes("rotate(0deg)")), turns);
  }
  assert.equal((await chartAt(page, 2))[6], 2);
});

test("the chart says when its rolls began, and points out last week's", async () => {
  const page = await app.open("/dice");
  await page.clock.setSystemTime(new Date(2027, 2, 9, 19, 30));
  await page.reload();
  await button(page, "Roll").tap();
  await text(page, /^Began today at (7|19):3\d/).waitFor();
  await page.clock.setSystemTime(new Date(2027, 2, 16, 19));
  await page.evaluate(`document.dispatchEvent(new Event("visibilitychange"))`);
  await text(page, "Began 7 days ago. Reset for a new game.").waitFor();
});

for (const textScale of [1, 2])
  test(`three-digit counts stay whole and apart, with text at ${100 * textScale}% in dark mode`, async () => {
    const page = await app.open("/dice", { textScale, dark: true });
    await enter(page, 8);
    const at = new Date().toISOString();
    await restartWith(page, "dice", {
      rolls: DICE_TOTALS.flatMap((total) => Array(200).fill({ total, at })),
    });
    assert.deepEqual(await chartAt(page, 2200), Array(11).fill(200));
    const counts = await text(page, "200").evaluateAll((labels) =>
      labels.map((label) => {
        const digits = new Range();
        digits.selectNodeContents(label);
        return digits.getBoundingClientRect().toJSON();
      }),
    );
    assert.ok(counts.slice(1).every(({ left }, before) => left >= counts[before].right));
    for (const mode of ["Manual", "App roll"]) {
      await radio(page, mode).tap();
      await assertNothingClipped(page);
    }
  });

test("a damaged stored value costs nothing but itself", async () => {
  const page = await app.open();
  await button(page, "Generate").tap();
  await button(page, "Dice").tap();
  await enter(page, 5, 9);
  await page.evaluate(`localStorage.setItem("island-setup/session", '{"state":{"gue');
    localStorage.setItem("island-setup/dice", localStorage.getItem("island-setup/dice").replace("manual", "?"))`);
  await page.goto(app.url);
  await button(page, "Go on anyway").tap();
  const board = await spokenBoard(page);
  await button(page, "Dice").tap();
  await button(page, "Go on anyway").tap();
  assert.deepEqual(await chartAt(page, 2), [0, 0, 0, 1, 0, 0, 0, 1, 0, 0, 0]);

  await page.evaluate(`localStorage.setItem("island-setup/dice", "not JSON")`);
  await page.goto(app.url);
  assert.deepEqual(await spokenBoard(page), board);
  await button(page, "Dice").tap();
  await button(page, "Go on anyway").tap();
  await button(page, "Roll").tap();
  await chartAt(page, 1);
  assert.equal((await stored(page, "dice")).rolls.length, 1);
  await page.goto(`${app.url}/account`);
  await text(page, "1 scan left").waitFor();
});
