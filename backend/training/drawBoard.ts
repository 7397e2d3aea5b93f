import {
  composeAll,
  HANDLE_POINTS,
  invert,
  leaning,
  project,
  rotation,
  scaling,
  translation,
  type Homography,
  type Point,
} from "@island/shared";
import type { Sharp } from "sharp";
import type { Photo } from "../src/recognition/photo";
import { resample } from "../src/recognition/resample";
import { Sampler } from "./sampler";
import { drawScene, SCENE_REACH, type Scene } from "./drawScene";
import { encoder, harshLighting, mildLighting, relight } from "./lighting";

export interface BoardPhoto extends Omit<Scene, "canvas"> {
  jpeg: Buffer;
  /** The six handles, in fractions of the picture. */
  corners: Point[];
}

interface Camera {
  /** From board space to the picture's pixels. */
  map: Homography;
  width: number;
  height: number;
}

/** `tilt` is in radians from straight above. The picture shows `reach` tile radii each way, from `range` away. */
function aimCamera(pixelsPerRadius: number, tilt: number, roll: number, reach: Point, range = 22): Camera {
  const [width, height] = [reach.x, reach.y * Math.cos(tilt)].map((half) =>
    Math.round(2 * half * pixelsPerRadius),
  );
  // The near shore looms larger, so the island's centre sits above the picture's.
  const centre = { x: width / 2, y: height / 2 - 0.9 * Math.sin(tilt) * pixelsPerRadius };
  const map = composeAll(translation(centre), scaling(pixelsPerRadius), leaning(tilt, range), rotation(roll));
  return { map, width, height };
}

function expose({ canvas }: Scene, { map, width, height }: Camera): Photo {
  const rgba = canvas.data();
  const flat = new Uint8Array((rgba.length / 4) * 3);
  for (let pixel = 0; pixel < rgba.length / 4; pixel++)
    for (let channel = 0; channel < 3; channel++) flat[3 * pixel + channel] = rgba[4 * pixel + channel];
  const [scale, middle] = [canvas.width / (2 * SCENE_REACH), canvas.width / 2];
  const toCanvas = composeAll(translation({ x: middle, y: middle }), scaling(scale), invert(map));
  const planes = resample(
    { pixels: flat, width: canvas.width, height: canvas.height },
    toCanvas,
    width,
    height,
  );
  const area = width * height;
  const pixels = new Uint8Array(planes.length);
  for (let pixel = 0; pixel < area; pixel++)
    for (let channel = 0; channel < 3; channel++) {
      // Beyond the canvas the table goes on, in the colour of its corner.
      const level = planes[channel * area + pixel];
      pixels[3 * pixel + channel] = Number.isNaN(level) ? flat[channel] : level;
    }
  return { pixels, width, height };
}

async function develop(picture: Sharp, quality: number, scene: Scene, camera: Camera): Promise<BoardPhoto> {
  const corners = HANDLE_POINTS.map((handle) => {
    const { x, y } = project(camera.map, handle);
    return { x: x / camera.width, y: y / camera.height };
  });
  const jpeg = await picture.jpeg({ quality, optimiseCoding: false }).toBuffer();
  return {
    jpeg,
    corners,
    layout: scene.layout,
    tokenPlaces: scene.tokenPlaces,
    signPlaces: scene.signPlaces,
  };
}

/** A fair photo of a freshly set board with a standard frame. The same seed gives the same picture. */
export function drawBoardPhoto(seed: number): Promise<BoardPhoto> {
  const sampler = new Sampler(seed);
  const scene = drawScene(100, false, sampler);
  const camera = aimCamera(95, sampler.between(0.1, 0.4), sampler.normal(0.05), { x: 6.6, y: 5.9 });
  return develop(encoder(relight(expose(scene, camera), mildLighting(sampler), sampler)), 85, scene, camera);
}

function shaken(picture: Sharp, sampler: Sampler): Sharp {
  const [across, down] = sampler.pick([
    [1, 0],
    [0, 1],
    [1, 1],
    [1, -1],
  ]);
  const kernel = Array<number>(25).fill(0);
  for (const step of [-2, -1, 0, 1, 2]) kernel[12 + step * (across + 5 * down)] = 3 - Math.abs(step);
  return picture.convolve({ width: 5, height: 5, kernel });
}

/** A careless photo of an untidy board: small, steep, clipped, badly lit, blurred. The nets train on these. */
export function drawHardPhoto(seed: number): Promise<BoardPhoto> {
  const sampler = new Sampler(seed);
  const pixelsPerRadius = sampler.between(30, 88);
  const scene = drawScene(Math.max(48, pixelsPerRadius), true, sampler);
  const tilt = sampler.between(0, pixelsPerRadius > 45 ? 1 : 0.5);
  const camera = aimCamera(
    pixelsPerRadius,
    tilt,
    sampler.angle(),
    {
      x: sampler.between(4.8, 6.4),
      y: sampler.between(4.4, 6.4),
    },
    sampler.between(10, 26),
  );
  let picture = encoder(relight(expose(scene, camera), harshLighting(sampler), sampler));
  if (pixelsPerRadius > 48 && sampler.chance(0.15)) picture = shaken(picture, sampler);
  else if (sampler.chance(0.5))
    picture = picture.blur({ sigma: sampler.between(0.45, 0.3 + pixelsPerRadius / 55), minAmplitude: 0.05 });
  if (sampler.chance(0.35)) picture = picture.sharpen();
  return develop(picture, Math.round(sampler.between(40, 95)), scene, camera);
}
