import type { SkFont } from "@shopify/react-native-skia";
import { create } from "zustand";

/** A store and not a context, because contexts do not reach into a Skia canvas. Set before any screen shows. */
export const useBoardFontStore = create<{ font: SkFont | null }>(() => ({ font: null }));
