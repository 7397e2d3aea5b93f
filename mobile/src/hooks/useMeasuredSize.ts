import type { Size } from "@island/shared";
import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** A view's size, and the `onLayout` that measures it. A covered screen is empty on the web, which is ignored. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  return [
    size,
    ({ nativeEvent: { layout } }) => {
      const { width, height } = layout;
      if (width > 0 && height > 0 && (width !== size?.width || height !== size.height))
        setSize({ width, height });
    },
  ];
}
