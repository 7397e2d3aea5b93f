import type { Point } from "@island/shared";
import { Group, Text } from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import { useBoardFontStore } from "@/store/useBoardFontStore";
import { centredOrigin } from "./brush";

interface BoardLabelProps {
  text: string;
  at: Point;
  /** In the canvas's current units: tile radii on a board. */
  size: number;
  color: string;
}

/** Skia text, centred on a point. */
export function BoardLabel({ text, at, size, color }: BoardLabelProps): ReactElement | null {
  const font = useBoardFontStore((state) => state.font);
  if (!font) return null;
  return (
    <Group transform={[{ translateX: at.x }, { translateY: at.y }, { scale: size / font.getSize() }]}>
      <Text {...centredOrigin(font, text)} text={text} font={font} color={color} />
    </Group>
  );
}
