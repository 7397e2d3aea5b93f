import { fillHarbors, isKnown } from "@island/shared";
import AsyncStorage from "@react-native-async-storage/async-storage";
import versionOne from "../testing/stored-v1.json";
import { loadStores } from "./storage";
import { useScanDraftStore } from "./useScanDraftStore";
import { useScanEditsStore } from "./useScanEditsStore";

const { draft } = versionOne["island-setup/scan-draft"].state;
const edits = versionOne["island-setup/scan-edits"].state;

async function open(draftState, editsState) {
  await AsyncStorage.multiSet([
    ["island-setup/scan-draft", JSON.stringify({ state: { draft: draftState }, version: 1 })],
    ["island-setup/scan-edits", JSON.stringify({ state: editsState, version: 1 })],
  ]);
  await loadStores();
}

test("an unfinished scan of version 1 opens with its photo, reading, tiles and harbor places", async () => {
  await open(draft, edits);
  const { reviewedAt, ...unchanged } = draft;
  expect(useScanDraftStore.getState().draft).toEqual({ ...unchanged, reviewedCorners: reviewedAt });
  const { jobId, tiles, harbors } = useScanEditsStore.getState();
  expect({ jobId, tiles }).toEqual({ jobId: edits.jobId, tiles: edits.tiles });
  expect(harbors.now.places.map(({ coast }) => coast)).toEqual([0, 3, 5, 8, 10, 13, 17, 22, 27]);
});

test("its choices stay known, what it filled in becomes a question, and Undo still goes back", async () => {
  const blank = edits.harbors.now;
  const places = blank.places
    .with(1, { coast: 3, type: "wheat", chosen: true })
    .with(6, { coast: 17, type: "ore", chosen: false })
    .slice(0, -1);
  await open(draft, { ...edits, harbors: { now: { ...blank, places, cleared: [27] }, past: [blank] } });
  const { now, past } = useScanEditsStore.getState().harbors;
  const harbors = fillHarbors(now);
  expect(harbors.filter(isKnown)).toEqual([{ coast: 3, type: "wheat", origin: "chosen", doubtful: false }]);
  expect(harbors[6]).toEqual({ coast: 17, type: "ore", origin: "implied", doubtful: true });
  expect([harbors.length, past[0].places.length]).toEqual([8, 9]);
});

test("its unanswered upload keeps its key, so that it is not charged twice", async () => {
  await open(
    { ...draft, job: null, reviewedAt: null, unanswered: { key: "key", corners: draft.corners } },
    edits,
  );
  expect(useScanDraftStore.getState().draft).toMatchObject({
    reviewedCorners: null,
    unanswered: { key: "key", triedCorners: [draft.corners] },
  });
});
