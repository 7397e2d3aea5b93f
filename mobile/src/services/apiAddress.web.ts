import Constants from "expo-constants";

/** The configured address, or else the API beside the dev server, or the one that serves this build. */
export function apiAddress(): string {
  const extra = Constants.expoConfig?.extra;
  return extra?.apiUrl || (__DEV__ ? `http://${location.hostname}:${extra?.devApiPort}` : location.origin);
}
