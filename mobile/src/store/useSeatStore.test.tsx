import AsyncStorage from "@react-native-async-storage/async-storage";
import versionOne from "../testing/stored-v1.json";
import { loadStores } from "./storage";
import { useSeatStore } from "./useSeatStore";

const KEY = "island-setup/seat";
const COLOURS = ["Red", "Blue", "Orange", "White"];

async function loaded(saved) {
  await AsyncStorage.setItem(KEY, JSON.stringify(saved));
  await loadStores();
  return useSeatStore.getState();
}

test("a seat from format version 1 is kept, with the colours that it was shown in", async () => {
  expect(await loaded(versionOne[KEY])).toEqual({ seat: 2, colours: COLOURS });
});

test("colours that two seats share are dropped, and cost nothing else", async () => {
  const state = { seat: 3, colours: ["Green", "Green", "Red", "Blue"] };
  expect(await loaded({ state, version: 2 })).toEqual({ seat: 3, colours: COLOURS });
});
