import { StyleSheet, type StyleProp, type TextStyle } from "react-native";
import { browserTextScale } from "@/services/browserTextScale";

/** Enlarges text in a browser as a phone does: its size and line height, up to `most` times. */
export function enlarged(style: StyleProp<TextStyle>, most: number): StyleProp<TextStyle> {
  const scale = Math.min(browserTextScale, most);
  if (scale === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}
