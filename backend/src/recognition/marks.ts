import { ISLAND_WINDOW, type Window } from "./patches";

export const MARK_WINDOW: Window = { size: ISLAND_WINDOW.size / 2, reach: ISLAND_WINDOW.reach };
export const HARBOR_REACH = 0.5;
