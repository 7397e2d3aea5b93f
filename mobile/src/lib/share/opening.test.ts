import assert from "node:assert/strict";
import { test } from "node:test";
import { ApiError } from "@island/shared";
import { ConnectionError } from "../failure";
import { codeFault } from "./opening";

test("a code is blamed only when it was not found", () => {
  const notFound = new ApiError("not_found", "No such thing");
  assert.equal(codeFault(notFound, "ABCD2345"), "Code not found");
  assert.equal(codeFault(notFound, "  "), "Enter a code first.");
  assert.equal(codeFault(new ConnectionError(), "ABCD2345"), undefined);
  assert.equal(codeFault(new ApiError("rate_limited", "Wait"), "ABCD2345"), undefined);
});
