import { nextCodesCursor, type MapCode } from "@island/shared";
import {
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from "@tanstack/react-query";
import { isRefusal } from "@/lib/failure";
import { api, queryClient } from "@/store/api";

const CODES_KEY = ["codes"];

interface CodesPage {
  codes: MapCode[];
  next: string | undefined;
}

export function useSavedCodes(enabled = true): UseInfiniteQueryResult<MapCode[]> {
  return useInfiniteQuery({
    queryKey: CODES_KEY,
    enabled,
    initialPageParam: undefined as CodesPage["next"],
    async queryFn({ pageParam }): Promise<CodesPage> {
      const codes = await api.myCodes(pageParam);
      return { codes, next: nextCodesCursor(codes) };
    },
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ codes }) => codes),
  });
}

export function useCodeDeletion(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (code: string) =>
      api.deleteCode(code).catch((error) => {
        // It has gone already: from another phone, or with its reply lost.
        if (!isRefusal(error, "not_found")) throw error;
      }),
    onSuccess: (_, deleted) =>
      queryClient.setQueryData<InfiniteData<CodesPage>>(
        CODES_KEY,
        (list) =>
          list && {
            ...list,
            pages: list.pages.map(({ codes, next }) => ({
              codes: codes.filter(({ code }) => code !== deleted),
              next,
            })),
          },
      ),
  });
}
