export const TERRAINS = ["forest", "pasture", "field", "hill", "mountain", "desert"] as const;
export const RESOURCES = ["wood", "sheep", "wheat", "brick", "ore"] as const;
export const HARBOR_TYPES = ["generic3", ...RESOURCES] as const;
export const TOKEN_NUMBERS = [2, 3, 4, 5, 6, 8, 9, 10, 11, 12] as const;

export type Terrain = (typeof TERRAINS)[number];
export type Resource = (typeof RESOURCES)[number];
export type HarborType = (typeof HARBOR_TYPES)[number];

export const RESOURCE_OF: Record<Terrain, Resource | null> = {
  forest: "wood",
  pasture: "sheep",
  field: "wheat",
  hill: "brick",
  mountain: "ore",
  desert: null,
};

/** The box's 19 tiles. */
export const BOX_TERRAINS: readonly Terrain[] = Object.entries({
  forest: 4,
  pasture: 4,
  field: 4,
  hill: 3,
  mountain: 3,
  desert: 1,
}).flatMap(([terrain, count]) => Array<Terrain>(count).fill(terrain as Terrain));

/** The box's 18 number tokens. */
export const BOX_TOKENS: readonly number[] = [2, 3, 3, 4, 4, 5, 5, 6, 6, 8, 8, 9, 9, 10, 10, 11, 11, 12];

/** The box's nine harbors, in the classic order of slots. */
export const BOX_HARBORS: readonly HarborType[] = [
  "generic3",
  "wheat",
  "ore",
  "generic3",
  "sheep",
  "generic3",
  "generic3",
  "brick",
  "wood",
];

export function countOf<T>(items: readonly T[], wanted: T): number {
  return items.filter((item) => item === wanted).length;
}

/** In how many of 36 rolls the number comes up; 0 for a tile without a token. */
export function pipsOf(number: number | null): number {
  return number === null ? 0 : 6 - Math.abs(number - 7);
}

export function isRed(number: number | null): boolean {
  return number === 6 || number === 8;
}
