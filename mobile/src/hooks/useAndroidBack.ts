import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Takes over Android's Back button while `active`. The latest to become active goes first. */
export function useAndroidBack(active: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!active) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [active]);
}
