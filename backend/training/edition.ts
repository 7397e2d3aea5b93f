import { colourBetween, type Colour } from "./brush";
import type { Sampler } from "./sampler";

/** What the parts of one imagined edition have in common. */
export interface Edition {
  /** A frame of six pieces, a ring of loose sea tiles, or the endless water of a screen. */
  sea: "frame" | "tiles" | "screen";
  water: Colour;
  art: "painted" | "sparse" | "flat";
  border: {
    sand: Colour;
    width: number;
    /** How far the sand fades into the tile's picture. */
    fade: number;
  };
}

const USUAL_ART = { frame: "painted", tiles: "sparse", screen: "flat" } as const;

/** Unless `varied`, it is a painted edition with a frame, as most boxes are. */
export function inventEdition(varied: boolean, sampler: Sampler): Edition {
  const sea =
    varied && sampler.chance(0.36)
      ? sampler.pick(["tiles", "tiles", "tiles", "screen", "screen"] as const)
      : "frame";
  const art = sampler.chance(0.7) ? USUAL_ART[sea] : "painted";
  return {
    sea,
    art,
    water: colourBetween([188, varied ? 28 : 55, 32], [222, 95, 62], sampler),
    border: {
      sand: colourBetween([32, 35, 60], [52, 72, 82], sampler),
      width: art === "sparse" ? sampler.between(0.005, 0.05) : sampler.between(0.04, 0.15),
      fade: art === "painted" && sampler.chance(0.5) ? sampler.between(0.03, 0.16) : 0,
    },
  };
}
