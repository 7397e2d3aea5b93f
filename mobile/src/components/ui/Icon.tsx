import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { color } from "@/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration: the control around it carries the label. */
export function Icon({
  name,
  size = 20,
  tone = color.ink,
}: {
  name: IconName;
  size?: number;
  tone?: string;
}): ReactElement {
  return <Ionicons name={name} size={size} color={tone} aria-hidden />;
}
