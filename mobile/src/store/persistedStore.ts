import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { salvage } from "@/lib/salvage";

/** Turns a store's state of one format version into the next one's. The store's schema checks the result. */
export type Migration = (state: Record<string, unknown>) => Record<string, unknown>;

// All values are read once at launch. A store whose route loads later then starts with its state in place.
const stored = new Map<string, string | null>();
const rehydrators: (() => unknown)[] = [];

export const useStorageStatus = create(() => ({ loaded: false, saveFailed: false }));

const storage = {
  getItem: (key: string): string | null => stored.get(key) ?? null,
  setItem(key: string, value: string): void {
    if (!useStorageStatus.getState().loaded || stored.get(key) === value) return;
    stored.set(key, value);
    AsyncStorage.setItem(key, value).catch(() => useStorageStatus.setState({ saveFailed: true }));
  },
  removeItem: AsyncStorage.removeItem,
};

/** The hydration gate: no screen is shown before this has finished. */
export async function loadStores(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys().catch(() => []);
  await Promise.allSettled(keys.map(async (key) => stored.set(key, await AsyncStorage.getItem(key))));
  rehydrators.forEach((rehydrate) => rehydrate());
  useStorageStatus.setState({ loaded: true });
}

/** A store of plain data that survives a restart. Its actions are functions beside it that call `setState`. */
export function createPersistedStore<Schema extends z.ZodObject>(
  subject: string,
  schema: Schema,
  defaults: z.output<Schema>,
  migrations: Migration[] = [],
): UseBoundStore<StoreApi<z.output<Schema>>> {
  const store = create(
    persist(() => defaults, {
      name: `island-setup/${subject}`,
      version: migrations.length + 1,
      migrate: (saved, version) =>
        migrations
          .slice(version - 1)
          .reduce((state, migrate) => migrate(state), saved as Record<string, unknown>),
      storage: createJSONStorage(() => storage),
      merge: (saved, current) => ({ ...current, ...salvage(schema, saved) }),
    }),
  );
  rehydrators.push(store.persist.rehydrate);
  return store;
}
