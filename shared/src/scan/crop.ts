import { COAST, offshore, type Point } from "../board/geometry";
import { boardToHandles, HANDLE_RANGE } from "./handles";
import { project } from "./homography";

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Point, Size {}

/** What is sent of a photo: `crop` in its pixels, shrunk to `size`, with the handles as fractions of that. */
export interface UploadPlan {
  crop: Box;
  size: Size;
  corners: Point[];
}

export const UPLOAD_LIMIT = { side: 1600, bytes: 500_000 };

/** In tile radii beyond the coast: far enough to hold the harbors, even those on whole sea tiles. */
const CROP_REACH = 1.75;

const MIN_CROP_SIDE = 32;

/** `size`, shrunk in proportion until neither side is longer than `side`. */
export function shrunkTo({ width, height }: Size, side: number): Size {
  const scale = Math.min(1, side / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** The outline of the island with its harbors, or null where perspective throws it past the horizon. */
function seaOutline(corners: readonly Point[]): Point[] | null {
  const map = boardToHandles(corners);
  const ring = COAST.map((_, coast) => offshore(coast, CROP_REACH));
  if (!map || ring.some(({ x, y }) => map[6] * x + map[7] * y + map[8] <= 0)) return null;
  return ring.map((point) => project(map, point));
}

/** The pixels to keep along one axis. All are kept where a crop would put a handle out of range. */
function keptSpan(outline: number[], handles: number[], pixels: number): { start: number; length: number } {
  const start = Math.max(0, Math.floor(Math.min(...outline, ...handles) * pixels));
  const length = Math.min(pixels, Math.ceil(Math.max(...outline, ...handles) * pixels)) - start;
  const inRange = handles
    .map((handle) => (handle * pixels - start) / length)
    .every((handle) => handle >= HANDLE_RANGE.min && handle <= HANDLE_RANGE.max);
  return length >= MIN_CROP_SIDE && inRange ? { start, length } : { start: 0, length: pixels };
}

export function planUpload(photo: Size, corners: readonly Point[]): UploadPlan {
  const outline = seaOutline(corners);
  const span = (axis: keyof Point, pixels: number): { start: number; length: number } =>
    keptSpan(
      outline ? outline.map((point) => point[axis]) : [0, 1],
      corners.map((point) => point[axis]),
      pixels,
    );
  const across = span("x", photo.width);
  const down = span("y", photo.height);
  const crop = { x: across.start, y: down.start, width: across.length, height: down.length };
  return {
    crop,
    size: shrunkTo(crop, UPLOAD_LIMIT.side),
    corners: corners.map(({ x, y }) => ({
      x: x * (photo.width / crop.width) - crop.x / crop.width,
      y: y * (photo.height / crop.height) - crop.y / crop.height,
    })),
  };
}

/** Points in fractions of the crop that was uploaded for `corners`, as fractions of the whole photo. */
export function cropToPhoto(photo: Size, corners: readonly Point[], points: readonly Point[]): Point[] {
  const { crop } = planUpload(photo, corners);
  return points.map(({ x, y }) => ({
    x: (crop.x + x * crop.width) / photo.width,
    y: (crop.y + y * crop.height) / photo.height,
  }));
}
