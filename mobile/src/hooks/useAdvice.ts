import type { AnalysisRequest } from "@island/shared";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { bridgingAdvice, freshAdvice, NO_ADVICE, type Advice, type Reply } from "@/lib/advisor/advice";
import { api } from "@/store/api";

interface AdviceState {
  advice: Advice;
  /** Nothing has come yet for the latest placement. */
  waiting: boolean;
  error: Error | null;
  retry: () => void;
}

/** Asks the server after every change. Each reply is filed under its own request, so a late one replaces nothing. */
export function useAdvice(request: AnalysisRequest): AdviceState {
  const { board, placements, players } = request;
  const { data, error, isPending, isPlaceholderData, refetch } = useQuery({
    queryKey: ["analysis", board.id, board, placements, players],
    queryFn: async ({ signal }): Promise<Reply> => ({
      asked: { placements, players },
      result: await api.analyse({ board, placements, players }, signal),
    }),
    placeholderData: (previous, query) => (query?.queryKey[1] === board.id ? previous : undefined),
  });
  const advice = useMemo(() => {
    if (!data) return NO_ADVICE;
    return isPlaceholderData ? bridgingAdvice(data, { placements, players }) : freshAdvice(data.result);
  }, [data, isPlaceholderData, placements, players]);
  return { advice, waiting: isPending || isPlaceholderData, error, retry: () => void refetch() };
}
