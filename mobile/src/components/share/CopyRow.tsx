import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTextScale } from "@/hooks/useTextScale";
import { color, largeText, space, type textStyle } from "@/theme";
import { Button } from "../ui/Button";
import { Status } from "../ui/Status";
import { Txt } from "../ui/Txt";

const CONFIRMATION_MS = 2000;

interface CopyRowProps {
  name: "code" | "link";
  text: string;
  kind: keyof typeof textStyle;
}

export function CopyRow({ name, text, kind }: CopyRowProps): ReactElement {
  const {
    mutate: copy,
    reset,
    data: copied,
    isError,
  } = useMutation({ mutationFn: () => setStringAsync(text) });
  const stacked = useTextScale() >= largeText;
  useEffect(() => {
    if (!copied) return;
    const timer = setTimeout(reset, CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [copied, reset]);

  return (
    <View style={stacked ? styles.stack : styles.row}>
      <View style={!stacked && styles.words}>
        <Txt kind="overline">{name}</Txt>
        <Txt kind={kind} tone={color.ink} selectable testID={`shared-${name}`}>
          {text}
        </Txt>
        {(isError || copied === false) && (
          <Status says="Not copied">
            <Txt kind="label" tone={color.danger}>
              Not copied. Hold the {name} to select it.
            </Txt>
          </Status>
        )}
      </View>
      <Status says={copied ? "Copied" : ""}>
        <Button
          label={copied ? "Copied" : `Copy ${name}`}
          look="secondary"
          compact
          onPress={() => copy()}
          style={styles.button}
        />
      </Status>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  stack: { gap: space.sm },
  words: { flex: 1 },
  button: { minWidth: 108 },
});
