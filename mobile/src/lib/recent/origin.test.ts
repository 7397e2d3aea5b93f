import assert from "node:assert/strict";
import { test } from "node:test";
import { originOf } from "./origin";

const origin = (source, { balanced = false, photo = null } = {}) =>
  originOf({ board: { source, options: { balanced } }, photo });

test("only a board with a photo is called scanned", () => {
  assert.equal(origin("scan", { photo: { name: "table.jpg" } }), "Scanned");
  assert.equal(origin("scan"), "Custom");
});

test("only a board that was generated here is called balanced", () => {
  const sources = ["generated", "scan", "code"];
  assert.deepEqual(
    sources.map((source) => origin(source, { balanced: true })),
    ["Balanced", "Custom", "Shared"],
  );
  assert.equal(origin("generated"), "Generated");
});
