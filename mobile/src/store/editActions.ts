import type { DraftTile, HarborPlan } from "@island/shared";
import type { StoreApi } from "zustand";
import type { Edits, Subject } from "@/lib/scan/edits";
import { edited, undone } from "@/lib/scan/undoable";

/** A scan, a board entered by hand and a correction each have their own, so that none costs another its work. */
export interface EditsStore extends Omit<StoreApi<Edits>, "setState"> {
  setState: (change: (edits: Edits) => Partial<Edits>) => void;
}

export function editTiles(store: EditsStore, next: DraftTile[]): void {
  store.setState(({ tiles }) => ({ tiles: edited(tiles, next) }));
}

export function editHarbors(store: EditsStore, next: HarborPlan): void {
  store.setState(({ harbors }) => ({ harbors: edited(harbors, next) }));
}

export function undoEdit(store: EditsStore, subject: Subject): void {
  store.setState((edits) => ({ [subject]: undone<unknown>(edits[subject]) }));
}
