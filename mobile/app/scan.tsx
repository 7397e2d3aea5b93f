import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { ScanScreen } from "@/components/scan/ScanScreen";

export default function ScanRoute(): ReactElement {
  return (
    <>
      {/* The swipe that leaves a screen on iOS would take over a handle's drag. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ScanScreen />
    </>
  );
}
