import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTextScale } from "@/hooks/useTextScale";
import { color, corner, largeText, space } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Status } from "./Status";
import { Txt } from "./Txt";

const MOODS = {
  info: { tint: color.accentTint, ink: color.accent, icon: "information-circle" },
  good: { tint: color.goodTint, ink: color.good, icon: "checkmark-circle" },
  caution: { tint: color.cautionTint, ink: color.caution, icon: "alert-circle" },
  danger: { tint: color.dangerTint, ink: color.danger, icon: "close-circle" },
} as const;

interface NoticeProps {
  mood?: keyof typeof MOODS;
  icon?: IconName;
  title: string;
  message?: string;
  /** One compact button, at the right, or below large text. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Notice({ mood = "info", icon, title, message, action, children }: NoticeProps): ReactElement {
  const { tint, ink, icon: moodIcon } = MOODS[mood];
  const stacked = useTextScale() >= largeText;
  return (
    <Status
      role={mood === "danger" ? "alert" : "status"}
      says={message ? `${title}. ${message}` : title}
      style={[styles.notice, { backgroundColor: tint }]}
    >
      {!stacked && <Icon name={icon ?? moodIcon} tone={ink} size={22} />}
      <View style={styles.words}>
        <Txt kind="strong" tone={ink}>
          {title}
        </Txt>
        {message && (
          <Txt kind="caption" tone={color.ink}>
            {message}
          </Txt>
        )}
        {children}
        {stacked && action && <View style={styles.below}>{action}</View>}
      </View>
      {!stacked && action}
    </Status>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
    borderRadius: corner.md,
  },
  words: { flex: 1 },
  below: { alignItems: "flex-start", marginTop: space.sm },
});
