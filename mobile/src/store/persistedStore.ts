import type { z } from "zod";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { salvage } from "@/lib/salvage";
import { KEY_PREFIX, lock, register, storage } from "./storage";

type StoredState = Record<string, unknown>;

/** Turns a store's state of one format version into the next one's. The store's schema checks the result. */
export type Migration = (state: StoredState) => StoredState;

class NewerFormat extends Error {}

/**
 * A store of plain data that survives a restart. Its actions are functions beside it that call `setState`.
 * Its format starts at version 1, and each migration adds one.
 */
export function createPersistedStore<Schema extends z.ZodObject>(
  subject: string,
  schema: Schema,
  defaults: z.output<Schema>,
  migrations: Migration[] = [],
): UseBoundStore<StoreApi<z.output<Schema>>> {
  const key = KEY_PREFIX + subject;
  const version = migrations.length + 1;
  const store = create(
    persist(() => defaults, {
      name: key,
      version,
      storage: createJSONStorage(() => storage),
      migrate(saved, savedVersion) {
        if (savedVersion > version) throw new NewerFormat();
        return migrations.slice(savedVersion - 1).reduce((state, step) => step(state), saved as StoredState);
      },
      merge(saved, current) {
        const { sound, damaged } = salvage(schema, saved);
        if (damaged) lock(key, "damaged");
        return { ...current, ...sound };
      },
      onRehydrateStorage: () => (_, error) => {
        if (error) lock(key, error instanceof NewerFormat ? "newer" : "damaged");
      },
    }),
  );
  register(key, { load: store.persist.rehydrate, save: () => store.setState({}) });
  return store;
}
