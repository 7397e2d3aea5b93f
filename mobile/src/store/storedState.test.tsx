import AsyncStorage from "@react-native-async-storage/async-storage";
import versionOne from "../testing/stored-v1.json";
import { loadStores } from "./storage";
import { useBoardStore } from "./useBoardStore";
import { useDiceStore } from "./useDiceStore";
import { usePrefsStore } from "./usePrefsStore";
import { useSeatStore } from "./useSeatStore";
import { useSessionStore } from "./useSessionStore";

const savedState = (subject) => versionOne[`island-setup/${subject}`].state;

// The fixture is what phones hold, so it is never edited: a new format needs a migration.
// Its unfinished scan is opened in scanMigration.test.tsx.
beforeAll(async () => {
  await AsyncStorage.multiSet(Object.entries(versionOne).map(([key, value]) => [key, JSON.stringify(value)]));
  await loadStores();
});

test.each([
  ["dice", useDiceStore],
  ["prefs", usePrefsStore],
  ["seat", useSeatStore],
  ["session", useSessionStore],
])("version 1 of %s opens whole", (subject, store) => {
  expect(store.getState()).toMatchObject(savedState(subject));
});

test("version 1 of the board opens whole, with its previous board among the recent ones", () => {
  const { previous, ...present } = savedState("board");
  expect(useBoardStore.getState()).toMatchObject({ ...present, recent: [previous] });
});
