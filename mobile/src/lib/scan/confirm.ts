import {
  counted,
  draftHarborMismatches,
  draftTileMismatches,
  type DraftTile,
  type HarborPlace,
} from "@island/shared";
import type { DraftStep } from "./draft";
import { isFilledIn } from "./ports";

export interface Finding {
  /** Where it is put right. */
  step: DraftStep;
  subject: "tiles" | "harbors";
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
      title: "19 tiles",
      lines: [`${counted(doubtful, "outlined tile")} not checked`],
    };
  return { ...about, mood: "good", title: "19 tiles", lines: ["All match the box"] };
}

function harborFinding(harbors: readonly HarborPlace[]): Finding {
  const about = { step: "ports", subject: "harbors" } as const;
  const mismatches = draftHarborMismatches(harbors);
  const filled = harbors.filter(isFilledIn).length;
  if (mismatches.length > 0)
    return { ...about, mood: "danger", title: "Harbors don't match the box", lines: mismatches };
  const origin = filled > 0 ? `${filled} filled in for you` : "All chosen by you";
  return { ...about, mood: "good", title: "9 harbors", lines: [origin] };
}

/** A mismatch blocks Confirm. An outlined tile that was never checked does not. */
export function confirmState(
  tiles: readonly DraftTile[],
  harbors: readonly HarborPlace[],
): { findings: Finding[]; blocked: boolean } {
  const findings = [tileFinding(tiles), harborFinding(harbors)];
  return { findings, blocked: findings.some(({ mood }) => mood === "danger") };
}
