import assert from "node:assert/strict";
import { test } from "node:test";
import { ApiError } from "@island/shared";
import { ConnectionError } from "../failure";
import { checkEntry, refusedField } from "./form";

test("an email loses its case and surrounding spaces, and a password keeps both", () => {
  assert.deepEqual(
    checkEntry("signup", { email: " Mara@Example.COM ", password: " Wool for Ore " }).credentials,
    {
      email: "mara@example.com",
      password: " Wool for Ore ",
    },
  );
});

test("both fields report their fault at once", () => {
  const { credentials, errors } = checkEntry("signin", { email: "mara", password: "" });
  assert.equal(credentials, undefined);
  assert.match(errors.email ?? "", /Enter an email address/);
  assert.equal(errors.password, "Enter your password.");
});

test("only a new password must be long", () => {
  const typed = { email: "mara@example.com", password: "short" };
  assert.deepEqual(checkEntry("signin", typed).credentials, typed);
  assert.match(checkEntry("signup", typed).errors.password ?? "", /at least 8/);
});

test("a refusal stands beside its field, and other failures beside none", () => {
  assert.deepEqual(refusedField(new ApiError("email_taken", "Taken")), { email: "Taken" });
  assert.deepEqual(refusedField(new ApiError("wrong_credentials", "Wrong")), { password: "Wrong" });
  assert.deepEqual(refusedField(new ApiError("rate_limited", "Wait")), { password: "Wait" });
  assert.equal(refusedField(new ApiError("unavailable", "Later")), null);
  assert.equal(refusedField(new ConnectionError()), null);
});
