import { readFileSync } from "node:fs";
import { basename } from "node:path";
import { fileURLToPath } from "node:url";
import sharp, { type Sharp } from "sharp";
import { distance, type Point } from "../../board/geometry";
import type { Size } from "../../scan/crop";
import { boardToHandles } from "../../scan/handles";
import { invert, project } from "../../scan/homography";
import { THUMBNAIL_SIDE } from "../findIsland";

export interface Picture extends Size {
  rgba: Uint8ClampedArray;
  /** The true handles. */
  corners: Point[];
}

/** In tile radii. */
export const TOLERANCE = 0.4;
const LOADED_SIDE = 640;

export async function pictureOf(image: Sharp, corners: Point[]): Promise<Picture> {
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { rgba: new Uint8ClampedArray(data), width: info.width, height: info.height, corners };
}

export function loadPicture({ path, corners }: { path: string; corners: Point[] }): Promise<Picture> {
  return pictureOf(sharp(path).resize(LOADED_SIDE, LOADED_SIDE, { fit: "inside" }), corners);
}

/** The sample, and a board whose harbor signs hide much of the sea. Each has its handles in a JSON file beside it. */
export const DRAWINGS = ["../../../../docs/sample-board", "largeSigns"].map((name) => {
  const path = fileURLToPath(new URL(name, import.meta.url));
  const corners: Point[] = JSON.parse(readFileSync(`${path}.json`, "utf8")).corners;
  return { name: basename(path), path: `${path}.jpg`, corners };
});

export function imageOf({ rgba, width, height }: Picture): Sharp {
  return sharp(rgba, { raw: { width, height, channels: 4 } });
}

export function thumbnailOf(picture: Picture): Promise<Picture> {
  return pictureOf(
    imageOf(picture).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: "inside" }),
    picture.corners,
  );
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
