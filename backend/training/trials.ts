import {
  boardToHandles,
  COAST,
  cropToPhoto,
  distance,
  HANDLE_POINTS,
  invert,
  nearestIndex,
  planUpload,
  project,
  rotation,
  SIDE_LENGTH,
  TILES,
  type Point,
} from "@island/shared";
import type { Truth } from "@island/shared/testing";
import type { Nets } from "../src/recognition/nets";
import { observeBoard, type Observation } from "../src/recognition/observe";
import { decodePhoto, type Photo } from "../src/recognition/photo";
import type { Condition } from "./conditions";
import { encoder } from "./lighting";
import { Sampler } from "./sampler";
import { slipHandles } from "./slip";
import type { Specimen } from "./specimens";

export interface Trial extends Omit<Specimen, "image" | "corners"> {
  /** Null where the scan failed. */
  observation: Observation | null;
  /** How far the worst of the fitted handles lies from its true place, in tile radii. */
  misfit: number;
}

/** The truth for handles that start `turns` corners further clockwise. */
function turnTruth({ tiles, harbors, standard }: Truth, turns: number): Truth {
  const turn = rotation((turns * Math.PI) / 3);
  return {
    tiles: TILES.map((tile) => tiles[nearestIndex(TILES, project(turn, tile))]),
    harbors: harbors.map(({ coast, type }) => ({
      coast: (coast + COAST.length - turns * SIDE_LENGTH) % COAST.length,
      type,
    })),
    standard,
  };
}

async function observeUpload(
  nets: Nets,
  photo: Photo,
  handles: readonly Point[],
): ReturnType<typeof observeBoard> {
  const { crop, size, corners } = planUpload(photo, handles);
  const upload = await encoder(photo)
    .extract({ left: crop.x, top: crop.y, width: crop.width, height: crop.height })
    .resize(size)
    .jpeg({ quality: 85 })
    .toBuffer();
  const seen = await observeBoard(nets, await decodePhoto(upload), corners);
  return "reason" in seen
    ? seen
    : { ...seen, fittedCorners: cropToPhoto(photo, handles, seen.fittedCorners) };
}

function misfitOf(fitted: readonly Point[] | undefined, corners: readonly Point[]): number {
  const map = boardToHandles(corners);
  if (!map || !fitted) return Infinity;
  return Math.max(...fitted.map((handle, at) => distance(project(invert(map), handle), HANDLE_POINTS[at])));
}

/** Looks at each picture once under the condition, through handles that start from any corner and have slipped. */
export async function runTrials(
  netsFor: (source: string) => Nets,
  specimens: readonly Specimen[],
  { slip, spoil, cropped }: Condition,
  seed: number,
): Promise<Trial[]> {
  const sampler = new Sampler(seed);
  const observe = cropped ? observeUpload : observeBoard;
  const trials: Trial[] = [];
  for (const { name, folder, source, image, corners, truth } of specimens) {
    let photo = await decodePhoto(image);
    if (spoil) photo = await decodePhoto(await spoil(photo, corners, sampler));
    const turns = sampler.pick([...corners.keys()]);
    const turned = [...corners.slice(turns), ...corners.slice(0, turns)];
    const seen = await observe(netsFor(source), photo, slipHandles(turned, slip, sampler));
    const observation = "reason" in seen ? null : seen;
    const misfit = misfitOf(observation?.fittedCorners, turned);
    trials.push({ name, folder, source, truth: truth && turnTruth(truth, turns), observation, misfit });
  }
  return trials;
}
