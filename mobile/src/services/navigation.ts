import { router } from "expo-router";

/** Returns to the Board that is already open, or opens it when the app was started by a link. */
export function goToBoard(): void {
  router.dismissTo("/");
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
