import type { Quota } from "@island/shared";
import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { api } from "@/store/api";

export const QUOTA_KEY = ["quota"];
export const quotaQuery = queryOptions({ queryKey: QUOTA_KEY, queryFn: () => api.quota() });

export function useQuota(): UseQueryResult<Quota> {
  return useQuery(quotaQuery);
}
