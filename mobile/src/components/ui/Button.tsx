import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useTextScale } from "@/hooks/useTextScale";
import { color, corner, largeText, space } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Touch, type TouchProps } from "./Touch";
import { Txt } from "./Txt";

const LOOKS = {
  primary: { fill: color.accent, ink: color.onAccent },
  secondary: { fill: color.accentTint, ink: color.accent },
  plain: { fill: "transparent", ink: color.accent },
  danger: { fill: color.dangerTint, ink: color.danger },
};

interface ButtonProps extends Omit<TouchProps, "children"> {
  look?: keyof typeof LOOKS;
  /** Decoration, which gives its room to large text. */
  icon?: IconName;
  busy?: boolean;
  compact?: boolean;
}

export function Button({
  look = "primary",
  icon,
  busy,
  compact,
  disabled,
  style,
  ...touch
}: ButtonProps): ReactElement {
  const { fill, ink } = LOOKS[look];
  const hasRoom = useTextScale() < largeText;
  return (
    <Touch
      {...touch}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, !compact && styles.full, { backgroundColor: fill }, style]}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && hasRoom && <Icon name={icon} tone={ink} />
      )}
      <Txt kind="strong" tone={ink} centred style={styles.label}>
        {touch.label}
      </Txt>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.md,
  },
  full: { minHeight: 52, paddingHorizontal: space.lg, borderRadius: corner.lg },
  label: { flexShrink: 1 },
});
