import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { Size } from "@/lib/board/viewport";

/** A view's size once it is laid out, and the `onLayout` that measures it. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen measures as empty on the web, and should keep what it shows.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }
  return [size, onLayout];
}
