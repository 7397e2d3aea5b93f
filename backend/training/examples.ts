// The examples that train.py reads. A piece's label is its place in the list of kinds, and no piece comes after those.
import { appendFileSync, mkdirSync } from "node:fs";
import { join } from "node:path";
import {
  HARBOR_TYPES,
  TERRAINS,
  TILES,
  TOKEN_NUMBERS,
  type HarborType,
  type Point,
  type Terrain,
} from "@island/shared";
import type { NetName } from "../src/recognition/nets";
import {
  cut,
  ISLAND_WINDOW,
  landColour,
  ORIGIN,
  signPatch,
  tilePatch,
  tokenPatch,
  type LitView,
  type View,
} from "../src/recognition/patches";
import type { Sampler } from "./sampler";

/** Inputs are stored as signed bytes of this many steps to a unit; train.py undoes it. */
const INPUT_STEPS = 24;

export interface Example {
  net: NetName;
  input: Float32Array;
  target: Uint8Array;
}

export function measureLight(view: View): LitView {
  return { view, light: landColour(cut(view, ISLAND_WINDOW, ORIGIN)) };
}

function labelOf<T>(kinds: readonly T[], kind: T | null): Uint8Array {
  return Uint8Array.of(kind === null ? kinds.length : kinds.indexOf(kind));
}

export function terrainExample(island: LitView, tile: number, terrain: Terrain, sampler: Sampler): Example {
  return {
    net: "terrain",
    input: tilePatch(island, sampler.near(TILES[tile], 0.04)),
    target: labelOf(TERRAINS, terrain),
  };
}

export function tokenExample({ view }: LitView, at: Point, number: number | null, sampler: Sampler): Example {
  return {
    net: "token",
    input: tokenPatch(view, at, sampler.angle()),
    target: labelOf(TOKEN_NUMBERS, number),
  };
}

export function signExample(island: LitView, at: Point, type: HarborType | null, sampler: Sampler): Example {
  return { net: "sign", input: signPatch(island, at, sampler.angle()), target: labelOf(HARBOR_TYPES, type) };
}

/** Adds to the folder's NET.inputs and NET.targets. */
export function saveExamples(folder: string, examples: readonly Example[]): void {
  mkdirSync(folder, { recursive: true });
  for (const { net, input, target } of examples) {
    const bytes = new Uint8Array(input.length);
    for (let at = 0; at < input.length; at++)
      bytes[at] = Math.max(-127, Math.min(127, Math.round(input[at] * INPUT_STEPS)));
    appendFileSync(join(folder, `${net}.inputs`), bytes);
    appendFileSync(join(folder, `${net}.targets`), target);
  }
}
