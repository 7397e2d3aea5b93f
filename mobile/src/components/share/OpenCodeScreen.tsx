import { useEffect, useState, type ReactElement } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { showSharedBoard, useCodeLookup } from "@/hooks/useSharedBoards";
import { CODE_HINT, codeFault } from "@/lib/share/opening";
import { color, face, textGrowth } from "@/theme";
import { Button } from "../ui/Button";
import { FailureNotice } from "../ui/FailureNotice";
import { Field } from "../ui/Field";
import { Page } from "../ui/Page";
import { Txt } from "../ui/Txt";

// Given per call, so that a reply which comes after the player has left replaces no board.
const WHILE_OPEN = { onSuccess: showSharedBoard };

/** A code that came in a link is opened at once. */
export function OpenCodeScreen({ linkedCode }: { linkedCode?: string }): ReactElement {
  const [typed, setTyped] = useState(linkedCode ?? "");
  const { mutate: lookUp, reset, error, variables, isPending } = useCodeLookup();
  const fault = codeFault(error, variables);

  useEffect(() => {
    if (linkedCode) lookUp(linkedCode, WHILE_OPEN);
  }, [linkedCode, lookUp]);

  function open(text = typed): void {
    // The keyboard would cover the choices or the failure that may follow.
    Keyboard.dismiss();
    setTyped(text);
    lookUp(text, WHILE_OPEN);
  }

  return (
    <Page
      title="Open code"
      footer={
        <>
          {error && !fault && <FailureNotice error={error} onRetry={open} />}
          <Button label="Open board" busy={isPending} onPress={open} />
        </>
      }
    >
      <Field
        label="Map code"
        value={typed}
        error={fault?.message}
        onChangeText={(text) => {
          setTyped(text);
          reset();
        }}
        autoFocus={!linkedCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => open()}
        maxFontSizeMultiplier={textGrowth.title}
        style={styles.code}
      />
      {fault?.choices.map((code) => (
        <Button key={code} label={`Open ${code}`} look="secondary" compact onPress={() => open(code)} />
      ))}
      <Txt tone={color.muted}>{CODE_HINT}</Txt>
    </Page>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 60, fontFamily: face.display, fontSize: 22, letterSpacing: 2 },
});
