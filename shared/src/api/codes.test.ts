import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { generateLayout } from "../board/generate";
import { coastOf } from "../board/harbors";
import { DEFAULT_OPTIONS } from "../board/schema";
import { seededRandom } from "../random";
import { codeFromBytes, findCodes, layoutKey, readCode } from "./codes";

const anyCode = fc.uint8Array({ minLength: 8, maxLength: 8 }).map(codeFromBytes);

const DELIVERIES = [
  "#",
  '"#"',
  "“#”",
  "#.",
  "*#*",
  "_#_",
  "\u200e#\u200f\n",
  "Code: #",
  "コード#です",
  "The code is #, see you Saturday!",
  "/open?code=#",
  "islandsetup://b/#",
  "Try this one (https://games234.example/b/#?from=chat).",
  "https://chat.example/out?u=https%3A%2F%2Fisland.example%2Fb%2F#&h=AT2345xy",
  "# https://island.example/b/#",
];

test("any code is found however a chat delivers it, in either case", () => {
  fc.assert(
    fc.property(anyCode, (code) => {
      for (const delivery of DELIVERIES)
        for (const written of [code, code.toLowerCase()])
          assert.equal(readCode(delivery.replaceAll("#", written)), code, delivery);
    }),
    { seed: 1 },
  );
});

test("spaces, dashes and wide letters within a code do not matter", () => {
  for (const typed of [
    " abcd - 2345 ",
    "AB CD 23 45",
    "ＡＢＣＤ２３４５",
    "ABCD\u200b2345",
    "Use ABCD–2345 tonight",
    "next game ABCD 2345",
  ])
    assert.equal(readCode(typed), "ABCD2345", typed);
});

test("words, numbers and other links beside a code are not taken for one", () => {
  for (const code of ["ABCD2345", "QRSTWXYZ"])
    for (const typed of [
      `Thursday, whatever happens: ${code}`,
      `code attached: ${code}`,
      `${code} or call 98765432`,
      `${code} rules at https://video.example/xk3f9qzb`,
    ])
      assert.equal(readCode(typed), code, typed);
});

test("several codes are all found, and none is the one", () => {
  for (const typed of [
    "ABCD2345 or QRSTWXYZ?",
    "ABCD-2345, QRST-WXYZ",
    "https://island.example/b/ABCD2345 was QRSTWXYZ",
    "/b/abcd2345\n/open?code=qrstwxyz",
  ]) {
    assert.deepEqual(findCodes(typed), ["ABCD2345", "QRSTWXYZ"], typed);
    assert.equal(readCode(typed), null);
  }
});

test("no code is cut out of something longer, or made of letters that codes lack", () => {
  for (const typed of ["", "ABC", "ABCD23456", "/b/ABCD23456", "ABCD0O1I", "we have that game at home"])
    assert.deepEqual(findCodes(typed), [], typed);
});

test("a layout's key depends on where its pieces stand, and not on how they are listed", () => {
  const layout = generateLayout(DEFAULT_OPTIONS, seededRandom(1));
  const moved = (by) =>
    layout.harbors.map((harbor) => ({ ...harbor, coast: coastOf(harbor) + by })).reverse();
  assert.equal(layoutKey({ ...layout, harbors: moved(0) }), layoutKey(layout));
  assert.notEqual(layoutKey({ ...layout, harbors: moved(1) }), layoutKey(layout));
  assert.notEqual(layoutKey(generateLayout(DEFAULT_OPTIONS, seededRandom(2))), layoutKey(layout));
});
