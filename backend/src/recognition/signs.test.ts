import assert from "node:assert/strict";
import { test } from "node:test";
import { distance, offshore, SLOT_COASTS } from "@island/shared";
import { locateSigns } from "./signs";

const HARBORS = SLOT_COASTS.map((coast) => ({ coast }));
const FAR_OUT = SLOT_COASTS.map((coast) => ({ ...offshore(coast, 1.3), strength: 0.5 }));

test("a rate printed by the shore is not taken for a sign, where the signs lie far out", () => {
  assert.deepEqual(locateSigns([{ ...offshore(3, 0.3), strength: 0.9 }, ...FAR_OUT], HARBORS), FAR_OUT);
});

test("an unmarked sign is looked for as far out as the others", () => {
  assert.ok(distance(locateSigns(FAR_OUT.slice(1), HARBORS)[0], FAR_OUT[0]) < 0.001);
});
