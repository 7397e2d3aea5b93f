import type { AnalysisRequest } from "@island/shared";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { survivingAdvice, type Advice, type Reply } from "@/lib/advisor/advice";
import { api } from "@/store/api";

export interface AdviceState {
  advice: Advice;
  /** Nothing has come yet for the latest placement. */
  waiting: boolean;
  error: Error | null;
  retry: () => void;
}

/** Asks the server after every change. Each reply is filed under its own request, so a late one replaces nothing. */
export function useAdvice({ board, placements, players }: AnalysisRequest): AdviceState {
  const client = useQueryClient();
  const { data, error, isPending, refetch } = useQuery({
    queryKey: ["analysis", board, players, placements],
    queryFn: async ({ signal }): Promise<Reply> => ({
      asked: { placements, players },
      result: await api.analyse({ board, placements, players }, signal),
    }),
    // Earlier replies must outlast a setup that goes on without a connection.
    gcTime: Infinity,
    refetchOnWindowFocus: ({ state }) => state.status === "error",
  });
  const advice = useMemo(() => {
    if (data) return data.result;
    const filed = client.getQueriesData<Reply>({ queryKey: ["analysis", board] });
    const replies = filed.flatMap(([, reply]) => reply ?? []);
    return survivingAdvice(replies, { placements, players }, !isPending);
  }, [client, data, isPending, board, placements, players]);
  return useMemo(
    () => ({ advice, waiting: isPending, error, retry: () => void refetch() }),
    [advice, isPending, error, refetch],
  );
}
