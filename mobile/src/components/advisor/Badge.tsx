import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SUGGESTED, type PinLook } from "@/lib/advisor/marks";
import { color, corner, seatColor } from "@/theme";
import { Icon, type IconName } from "../ui/Icon";
import { Txt } from "../ui/Txt";

interface Paint {
  fill: string;
  ink: string;
  rim: string;
}

/** Shared by the board's pins and the list's badges, so that one is the key to the other. */
export const PIN_PAINT: Record<PinLook, Paint> = {
  rank: { fill: color.ink, ink: color.onAccent, rim: color.card },
  lead: { fill: color.accent, ink: color.onAccent, rim: color.card },
  later: { fill: color.card, ink: color.accent, rim: color.accent },
  gone: { fill: color.muted, ink: color.onAccent, rim: color.card },
};

export function seatPaint(seat: number): Paint {
  return { ...seatColor[seat], rim: color.ink };
}

interface BadgeProps {
  paint: Paint;
  label?: string;
  icon?: IconName;
  size?: number;
}

export function Badge({
  paint,
  label,
  icon = label === SUGGESTED ? "star" : undefined,
  size = 28,
}: BadgeProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: paint.fill, borderColor: paint.rim },
      ]}
    >
      {icon ? (
        <Icon name={icon} size={size / 2} tone={paint.ink} />
      ) : (
        <Txt kind={size > 30 ? "heading" : "label"} tone={paint.ink} allowFontScaling={false}>
          {label}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: corner.round, borderWidth: 1.5 },
});
