import type { ReactElement, Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { color, corner, face, space, textGrowth } from "@/theme";
import { enlarged } from "./enlarged";
import { Status } from "./Status";
import { Txt } from "./Txt";

interface FieldProps extends TextInputProps {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function Field({ label, error, style, ...input }: FieldProps): ReactElement {
  const growth = input.maxFontSizeMultiplier ?? textGrowth.body;
  return (
    <View style={styles.field}>
      <Txt kind="label">{label}</Txt>
      <TextInput
        aria-label={label}
        placeholderTextColor={color.muted}
        {...input}
        maxFontSizeMultiplier={growth}
        style={enlarged([styles.input, error ? styles.wrong : null, style], growth)}
      />
      {error ? (
        <Status role="alert" says={error}>
          <Txt kind="label" tone={color.danger}>
            {error}
          </Txt>
        </Status>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: 52,
    paddingHorizontal: space.lg,
    borderRadius: corner.md,
    borderWidth: 1.5,
    borderColor: color.line,
    outlineColor: color.accent,
    backgroundColor: color.card,
    color: color.ink,
    fontFamily: face.body,
    fontSize: 16,
  },
  wrong: { borderColor: color.danger, outlineColor: color.danger },
});
