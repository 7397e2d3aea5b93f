import { harborName } from "../board/harbors";
import type { AnalysisResult } from "./schema";
import { POINTS, totalScore, type Site } from "./spots";

export interface ScoreLine {
  label: string;
  /** With its sign. */
  points: string;
}

export interface CornerReport {
  score: number;
  /** Among the free corners, from 1. Null where no settlement may go. */
  rank: number | null;
  lines: ScoreLine[];
  comparison: string;
}

function ordinal(rank: number): string {
  const isTeen = rank > 10 && rank < 20;
  return `${rank}${(!isTeen && ["th", "st", "nd", "rd"][rank % 10]) || "th"}`;
}

function line(label: string, points: number): ScoreLine {
  return { label, points: points < 0 ? `−${-points}` : `+${points}` };
}

/** Words any corner's score, and how it compares, from the server's figures. */
export function cornerReport(
  { ranking, scoreParts }: Pick<AnalysisResult, "ranking" | "scoreParts">,
  { vertexId, yields, resources, harbor }: Site,
): CornerReport {
  const [pips, variety, harborPoints, desert] = scoreParts[vertexId];
  const kinds = resources.length === 1 ? "resource" : "different resources";
  const lines = [
    line(yields.length > 1 ? `Pips, ${yields.map((tile) => tile.pips).join(" + ")}` : "Pips", pips),
    line(`${resources.length} ${kinds} × ${POINTS.resource}`, variety),
  ];
  if (harbor) {
    lines.push(
      line(
        `${harborName(harbor)} harbor${harborPoints === 0 ? `, with no ${harbor} here` : ""}`,
        harborPoints,
      ),
    );
  }
  if (desert !== 0) lines.push(line("Beside the desert", desert));

  const score = totalScore(scoreParts[vertexId]);
  const rank = ranking.indexOf(vertexId) + 1;
  if (rank === 0) return { score, rank: null, lines, comparison: "No longer free" };
  if (rank === 1) return { score, rank, lines, comparison: `Top score of ${ranking.length} free corners` };
  const gap = totalScore(scoreParts[ranking[0]]) - score;
  const standing = gap === 0 ? "level with the best" : `${gap} behind the best`;
  return {
    score,
    rank,
    lines,
    comparison: `${ordinal(rank)} of ${ranking.length} free corners, ${standing}`,
  };
}
