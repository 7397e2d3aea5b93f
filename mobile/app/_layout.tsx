import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SignedOutSheet } from "@/components/account/SignedOutSheet";
import { QuestionSheet } from "@/components/ui/QuestionSheet";
import { StorageFaultSheet } from "@/components/ui/StorageFaultSheet";
import { useLaunch } from "@/hooks/useLaunch";
import { usePendingPhoto } from "@/hooks/usePendingPhoto";
import { useUpkeep } from "@/hooks/useUpkeep";
import { queryClient } from "@/store/api";
import { useStorageStatus } from "@/store/storage";
import { color } from "@/theme";

const SCREEN_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: color.page },
  // Since iOS 26 a swipe anywhere goes back, which would take drags from the board and the handles.
  fullScreenGestureEnabled: false,
};

export default function RootLayout(): ReactElement | null {
  const launched = useLaunch();
  const { opened, fault } = useStorageStatus();
  useUpkeep(opened);
  usePendingPhoto(launched && opened);
  if (!launched) return null;
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="dark" />
        {opened && (
          <>
            <Stack screenOptions={SCREEN_OPTIONS} />
            <QuestionSheet />
            <SignedOutSheet />
          </>
        )}
        {fault && <StorageFaultSheet fault={fault} />}
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
