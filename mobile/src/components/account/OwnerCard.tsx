import { SCAN_ALLOWANCE } from "@island/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { api } from "@/store/api";
import { color } from "@/theme";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Txt } from "../ui/Txt";

export function OwnerCard({ email }: { email?: string }): ReactElement {
  if (email) {
    return (
      <Card>
        <View>
          <Txt kind="overline">Signed in as</Txt>
          <Txt kind="heading">{email}</Txt>
        </View>
        <Button label="Sign out" look="secondary" compact onPress={() => api.signOut()} />
      </Card>
    );
  }
  return (
    <Card>
      <View>
        <Txt kind="heading">Playing as a guest</Txt>
        <Txt tone={color.muted}>
          A free account gets {SCAN_ALLOWANCE.account} scans a month and keeps your codes on any phone.
        </Txt>
      </View>
      <Button label="Create account" compact onPress={() => router.push("/sign-in?mode=signup")} />
      <Button label="Sign in" look="secondary" compact onPress={() => router.push("/sign-in")} />
    </Card>
  );
}
