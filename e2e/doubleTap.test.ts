import assert from "node:assert/strict";
import { test } from "node:test";
import { setUpApp } from "./support/app";
import { button, radio, stored } from "./support/phone";
import { text } from "./support/screens";
import { doubleTap } from "./support/touch";

const app = setUpApp();

test("a double tap does what one tap does", async () => {
  const page = await app.open("/", { fresh: true });
  for (let step = 2; step <= 5; step++) {
    await doubleTap(page, button(page, "Next"));
    await text(page, `Step ${step} of 5`).waitFor();
  }
  await doubleTap(page, button(page, "Go to the board"));
  await doubleTap(page, button(page, "Dice"));
  await text(page, "0 rolls").waitFor();
  await radio(page, "Manual").tap();
  await doubleTap(page, button(page, "8"));
  await button(page, "Reset").tap();
  await doubleTap(page, button(page, "Cancel"));
  assert.equal((await stored(page, "dice")).rolls.length, 2);
});
