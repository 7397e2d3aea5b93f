import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { color, corner, shadow } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Touch, type TouchProps } from "./Touch";

interface IconButtonProps extends Omit<TouchProps, "children"> {
  icon: IconName;
  tone?: string;
}

export function IconButton({ icon, tone, style, ...touch }: IconButtonProps): ReactElement {
  return (
    <Touch {...touch} style={[styles.disc, style]}>
      <Icon name={icon} tone={tone} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.round,
    backgroundColor: color.card,
    ...shadow.resting,
  },
});
