import assert from "node:assert/strict";
import { test } from "node:test";
import { ApiError } from "@island/shared";
import { ConnectionError } from "../failure";
import { codeFault } from "./opening";

test("a code is blamed only when it was not found", () => {
  const notFound = new ApiError("not_found", "No such thing");
  assert.equal(codeFault(notFound, "ABCD2345")?.message, "Code not found");
  assert.equal(codeFault(notFound, "  ")?.message, "Enter a code first.");
  assert.equal(codeFault(new ConnectionError(), "ABCD2345"), null);
  assert.equal(codeFault(new ApiError("rate_limited", "Wait"), "ABCD2345"), null);
});

test("several codes are offered to choose from", () => {
  assert.deepEqual(codeFault(new ApiError("not_found", ""), "ABCD2345, or wxyz6789?"), {
    message: "There are several codes in this text. Choose one.",
    choices: ["ABCD2345", "WXYZ6789"],
  });
});
