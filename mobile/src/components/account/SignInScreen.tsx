import { MIN_PASSWORD_LENGTH, SCAN_ALLOWANCE, type Credentials } from "@island/shared";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { StyleSheet, type TextInput } from "react-native";
import { checkEntry, refusedField, type EntryMode, type FieldErrors } from "@/lib/account/form";
import { goBack } from "@/services/navigation";
import { api } from "@/store/api";
import { forgetEndedAccount, useSessionStore } from "@/store/useSessionStore";
import { color, space } from "@/theme";
import { Button } from "../ui/Button";
import { FailureNotice } from "../ui/FailureNotice";
import { Field } from "../ui/Field";
import { Page } from "../ui/Page";
import { Segmented } from "../ui/Segmented";
import { Txt } from "../ui/Txt";
import { AdoptionNotice } from "./AdoptionNotice";

const MODES = [
  { value: "signin", label: "I have an account" },
  { value: "signup", label: "I'm new here" },
] as const;

export function SignInScreen({ firstMode }: { firstMode: EntryMode }): ReactElement {
  const knownEmail = useSessionStore((sessions) => sessions.ended?.email);
  const [mode, setMode] = useState(firstMode);
  const [typed, setTyped] = useState<Credentials>({ email: knownEmail ?? "", password: "" });
  const [errors, setErrors] = useState<FieldErrors>({});
  const [passwordShown, setPasswordShown] = useState(false);
  const passwordInput = useRef<TextInput>(null);
  const isNew = mode === "signup";
  const action = isNew ? "Create account" : "Sign in";
  const entry = useMutation({
    mutationFn: (credentials: Credentials) => (isNew ? api.signUp(credentials) : api.signIn(credentials)),
    onError: (error) => setErrors(refusedField(error) ?? {}),
    // The password is among its variables.
    gcTime: 0,
  });

  useEffect(forgetEndedAccount, []);

  function submit(): void {
    const checked = checkEntry(mode, typed);
    setErrors(checked.errors);
    if (checked.credentials && !entry.isPending) entry.mutate(checked.credentials, { onSuccess: goBack });
  }

  function edit(field: keyof Credentials, text: string): void {
    setTyped((before) => ({ ...before, [field]: text }));
    setErrors((before) => ({ ...before, [field]: undefined }));
  }

  function switchMode(next: EntryMode): void {
    setMode(next);
    setErrors({});
    if (entry.isError) entry.reset();
  }

  return (
    <Page
      title={action}
      footer={
        <>
          {entry.error && !refusedField(entry.error) && (
            <FailureNotice error={entry.error} onRetry={submit} />
          )}
          <Button label={action} busy={entry.isPending} onPress={submit} />
        </>
      }
    >
      <Segmented label="Account" choices={MODES} value={mode} onChange={switchMode} />
      <Field
        label="Email"
        value={typed.email}
        error={errors.email}
        onChangeText={(text) => edit("email", text)}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <Field
        ref={passwordInput}
        label="Password"
        value={typed.password}
        error={errors.password}
        onChangeText={(text) => edit("password", text)}
        placeholder={isNew ? `${MIN_PASSWORD_LENGTH}+ characters` : undefined}
        secureTextEntry={!passwordShown}
        autoComplete={isNew ? "new-password" : "current-password"}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button
        label={passwordShown ? "Hide password" : "Show password"}
        icon={passwordShown ? "eye-off-outline" : "eye-outline"}
        look="plain"
        compact
        onPress={() => setPasswordShown(!passwordShown)}
        style={styles.reveal}
      />
      <AdoptionNotice />
      {isNew && (
        <Txt tone={color.muted}>
          An account is free. It gets {SCAN_ALLOWANCE.account} photo scans a month and keeps your codes on any
          phone. We send no email, so a lost password cannot be reset.
        </Txt>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ reveal: { alignSelf: "flex-end", marginVertical: -space.sm } });
