import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** When the player last came to this screen, which a phone may have kept open for a week. */
export function useTimeOfOpening(): Date {
  const [time, setTime] = useState(() => new Date());
  useEffect(() => {
    const returning = AppState.addEventListener(
      "change",
      (state) => state === "active" && setTime(new Date()),
    );
    return () => returning.remove();
  }, []);
  return time;
}
