import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { color, textStyle } from "@/theme";

interface TxtProps extends TextProps {
  kind?: keyof typeof textStyle;
  tone?: string;
  centred?: boolean;
}

export function Txt({ kind = "body", tone, centred, style, ...rest }: TxtProps): ReactElement {
  const quiet = kind === "caption" || kind === "overline";
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      {...rest}
      style={[
        textStyle[kind],
        { color: tone ?? (quiet ? color.muted : color.ink) },
        centred && { textAlign: "center" },
        style,
      ]}
    />
  );
}
