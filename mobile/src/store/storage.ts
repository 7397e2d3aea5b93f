import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { watchOtherTabs } from "@/services/otherTabs";

export const KEY_PREFIX = "island-setup/";
const SAVE_AGAIN_MS = 2000;

export type StorageFault = "unread" | "newer" | "unsaved";

/** No screen shows until the storage is `opened`. `fault` is what the player has yet to be told. */
export const useStorageStatus = create<{ opened: boolean; fault: StorageFault | null }>(() => ({
  opened: false,
  fault: null,
}));

// All values are read once at launch. A store whose route loads later then starts with its state in place.
const values = new Map<string, string | null>();
const rehydrators = new Map<string, () => unknown>();
/** Keys that must not be written. Until the keys are listed, that is all of them. */
let locked: Set<string> | null = null;
const unsaved = new Set<string>();
let savingAgain: ReturnType<typeof setInterval> | undefined;

async function write(key: string): Promise<void> {
  try {
    await AsyncStorage.setItem(key, values.get(key) ?? "");
    if (!unsaved.delete(key) || unsaved.size > 0) return;
    clearInterval(savingAgain);
    useStorageStatus.setState(({ fault }) => ({ fault: fault === "unsaved" ? null : fault }));
  } catch {
    if (unsaved.size === 0) {
      savingAgain = setInterval(saveAgain, SAVE_AGAIN_MS);
      useStorageStatus.setState({ fault: "unsaved" });
    }
    unsaved.add(key);
  }
}

export async function saveAgain(): Promise<void> {
  await Promise.all([...unsaved].map(write));
}

export const storage = {
  getItem: (key: string): string | null => values.get(key) ?? null,
  setItem(key: string, value: string): void {
    if (!locked || locked.has(key) || values.get(key) === value) return;
    values.set(key, value);
    void write(key);
  },
  removeItem: AsyncStorage.removeItem,
};

export function whenRead(key: string, rehydrate: () => unknown): void {
  rehydrators.set(key, rehydrate);
}

export function lockAsNewer(key: string): void {
  locked?.add(key);
  useStorageStatus.setState(({ fault }) => ({ fault: fault ?? "newer" }));
}

/** Resolves to the keys that could not be read. */
async function readValues(): Promise<Set<string>> {
  const unread = new Set((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX)));
  await Promise.allSettled(
    [...unread].map(async (key) => {
      if (!unsaved.has(key)) values.set(key, await AsyncStorage.getItem(key));
      unread.delete(key);
    }),
  );
  return unread;
}

export async function loadStores(): Promise<void> {
  locked = await readValues().catch(() => null);
  useStorageStatus.setState({ fault: locked?.size === 0 ? null : "unread" });
  rehydrators.forEach((rehydrate) => rehydrate());
  if (!useStorageStatus.getState().fault) useStorageStatus.setState({ opened: true });
}

/** The app goes on. What is locked stays locked, and what is unsaved is still tried again. */
export function dismissFault(): void {
  useStorageStatus.setState({ opened: true, fault: null });
}

// A link opens in a new tab, whose boards the older tab would otherwise write over.
watchOtherTabs((key, value) => {
  values.set(key, value);
  rehydrators.get(key)?.();
});
