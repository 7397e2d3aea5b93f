import {
  counted,
  draftHarborMismatches,
  draftTileMismatches,
  harborNoun,
  harborsOwed,
  isKnown,
  repairHarbors,
  repairTiles,
  type DraftTile,
  type HarborPlace,
  type KnownHarbor,
} from "@island/shared";
import type { Subject } from "./edits";
import { shortHarborName } from "./ports";
import type { EditStep } from "./steps";
import { tileName } from "./words";

export interface Finding {
  /** Where it is put right. */
  step: EditStep;
  subject: Subject;
  mood: "good" | "caution" | "danger";
  title: string;
  lines: string[];
}

function tileFinding(tiles: readonly DraftTile[]): Finding {
  const about = { step: "review", subject: "tiles" } as const;
  const mismatches = draftTileMismatches(tiles);
  const doubtful = tiles.filter((tile) => tile.doubtful).length;
  if (mismatches.length > 0)
    return { ...about, mood: "danger", title: "Tiles don't match the box", lines: mismatches };
  if (doubtful > 0)
    return {
      ...about,
      mood: "caution",
      title: "Tiles aren't finished",
      lines: [`${counted(doubtful, "tile")} to check`],
    };
  return { ...about, mood: "good", title: "19 tiles", lines: ["All match the box"] };
}

const ORIGINS = { read: "read from the photo", chosen: "chosen", implied: "implied by the rest" };

function harborFinding(harbors: readonly HarborPlace[]): Finding {
  const about = { step: "ports", subject: "harbors" } as const;
  const lines = draftHarborMismatches(harbors);
  if (harborsOwed(harbors).length > 0)
    return { ...about, mood: "caution", title: "Harbors aren't finished", lines };
  if (lines.length > 0) return { ...about, mood: "danger", title: "Harbors don't match the box", lines };
  const origins = Object.entries(ORIGINS).flatMap(([origin, words]) => {
    const count = harbors.filter((harbor) => harbor.origin === origin).length;
    return count > 0 ? `${count === harbors.length ? "All" : count} ${words}` : [];
  });
  return { ...about, mood: "good", title: "9 harbors", lines: [origins.join(", ")] };
}

/** Any finding that is not good blocks Confirm, so that neither a mismatch nor a guess reaches the board. */
export function confirmFindings(tiles: readonly DraftTile[], harbors: readonly HarborPlace[]): Finding[] {
  return [tileFinding(tiles), harborFinding(harbors)];
}

/** The smallest change that makes a legal set. `changed` holds tile indexes or coast positions. */
export type Repair = { lines: string[]; changed: number[] } & (
  { subject: "tiles"; tiles: DraftTile[] } | { subject: "harbors"; harbors: KnownHarbor[] }
);

function tileRepair(before: readonly DraftTile[], first?: number): Repair | null {
  if (before.some(({ terrain }) => !terrain) || draftTileMismatches(before).length === 0) return null;
  const tiles = repairTiles(before, first);
  const changed = tiles.flatMap((tile) => (tile === before[tile.index] ? [] : tile.index));
  const lines = changed.map((index) => `Count the ${tileName(before[index])} as ${tileName(tiles[index])}.`);
  return { subject: "tiles", tiles, changed, lines };
}

function harborRepair(places: readonly HarborPlace[], first?: number): Repair | null {
  if (harborsOwed(places).length > 0) return null;
  const before = places.filter(isKnown);
  const harbors = repairHarbors(before, first);
  const gone = before.filter((harbor) => !harbors.includes(harbor));
  const lines = gone.map(({ coast, type }) => {
    const now = harbors.find((harbor) => harbor.coast === coast);
    if (!now) return `Leave out one ${harborNoun(type)}.`;
    return `Count one ${harborNoun(type)} as ${shortHarborName(now.type).toLowerCase()}.`;
  });
  return gone.length > 0
    ? { subject: "harbors", harbors, changed: gone.map(({ coast }) => coast), lines }
    : null;
}

export interface TappedPiece {
  tile?: number;
  coast?: number;
}

/** Tiles are mended first. Where several changes are as small, the piece that the player tapped is the one to change. */
export function offeredRepair(
  tiles: readonly DraftTile[],
  harbors: readonly HarborPlace[],
  tapped: TappedPiece = {},
): Repair | null {
  return tileRepair(tiles, tapped.tile) ?? harborRepair(harbors, tapped.coast);
}
