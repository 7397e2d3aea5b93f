import assert from "node:assert/strict";
import { test } from "node:test";
import { distance, handleFault, type ScanJob } from "@island/shared";
import { alignView, progressView } from "./align";
import { centredHandles, newDraft, startingHandles } from "./draft";
import { holdsWork, lossQuestion, resumeComesFirst } from "./start";

const photo = { name: "a.jpg", width: 1600, height: 900 };
const found = centredHandles(photo).map(({ x, y }) => ({ x: x + 0.1, y }));
const nudged = found.map(({ x, y }) => ({ x: x + 0.01, y }));
const fresh = newDraft("a", photo, found);
const job: ScanJob = {
  id: "j",
  imageUrl: null,
  corners: found,
  status: "review",
  suggestions: [],
  harborSuggestions: [],
};
const reviewed = { ...fresh, job, reviewedCorners: found };
const waiting = { ...fresh, unanswered: { key: "k", triedCorners: [found] } };

test("without an island the handles start on a regular, centred hexagon", () => {
  const { corners } = newDraft("a", photo, null);
  const radii = corners.map(({ x, y }) => distance({ x: x * 1600, y: y * 900 }, { x: 800, y: 450 }));
  assert.ok(radii.every((radius) => Math.abs(radius - radii[0]) < 1e-6 && radius < 450));
  assert.equal(handleFault(corners), null);
  assert.equal(alignView(newDraft("a", photo, null)).hint.title, "Fit the grid to the tiles");
});

test("a found island is ready to upload", () => {
  const { hint, ...rest } = alignView(fresh);
  assert.equal(hint.title, "Island found");
  assert.deepEqual(rest, { blocked: false, canReset: false, continueUploads: true, offersRereading: false });
});

test("crossed handles block and say why", () => {
  const view = alignView({ ...fresh, corners: [found[1], found[0], ...found.slice(2)] });
  assert.ok(view.blocked && view.canReset);
  assert.match(view.hint.message, /crossed/);
});

test("once there are tiles Continue never uploads, and a new reading is offered only where it could differ", () => {
  const byHand = { ...reviewed, job: null };
  const drafts = [reviewed, { ...reviewed, corners: nudged }, byHand].map(alignView);
  assert.ok(drafts.every((view) => !view.continueUploads));
  assert.deepEqual(
    drafts.map((view) => view.offersRereading),
    [false, true, true],
  );
});

test("after a reading, Reset returns to the handles that the server fitted", () => {
  const fitted = { ...reviewed, corners: nudged, reviewedCorners: nudged };
  assert.equal(alignView(fitted).canReset, false);
  assert.deepEqual(startingHandles({ ...fitted, corners: found }), nudged);
});

test("giving up a draft says what it cost", () => {
  assert.deepEqual([fresh, reviewed, waiting].map(holdsWork), [false, true, true]);
  assert.match(lossQuestion(fresh, "Discard").message, /used none/);
  assert.match(lossQuestion(reviewed, "Discard").message, /not given back/);
  assert.match(lossQuestion(waiting, "Discard").message, /no further cost/);
});

test("Resume leads, except after a failed reading with nothing entered", () => {
  const failed = { ...fresh, job: { ...job, status: "failed" as const } };
  assert.deepEqual([fresh, reviewed, failed, { ...failed, reviewedCorners: found }].map(resumeComesFirst), [
    true,
    true,
    false,
    true,
  ]);
});

test("progress names each phase and only grows", () => {
  const views = [null, 0, 0.5, 1].map(progressView);
  assert.deepEqual(
    views.map((view) => view.label),
    ["Preparing photo…", "Uploading 0%", "Uploading 50%", "Reading tiles…"],
  );
  assert.ok(views.every((view, index) => index === 0 || view.fraction > views[index - 1].fraction));
});
