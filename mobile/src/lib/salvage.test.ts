import assert from "node:assert/strict";
import { test } from "node:test";
import { z } from "zod";
import { salvage } from "./salvage";

const schema = z.object({ seen: z.boolean(), counts: z.array(z.int()) });

test("a damaged field is dropped and its neighbours are kept", () => {
  assert.deepEqual(salvage(schema, { seen: true, counts: [1, "x"], stray: 1 }), { seen: true });
});

test("a value that is no object gives nothing", () => {
  for (const stored of [undefined, null, "text", [1]]) assert.deepEqual(salvage(schema, stored), {});
});
