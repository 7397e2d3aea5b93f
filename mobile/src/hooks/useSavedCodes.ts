import type { MapCode } from "@island/shared";
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { api, queryClient } from "@/store/api";

const CODES_KEY = ["codes"];

export function useSavedCodes(): UseQueryResult<MapCode[]> {
  return useQuery({ queryKey: CODES_KEY, queryFn: () => api.myCodes() });
}

export function useCodeDeletion(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (code: string) => api.deleteCode(code),
    onSuccess: (_, deleted) =>
      queryClient.setQueryData<MapCode[]>(CODES_KEY, (codes) =>
        codes?.filter(({ code }) => code !== deleted),
      ),
    // The code may have gone already, from another phone or with its reply lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: CODES_KEY }),
  });
}
