import { readFileSync } from "node:fs";
import { coastOf } from "@island/shared";
import { labelledPhotos, type LabelledPhoto } from "@island/shared/testing";
import type { BoardPhoto } from "./drawBoard";

/** A real or drawn picture whose truth is known. */
export interface Specimen extends Omit<LabelledPhoto, "path" | "tags"> {
  image: Uint8Array;
}

export async function drawnSpecimens(
  draw: (seed: number) => Promise<BoardPhoto>,
  firstSeed: number,
  count: number,
): Promise<Specimen[]> {
  const specimens: Specimen[] = [];
  for (let seed = firstSeed; seed < firstSeed + count; seed++) {
    const { jpeg, corners, layout } = await draw(seed);
    const harbors = layout.harbors.map((harbor) => ({ coast: coastOf(harbor), type: harbor.type }));
    const truth = { tiles: layout.tiles, harbors, standard: true };
    specimens.push({ name: `drawn-${seed}`, folder: "drawn", source: "drawn", image: jpeg, corners, truth });
  }
  return specimens;
}

export function realSpecimens(): Specimen[] {
  const photos = labelledPhotos();
  if (photos.length === 0)
    throw new Error("Set SCAN_PHOTOS_DIR to one or more folders of photos with a labels.json.");
  return photos.map((photo) => ({ ...photo, image: readFileSync(photo.path) }));
}
