import { currentTurn } from "../advisor/setup";
import type { Table } from "../recent/tables";

const ANALYZE = { label: "Analyze this board", icon: "bulb", href: "/analysis" } as const;
const CONTINUE = { label: "Continue setup", icon: "home", href: "/analysis?view=setup" } as const;
const REVIEW = { ...CONTINUE, label: "Review setup" } as const;

type NextStep = typeof ANALYZE | typeof CONTINUE | typeof REVIEW;

/** Board's main action once its island lies on the table. Until then there is none but Generate. */
export function nextStep({ board, placements, players }: Table): NextStep | null {
  if (placements.length > 0) return currentTurn(placements, players).step === "complete" ? REVIEW : CONTINUE;
  return board.source === "scan" ? ANALYZE : null;
}
