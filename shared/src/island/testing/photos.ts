import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { distance, type Point } from "../../board/geometry";
import { boardToHandles } from "../../scan/handles";
import { invert, project } from "../../scan/homography";

export interface Picture {
  rgba: Uint8Array;
  width: number;
  height: number;
  /** The true handles. */
  corners: Point[];
}

export interface Photo extends Picture {
  name: string;
  clipped: boolean;
  /** It shows no readable 19-tile board. */
  refuse: boolean;
}

interface Label {
  photo: string;
  corners: Point[];
  tags?: string[];
  refuse?: boolean;
}

export const THUMBNAIL_SIZE = 320;
/** In tile radii. */
export const TOLERANCE = 0.4;

async function loadPhoto(folder: string, label: Label): Promise<Photo> {
  const { data, info } = await sharp(join(folder, label.photo))
    .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, { fit: "inside" })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    name: label.photo,
    rgba: new Uint8Array(data),
    width: info.width,
    height: info.height,
    corners: label.corners,
    clipped: label.tags?.includes("clipped") ?? false,
    refuse: label.refuse ?? false,
  };
}

/** Thumbnails of the photos that the folder's labels.json lists. */
export async function loadPhotos(folder: string): Promise<Photo[]> {
  const labels: Label[] = JSON.parse(await readFile(join(folder, "labels.json"), "utf8"));
  const photos = [];
  for (const label of labels) photos.push(await loadPhoto(folder, label));
  return photos;
}

/** The worst handle's distance from the truth on the board, in tile radii, whichever handle comes first. */
export function handleError(found: Point[] | null, truth: Point[]): number {
  const map = boardToHandles(truth);
  if (!found || !map) return Infinity;
  const toBoard = invert(map);
  const gap = (a: Point, b: Point) => distance(project(toBoard, a), project(toBoard, b));
  return Math.min(
    ...truth.map((_, turn) =>
      Math.max(...found.map((point, index) => gap(point, truth[(index + turn) % 6]))),
    ),
  );
}

/** A thumbnail of the drawn board in docs/. */
export async function loadSample(): Promise<Photo> {
  const folder = fileURLToPath(new URL("../../../../docs", import.meta.url));
  const { corners } = JSON.parse(await readFile(join(folder, "sample-board.json"), "utf8"));
  return loadPhoto(folder, { photo: "sample-board.jpg", corners });
}
