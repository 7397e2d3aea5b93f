import type { DraftTile } from "@island/shared";

export function capitalised(words: string): string {
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** As much as is known of a tile: "forest 3", "desert", or nothing. */
export function tileName({ terrain, number }: DraftTile): string {
  return [terrain, number].filter(Boolean).join(" ");
}
