import assert from "node:assert/strict";
import { test } from "node:test";
import { ApiError } from "@island/shared";
import { ConnectionError } from "../failure";
import { afterOneScan, refusalOf, remainingLabel, startRefusal } from "./allowance";

// West of Greenwich, the month's first moment in UTC is still the day before.
process.env.TZ = "America/Los_Angeles";

const guest = {
  userId: "g",
  isGuest: true,
  used: 0,
  limit: 1,
  remaining: 1,
  periodStart: "2027-01-01",
  resetsAt: null,
};
const account = {
  ...guest,
  isGuest: false,
  used: 5,
  limit: 5,
  remaining: 0,
  resetsAt: "2027-02-01T00:00:00.000Z",
};

test("the header counts scans, and never guesses", () => {
  assert.equal(remainingLabel(guest, false), "1 scan left");
  assert.equal(remainingLabel(afterOneScan(guest), true), "0 scans left");
  assert.equal(remainingLabel(undefined, false), "Checking…");
  assert.equal(remainingLabel(undefined, true), "Scans unknown");
});

test("with no scan left a guest is asked to sign in, and an account gets its reset date", () => {
  assert.equal(startRefusal(null, guest, false), null);
  assert.equal(startRefusal(null, afterOneScan(guest), false)?.remedy, "signIn");
  assert.equal(startRefusal(null, account, true)?.message, "You get 5 more on February 1.");
});

test("403 and 429 are worded for their cause, and other errors are no refusal", () => {
  assert.equal(refusalOf(new ApiError("quota_exhausted", ""), guest, false)?.remedy, "signIn");
  assert.equal(
    refusalOf(new ApiError("quota_exhausted", ""), undefined, true)?.message,
    "You get 5 more next month.",
  );
  assert.equal(
    refusalOf(new ApiError("rate_limited", "Wait."), guest, false)?.message,
    "Wait. No scan was used.",
  );
  assert.equal(refusalOf(new ApiError("recogniser_busy", ""), guest, false), null);
  assert.equal(refusalOf(new ConnectionError(), account, true), null);
});
