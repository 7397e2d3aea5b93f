import Constants from "expo-constants";

/** The configured address, or else the API beside the dev server that a phone loaded the app from. */
export function apiAddress(): string {
  const { extra, hostUri = "localhost" } = Constants.expoConfig ?? {};
  return extra?.apiUrl || `http://${hostUri.replace(/:\d+$/, "")}:${extra?.devApiPort}`;
}
