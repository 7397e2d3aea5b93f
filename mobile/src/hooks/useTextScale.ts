import { useWindowDimensions } from "react-native";
import { browserTextScale } from "@/services/browserTextScale";

/** The player's text size, 2 at 200%, for a layout that must change to hold large text. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale * browserTextScale;
}
