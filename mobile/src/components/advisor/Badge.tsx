import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { HOUSE, STAR, type PinLook } from "@/lib/advisor/marks";
import type { PieceColour } from "@/lib/advisor/seats";
import { color, corner, pieceColor } from "@/theme";
import { Icon, type IconName } from "../ui/Icon";
import { Txt } from "../ui/Txt";

export interface Paint {
  fill: string;
  ink: string;
  rim: string;
}

/** Shared by the board's pins and the list's badges, so that one is the key to the other. */
export const PIN_PAINT: Record<PinLook, Paint> = {
  lead: { fill: color.accent, ink: color.onAccent, rim: color.card },
  other: { fill: color.accentTint, ink: color.accent, rim: color.accent },
  later: { fill: color.card, ink: color.accent, rim: color.accent },
};

export function seatPaint(colours: readonly PieceColour[], seat: number): Paint {
  return { ...pieceColor[colours[seat - 1]], rim: color.ink };
}

const SIGNS: Partial<Record<string, IconName>> = { [STAR]: "star", [HOUSE]: "home" };

interface BadgeProps {
  paint: Paint;
  label?: string;
  icon?: IconName;
  size?: number;
}

export function Badge({ paint, label = "", icon = SIGNS[label], size = 26 }: BadgeProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: paint.fill, borderColor: paint.rim },
      ]}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.55)} tone={paint.ink} />
      ) : (
        <Txt kind={size > 30 ? "heading" : "label"} tone={paint.ink} maxFontSizeMultiplier={1}>
          {label}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: corner.round, borderWidth: 1.5 },
});
