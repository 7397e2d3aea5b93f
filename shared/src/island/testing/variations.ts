import sharp, { type Sharp } from "sharp";
import type { Point } from "../../board/geometry";
import { THUMBNAIL_SIZE, type Picture } from "./photos";

type Variation = (picture: Picture) => Promise<Picture>;

async function edited(picture: Picture, edit: (image: Sharp) => Sharp, move = (point: Point) => point) {
  const raw = { width: picture.width, height: picture.height, channels: 4 } as const;
  const { data, info } = await edit(sharp(picture.rgba, { raw })).raw().toBuffer({ resolveWithObject: true });
  return {
    rgba: new Uint8Array(data),
    width: info.width,
    height: info.height,
    corners: picture.corners.map(move),
  };
}

function resized(picture: Picture, size: number) {
  return edited(picture, (image) => image.resize(size, size, { fit: "inside" }));
}

function tinted(gains: number[], haze = 0): Variation {
  return async (picture) => ({
    ...picture,
    rgba: picture.rgba.map((level, at) =>
      at % 4 === 3 ? level : Math.min(255, level * gains[at % 4] + haze),
    ),
  });
}

function rotated(degrees: number): Variation {
  const [sin, cos] = [Math.sin, Math.cos].map((ratio) => ratio((degrees * Math.PI) / 180));
  return async (picture) => {
    const turned = await edited(picture, (image) => image.rotate(degrees, { background: "#765" }));
    const corners = picture.corners.map((corner) => {
      const x = (corner.x - 0.5) * picture.width;
      const y = (corner.y - 0.5) * picture.height;
      return { x: 0.5 + (x * cos - y * sin) / turned.width, y: 0.5 + (x * sin + y * cos) / turned.height };
    });
    return resized({ ...turned, corners }, THUMBNAIL_SIZE);
  };
}

/** Half as wide and high again, with the photo in the bottom right. */
function padded(background: string): Variation {
  return async (picture) => {
    const [left, top] = [picture.width >> 1, picture.height >> 1];
    const larger = await edited(
      picture,
      (image) => image.extend({ left, top, background }),
      ({ x, y }) => ({ x: (1 + 2 * x) / 3, y: (1 + 2 * y) / 3 }),
    );
    return resized(larger, THUMBNAIL_SIZE);
  };
}

const mirrored: Variation = async (picture) => {
  const flipped = await edited(
    picture,
    (image) => image.flop(),
    ({ x, y }) => ({ x: 1 - x, y }),
  );
  return { ...flipped, corners: flipped.corners.reverse() };
};

const squashed: Variation = (picture) =>
  edited(picture, (image) => image.resize(picture.width, Math.round(0.7 * picture.height), { fit: "fill" }));

/** Cuts a tenth of the island off, with all that lies to its left. */
const cut: Variation = (picture) => {
  const { width, height, corners } = picture;
  const xs = corners.map(({ x }) => x * width);
  const left = Math.max(0, Math.round(0.9 * Math.min(...xs) + 0.1 * Math.max(...xs)));
  return edited(
    picture,
    (image) => image.extract({ left, top: 0, width: width - left, height }),
    ({ x, y }) => ({ x: (x * width - left) / (width - left), y }),
  );
};

/** Changes that another camera, lamp or table would make, each with the true handles moved to match. */
export const VARIATIONS: Record<string, Variation> = {
  "as taken": async (picture) => picture,
  mirrored,
  "turned 90°": rotated(90),
  "turned 25°": rotated(25),
  "squashed to 70%": squashed,
  "a tenth cut off": cut,
  "warm cast": tinted([1.2, 0.95, 0.55]),
  "cold cast": tinted([0.65, 0.95, 1.3]),
  dark: tinted([0.3, 0.3, 0.3]),
  overexposed: tinted([1.5, 1.5, 1.5]),
  hazy: tinted([0.5, 0.5, 0.5], 110),
  blurred: (picture) => edited(picture, (image) => image.blur(1.5)),
  "padded with white": padded("#fff"),
  "padded with blue": padded("#27b"),
  "240 px": (picture) => resized(picture, 240),
  "160 px": (picture) => resized(picture, 160),
};
