import { placementSchema } from "@island/shared";
import { createPersistedStore } from "./persistedStore";

/** The seat of the phone's owner, whose plan the advisor shows. */
export const useSeatStore = createPersistedStore("seat", placementSchema.pick({ seat: true }), { seat: 1 });
