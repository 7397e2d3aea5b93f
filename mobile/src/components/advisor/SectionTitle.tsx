import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme";
import { Txt } from "../ui/Txt";
import { Line } from "./Row";

interface SectionTitleProps {
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function SectionTitle({ title, hint, children }: SectionTitleProps): ReactElement {
  return (
    <Line style={styles.line}>
      <Txt kind="overline">{title}</Txt>
      {children}
      {hint && (
        <Txt kind="caption" style={styles.hint}>
          {hint}
        </Txt>
      )}
    </Line>
  );
}

const styles = StyleSheet.create({
  line: { paddingTop: space.xs, paddingHorizontal: space.xs },
  hint: { marginLeft: "auto" },
});
