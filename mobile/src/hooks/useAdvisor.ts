import { surveySites, type Board, type Placement, type Site } from "@island/shared";
import { useCallback, useEffect, useMemo, useState } from "react";
import { refusalCaption } from "@/lib/advisor/captions";
import { seatingFor } from "@/lib/advisor/seats";
import { currentTurn, type Outcome, type Refusal, type Setup } from "@/lib/advisor/setup";
import type { Situation } from "@/lib/advisor/situation";
import { haptics } from "@/services/haptics";
import { useBoardStore } from "@/store/useBoardStore";
import { useSeatStore } from "@/store/useSeatStore";
import { useAdvice, type AdviceState } from "./useAdvice";

const REFUSAL_MS = 4000;

export interface Advisor extends Situation, AdviceState {
  board: Board;
  /** By vertex id, for the spots' names. */
  sites: Site[];
  /** Why the latest action was not allowed, for a few seconds. */
  refusal: string | null;
  /** Runs a rule on the latest placements, which two quick taps may have moved past the rendered ones. */
  act: (rule: (setup: Setup) => Outcome) => void;
}

/** The board on the table, its setup so far, and the server's advice on it. */
export function useAdvisor(): Advisor {
  const table = useBoardStore();
  const { board, placements, players } = table;
  const seats = useSeatStore();
  const answer = useAdvice(table);
  const sites = useMemo(() => surveySites(board), [board]);
  const [refused, setRefused] = useState<{ refusal: Refusal; at: Placement[] } | null>(null);

  useEffect(() => {
    if (!refused) return;
    const timer = setTimeout(() => setRefused(null), REFUSAL_MS);
    return () => clearTimeout(timer);
  }, [refused]);

  const act = useCallback<Advisor["act"]>((rule) => {
    const latest = useBoardStore.getState();
    const outcome = rule(latest);
    if ("why" in outcome) {
      haptics.refusal();
      setRefused({ refusal: outcome, at: latest.placements });
    } else {
      haptics.tick();
      useBoardStore.setState(outcome);
    }
  }, []);

  return useMemo(() => {
    const seating = seatingFor(players, seats);
    return {
      ...answer,
      board,
      placements,
      players,
      seating,
      sites,
      turn: currentTurn(placements, players),
      refusal: refused?.at === placements ? refusalCaption(refused.refusal, seating) : null,
      act,
    };
  }, [answer, board, placements, players, seats, sites, refused, act]);
}
