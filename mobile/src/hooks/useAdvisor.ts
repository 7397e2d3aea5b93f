import { advisedRoad, surveySites, type AnalysisRequest, type Site } from "@island/shared";
import { useCallback, useEffect, useMemo, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { currentTurn, type Outcome, type Turn } from "@/lib/advisor/setup";
import { haptics } from "@/services/haptics";
import { useBoardStore } from "@/store/useBoardStore";
import { useAdvice } from "./useAdvice";

const REFUSAL_MS = 4000;

export interface Advisor extends AnalysisRequest, ReturnType<typeof useAdvice> {
  /** By vertex id, for names and score breakdowns. */
  sites: Site[];
  turn: Turn;
  road: number | null;
  /** Why the latest action was not allowed, for a few seconds. */
  refusal: string | null;
  /** Runs a rule on the latest placements, which two quick taps may have moved past the rendered ones. */
  act: (rule: (table: AnalysisRequest) => Outcome) => void;
}

/** The board on the table, its setup so far, and the server's advice on it. */
export function useAdvisor(): Advisor {
  const table = useBoardStore();
  const { board, placements, players } = table;
  const sites = useMemo(() => surveySites(board), [board]);
  const road = useMemo(() => advisedRoad({ board, placements, players }), [board, placements, players]);
  const [refused, setRefused] = useState<{ refusal: string; at: AnalysisRequest["placements"] } | null>(null);

  useEffect(() => {
    if (!refused) return;
    const timer = setTimeout(() => setRefused(null), REFUSAL_MS);
    return () => clearTimeout(timer);
  }, [refused]);

  const act = useCallback<Advisor["act"]>((rule) => {
    const latest = useBoardStore.getState();
    const outcome = rule(latest);
    if ("refusal" in outcome) {
      haptics.refusal();
      AccessibilityInfo.announceForAccessibility(outcome.refusal);
      setRefused({ ...outcome, at: latest.placements });
    } else {
      haptics.tick();
      useBoardStore.setState(outcome);
    }
  }, []);

  return {
    ...useAdvice(table),
    board,
    placements,
    players,
    sites,
    road,
    turn: currentTurn(placements, players),
    refusal: refused?.at === placements ? refused.refusal : null,
    act,
  };
}
