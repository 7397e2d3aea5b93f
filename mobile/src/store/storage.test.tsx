import { z } from "zod";

const KEY = "island-setup/tally";
const saved = (state, version = 1) => JSON.stringify({ state, version });

/** A launch of the app with these values in storage. */
async function launch(values) {
  jest.resetModules();
  const disk = jest.requireMock("@react-native-async-storage/async-storage");
  await disk.multiSet(Object.entries(values));
  const { createPersistedStore } = jest.requireActual("./persistedStore");
  const tally = (subject = "tally", migrations = []) =>
    createPersistedStore(subject, z.object({ count: z.int() }), { count: 0 }, migrations);
  return { disk, tally, ...jest.requireActual("./storage") };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe.each(["getAllKeys", "getItem"])("when %s fails at launch", (call) => {
  async function failedLaunch() {
    const app = await launch({ [KEY]: saved({ count: 7 }) });
    const store = app.tally();
    app.disk[call].mockRejectedValueOnce(new Error("The database is locked"));
    await app.loadStores();
    expect(app.useStorageStatus.getState()).toEqual({ opened: false, fault: "unread" });
    return { ...app, store };
  }

  test("Retry opens what was stored, and saving goes on", async () => {
    const { disk, store, loadStores, useStorageStatus } = await failedLaunch();
    await loadStores();
    expect(useStorageStatus.getState()).toEqual({ opened: true, fault: null });
    store.setState(({ count }) => ({ count: count + 1 }));
    expect(await disk.getItem(KEY)).toBe(saved({ count: 8 }));
  });

  test("going on writes over nothing", async () => {
    const { disk, store, dismissFault } = await failedLaunch();
    dismissFault();
    store.setState({ count: 1 });
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await disk.getItem(KEY)).toBe(saved({ count: 7 }));
  });
});

test("a newer format is left alone, also by a store that loads late, while the others save", async () => {
  const newer = saved({ count: "seven" }, 2);
  const { disk, tally, loadStores, useStorageStatus } = await launch({ [KEY]: newer });
  await loadStores();
  for (const store of [tally(), tally("other")]) store.setState({ count: 1 });
  expect(useStorageStatus.getState().fault).toBe("newer");
  expect(await disk.getItem(KEY)).toBe(newer);
  expect(await disk.getItem("island-setup/other")).toBe(saved({ count: 1 }));
});

test("a state passes through the migrations after its own version, and is saved in the latest", async () => {
  const { disk, tally, loadStores } = await launch({ [KEY]: saved({ count: 2 }, 2) });
  const times = (factor) => (state) => ({ count: state.count * factor });
  tally("tally", [times(3), times(5), times(7)]);
  await loadStores();
  expect(await disk.getItem(KEY)).toBe(saved({ count: 70 }, 4));
});

test.each(['{"state":{"cou', saved({ count: "?" })])(
  "the damaged value %s is left alone until the player goes on, and is then set aside",
  async (damaged) => {
    const { disk, tally, loadStores, dismissFault, useStorageStatus } = await launch({ [KEY]: damaged });
    const store = tally();
    await loadStores();
    store.setState({ count: 1 });
    expect(useStorageStatus.getState()).toEqual({ opened: false, fault: "damaged" });
    expect(await disk.getItem(KEY)).toBe(damaged);
    dismissFault();
    expect(await disk.getItem(KEY)).toBe(saved({ count: 1 }));
    expect(await disk.getItem(`${KEY}/damaged`)).toBe(damaged);
  },
);

test("a failed write is told once, and tried again with the latest state until it holds", async () => {
  const { disk, tally, loadStores, dismissFault, useStorageStatus } = await launch({});
  const store = tally();
  await loadStores();
  for (let failure = 0; failure < 4; failure++)
    disk.setItem.mockRejectedValueOnce(new Error("The disk is full"));
  for (const [count, fault] of [
    [1, "unsaved"],
    [2, null],
  ]) {
    store.setState({ count });
    await jest.advanceTimersByTimeAsync(0);
    expect(useStorageStatus.getState().fault).toBe(fault);
    dismissFault();
  }
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await disk.getItem(KEY)).toBe(saved({ count: 2 }));
  expect(jest.getTimerCount()).toBe(0);
});
