import type { Quota } from "@island/shared";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { api } from "@/store/api";

export const QUOTA_KEY = ["quota"];

export function useQuota(): UseQueryResult<Quota> {
  return useQuery({ queryKey: QUOTA_KEY, queryFn: () => api.quota() });
}
