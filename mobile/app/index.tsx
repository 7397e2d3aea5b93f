import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { HomeScreen } from "@/components/home/HomeScreen";
import { usePrefsStore } from "@/store/usePrefsStore";

export default function BoardRoute(): ReactElement {
  const guideSeen = usePrefsStore((prefs) => prefs.guideSeen);
  return guideSeen ? <HomeScreen /> : <Redirect href="/guide" />;
}
