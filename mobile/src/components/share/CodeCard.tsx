import type { SavedCode } from "@island/shared";
import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTextScale } from "@/hooks/useTextScale";
import { color, largeText, space } from "@/theme";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Notice } from "../ui/Notice";
import { Status } from "../ui/Status";
import { Txt } from "../ui/Txt";

const CONFIRMATION_MS = 2000;

export function CodeCard({ saved: { code, url } }: { saved: SavedCode }): ReactElement {
  const stacked = useTextScale() >= largeText;
  const copy = useMutation({ mutationFn: (text: string) => setStringAsync(text) });
  const { reset } = copy;
  const copied = copy.data ? copy.variables : null;

  useEffect(() => {
    if (!copied) return;
    const timer = setTimeout(reset, CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [copied, reset]);

  return (
    <Card>
      <View>
        <Status says={`The code is ${[...code].join(" ")}`}>
          <Txt kind="display" centred selectable testID="shared-code">
            {code}
          </Txt>
        </Status>
        <Txt kind="caption" tone={color.ink} centred selectable testID="shared-link">
          {url}
        </Txt>
      </View>
      <Status says={copied ? "Copied" : ""} style={[styles.buttons, !stacked && styles.row]}>
        {Object.entries({ code, link: url }).map(([name, text]) => (
          <Button
            key={name}
            label={copied === text ? "Copied" : `Copy ${name}`}
            look="secondary"
            compact
            onPress={() => copy.mutate(text)}
            style={!stacked && styles.half}
          />
        ))}
      </Status>
      {(copy.isError || copy.data === false) && (
        <Notice mood="caution" title="Not copied" message="Hold the code or the link to select it." />
      )}
      <Txt kind="caption" centred>
        Friends tap the link, or type the code under Menu, Open code.
      </Txt>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: space.sm },
  row: { flexDirection: "row" },
  half: { flex: 1 },
});
