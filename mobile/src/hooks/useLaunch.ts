import { PlusJakartaSans_500Medium } from "@expo-google-fonts/plus-jakarta-sans/500Medium";
import { PlusJakartaSans_700Bold } from "@expo-google-fonts/plus-jakarta-sans/700Bold";
import { Sora_700Bold } from "@expo-google-fonts/sora/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFont } from "@shopify/react-native-skia";
import { useFonts } from "expo-font";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect } from "react";
import { loadStores, useStorageStatus } from "@/store/storage";
import { useBoardFontStore } from "@/store/useBoardFontStore";

/** Glyphs are laid out large and scaled down, since metrics at a fraction of a pixel are too coarse. */
const BOARD_FONT_SIZE = 100;

void preventAutoHideAsync();

/** Loads the fonts and stored state behind the splash screen. True once there is something to show. */
export function useLaunch(): boolean {
  const [fontsLoaded, fontError] = useFonts({
    Sora_700Bold,
    PlusJakartaSans_500Medium,
    PlusJakartaSans_700Bold,
    ...Ionicons.font,
  });
  const font = useFont(Sora_700Bold, BOARD_FONT_SIZE);
  const storageTried = useStorageStatus(({ opened, fault }) => opened || fault !== null);
  const ready = storageTried && (fontsLoaded || fontError !== null);

  useEffect(() => void loadStores(), []);
  useEffect(() => useBoardFontStore.setState({ font }), [font]);
  useEffect(() => {
    if (ready) void hideAsync();
  }, [ready]);

  return ready;
}
