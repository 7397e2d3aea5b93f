import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { color, textGrowth, textStyle } from "@/theme";
import { enlarged } from "./enlarged";

interface TxtProps extends TextProps {
  kind?: keyof typeof textStyle;
  tone?: string;
  centred?: boolean;
}

export function Txt({ kind = "body", tone, centred, style, ...rest }: TxtProps): ReactElement {
  const quiet = kind === "caption" || kind === "overline";
  const growth = rest.maxFontSizeMultiplier ?? textGrowth[kind];
  return (
    <Text
      {...rest}
      maxFontSizeMultiplier={growth}
      style={enlarged(
        [
          textStyle[kind],
          { color: tone ?? (quiet ? color.muted : color.ink) },
          centred && { textAlign: "center" },
          style,
        ],
        growth,
      )}
    />
  );
}
