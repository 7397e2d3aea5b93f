import { boardToHandles, HANDLE_POINTS, project, type Point } from "@island/shared";
import type { Sampler } from "./sampler";

/** The handles as a finger would place them: each off by a normal error of `slip` tile radii along both axes. */
export function slipHandles(corners: readonly Point[], slip: number, sampler: Sampler): Point[] {
  const map = boardToHandles(corners);
  if (!map) throw new Error("These handles outline no island.");
  return HANDLE_POINTS.map((handle) => project(map, sampler.near(handle, slip)));
}
