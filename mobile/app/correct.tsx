import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { CorrectionScreen } from "@/components/scan/CorrectionScreen";

export default function CorrectRoute(): ReactElement {
  return (
    <>
      {/* The swipe that leaves a screen on iOS would drop the changes unasked. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <CorrectionScreen />
    </>
  );
}
