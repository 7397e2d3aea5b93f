import { Redirect } from "expo-router";
import { useState, type ReactElement } from "react";
import { HomeScreen } from "@/components/home/HomeScreen";
import { useBoardStore } from "@/store/useBoardStore";
import { usePrefsStore } from "@/store/usePrefsStore";

export default function BoardRoute(): ReactElement {
  const guideSeen = usePrefsStore((prefs) => prefs.guideSeen);
  // The guide's sample island would be taken for the friend's board, so the guide waits for a later launch.
  const [cameByLink] = useState(() => useBoardStore.getState().board.source === "code");
  return guideSeen || cameByLink ? <HomeScreen /> : <Redirect href="/guide" />;
}
