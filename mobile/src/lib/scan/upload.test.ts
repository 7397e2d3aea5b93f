import assert from "node:assert/strict";
import { test } from "node:test";
import { distance, planUpload, type Point, type ScanJob } from "@island/shared";
import { centredHandles, newDraft } from "./draft";
import { answeredCorners, fittedHandles, uploadToRepeat } from "./upload";

const photo = { name: "a.jpg", width: 1600, height: 900 };
const truth = centredHandles(photo);
const sloppy = truth.map(({ x, y }, index) => ({ x: x + 0.004 * index, y: y - 0.02 }));
const waiting = { ...newDraft("a", photo, sloppy), unanswered: { key: "k", triedCorners: [sloppy] } };

/** What a server that finds the true corners answers to the crop cut by these handles. */
function answerTo(handles: Point[]): ScanJob {
  const { crop, corners } = planUpload(photo, handles);
  const fittedCorners = truth.map(({ x, y }) => ({
    x: (x * photo.width - crop.x) / crop.width,
    y: (y * photo.height - crop.y) / crop.height,
  }));
  return {
    id: "j",
    imageUrl: null,
    status: "review",
    corners,
    fittedCorners,
    suggestions: [],
    harborSuggestions: [],
  };
}

test("an unanswered upload is repeated after a nudge, but not once the grid is turned", () => {
  assert.deepEqual(uploadToRepeat(waiting), waiting.unanswered);
  assert.deepEqual(uploadToRepeat({ ...waiting, corners: truth }), {
    key: "k",
    triedCorners: [sloppy, truth],
  });
  assert.equal(uploadToRepeat({ ...waiting, corners: [...sloppy.slice(1), sloppy[0]] }), null);
});

test("the fitted corners land on the island, whichever try of a repeated upload was answered", () => {
  for (const job of [sloppy, truth].map(answerTo)) {
    const handles = fittedHandles(photo, answeredCorners(photo, [sloppy, truth], job), job);
    assert.ok(handles.every((handle, index) => distance(handle, truth[index]) < 1e-9));
  }
});

test("without usable fitted corners the handles stay", () => {
  for (const fittedCorners of [undefined, [...truth].reverse()])
    assert.equal(fittedHandles(photo, sloppy, { ...answerTo(sloppy), fittedCorners }), sloppy);
});
