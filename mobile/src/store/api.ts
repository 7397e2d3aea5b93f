import { QueryClient } from "@tanstack/react-query";
import Constants from "expo-constants";
import { apiAddress } from "@/services/apiAddress";
import { createHttpApi } from "@/services/httpApi";
import { createStandInApi } from "@/services/standInApi";
import { useSessionStore } from "./useSessionStore";

export const usesStandIn = Constants.expoConfig?.extra?.standIn === true;

export const api = usesStandIn
  ? createStandInApi(useSessionStore)
  : createHttpApi(apiAddress(), useSessionStore);

// A failure is shown at once with Retry, where the defaults would pause or retry behind a spinner.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: "always" }, mutations: { networkMode: "always" } },
});

// Nothing fetched for one owner may be shown to the next.
useSessionStore.subscribe((now, before) => {
  if (now.account?.token !== before.account?.token) void queryClient.resetQueries();
});
