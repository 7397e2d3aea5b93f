import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { QuestionSheet } from "@/components/ui/QuestionSheet";
import { SaveFailureSheet } from "@/components/ui/SaveFailureSheet";
import { useLaunch } from "@/hooks/useLaunch";
import { usePendingPhoto } from "@/hooks/usePendingPhoto";
import { queryClient } from "@/store/api";
import { color } from "@/theme";

export default function RootLayout(): ReactElement | null {
  const ready = useLaunch();
  usePendingPhoto(ready);
  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="dark" />
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: color.page } }} />
        <QuestionSheet />
        <SaveFailureSheet />
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
