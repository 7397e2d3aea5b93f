import { setTimeout } from "node:timers/promises";

const TRIES = 40;

/** Repeats an assertion until it holds. The page's content policy stops `waitForFunction` from polling a string. */
export async function eventually(assertion: () => Promise<void>) {
  for (let tried = 1; tried < TRIES; tried++) {
    try {
      return await assertion();
    } catch {
      await setTimeout(250);
    }
  }
  await assertion();
}
