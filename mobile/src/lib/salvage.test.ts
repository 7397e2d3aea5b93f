import assert from "node:assert/strict";
import { test } from "node:test";
import { z } from "zod";
import { salvage, soundItems } from "./salvage";

const schema = z.object({ seen: z.boolean(), counts: z.array(z.int()) });

test("a damaged field is dropped and its neighbours are kept", () => {
  assert.deepEqual(salvage(schema, { seen: true, counts: [1, "x"], stray: 1 }), {
    sound: { seen: true },
    damaged: true,
  });
});

test("a missing field is no damage, since formats gain fields", () => {
  assert.equal(salvage(schema, { seen: true }).damaged, false);
});

test("a damaged item of a list costs no other", () => {
  assert.deepEqual(salvage(z.object({ counts: soundItems(z.int()) }), { counts: [1, "x", 3] }), {
    sound: { counts: [1, 3] },
    damaged: true,
  });
});

test("a value that is no object gives nothing", () => {
  for (const stored of [undefined, null, "text", [1]]) assert.deepEqual(salvage(schema, stored).sound, {});
});
