import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { watchOtherTabs } from "@/services/otherTabs";

export const KEY_PREFIX = "island-setup/";
const SAVE_AGAIN_MS = 2000;

type ReadFault = "unread" | "newer" | "damaged";
export type StorageFault = ReadFault | "unsaved";

interface Store {
  load(): unknown;
  save(): unknown;
}

/** No screen shows until the storage is `opened`. `fault` is what the player has yet to be told. */
export const useStorageStatus = create<{ opened: boolean; fault: StorageFault | null }>(() => ({
  opened: false,
  fault: null,
}));

// All values are read once at launch. A store whose route loads later then starts with its state in place.
const values = new Map<string, string | null>();
const stores = new Map<string, Store>();
/** Keys that must not be written, and why. Until the keys are listed, that is all of them. */
let locked: Map<string, ReadFault> | null = null;
const unsaved = new Set<string>();
let savingAgain: ReturnType<typeof setInterval> | undefined;

function report(found: StorageFault): void {
  useStorageStatus.setState(({ fault }) => ({ fault: fault ?? found }));
}

async function write(key: string): Promise<void> {
  try {
    await AsyncStorage.setItem(key, values.get(key) ?? "");
    if (!unsaved.delete(key) || unsaved.size > 0) return;
    clearInterval(savingAgain);
    useStorageStatus.setState(({ fault }) => ({ fault: fault === "unsaved" ? null : fault }));
  } catch {
    if (unsaved.size === 0) {
      savingAgain = setInterval(saveAgain, SAVE_AGAIN_MS);
      report("unsaved");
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

export function register(key: string, store: Store): void {
  stores.set(key, store);
}

export function lock(key: string, fault: ReadFault): void {
  locked?.set(key, fault);
  report(fault);
}

/** Resolves to the keys that could not be read. */
async function readValues(): Promise<Map<string, ReadFault>> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const unread = new Map<string, ReadFault>(keys.map((key) => [key, "unread"]));
  await Promise.allSettled(
    keys.map(async (key) => {
      if (!unsaved.has(key)) values.set(key, await AsyncStorage.getItem(key));
      unread.delete(key);
    }),
  );
  return unread;
}

export async function loadStores(): Promise<void> {
  locked = await readValues().catch(() => null);
  useStorageStatus.setState({ fault: locked?.size === 0 ? null : "unread" });
  stores.forEach((store) => store.load());
  if (!useStorageStatus.getState().fault) useStorageStatus.setState({ opened: true });
}

/**
 * The app goes on. What is unread or newer stays locked, and what is unsaved is still tried again.
 * Damage will not pass, so such a value moves aside, and its store saves what was sound.
 */
export function dismissFault(): void {
  useStorageStatus.setState({ opened: true, fault: null });
  for (const [key, fault] of locked ?? []) {
    if (fault !== "damaged") continue;
    storage.setItem(`${key}/damaged`, values.get(key) ?? "");
    locked?.delete(key);
    stores.get(key)?.save();
  }
}

// A link opens in a new tab, whose boards the older tab would otherwise write over.
watchOtherTabs((key, value) => {
  values.set(key, value);
  stores.get(key)?.load();
});
