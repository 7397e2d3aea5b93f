import AsyncStorage from "@react-native-async-storage/async-storage";
import versionOne from "../testing/stored-v1.json";
import { loadStores } from "./persistedStore";
import { useBoardStore } from "./useBoardStore";
import { useDiceStore } from "./useDiceStore";
import { usePrefsStore } from "./usePrefsStore";
import { useScanDraftStore } from "./useScanDraftStore";
import { useScanEditsStore } from "./useScanEditsStore";
import { useSeatStore } from "./useSeatStore";
import { useSessionStore } from "./useSessionStore";

const STORES = {
  "island-setup/board": useBoardStore,
  "island-setup/dice": useDiceStore,
  "island-setup/prefs": usePrefsStore,
  "island-setup/scan-draft": useScanDraftStore,
  "island-setup/scan-edits": useScanEditsStore,
  "island-setup/seat": useSeatStore,
  "island-setup/session": useSessionStore,
};

// The fixture is what phones hold, so it is never edited: a new format needs a migration.
test("what format version 1 stored opens whole", async () => {
  const saved = Object.entries(versionOne);
  await AsyncStorage.multiSet(saved.map(([key, value]) => [key, JSON.stringify(value)]));
  await loadStores();
  expect(saved.map(([key]) => key)).toEqual(Object.keys(STORES));
  for (const [key, { state }] of saved) expect(STORES[key].getState()).toMatchObject(state);
});
