import { SCAN_ALLOWANCE } from "@island/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { signOut } from "@/store/outbox";
import { color } from "@/theme";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Status } from "../ui/Status";
import { Txt } from "../ui/Txt";

export function OwnerCard({ email }: { email?: string }): ReactElement {
  if (email) {
    return (
      <Card>
        <Status says={`Signed in as ${email}`}>
          <Txt kind="overline">Signed in as</Txt>
          <Txt kind="strong">{email}</Txt>
        </Status>
        <Button label="Sign out" look="secondary" compact onPress={signOut} />
      </Card>
    );
  }
  return (
    <Card>
      <Status says="Playing as a guest">
        <Txt kind="heading">Playing as a guest</Txt>
        <Txt tone={color.muted}>
          A free account gets {SCAN_ALLOWANCE.account} scans a month and keeps your codes on any phone.
        </Txt>
      </Status>
      <Button label="Create account" compact onPress={() => router.push("/sign-in?mode=signup")} />
      <Button label="Sign in" look="secondary" compact onPress={() => router.push("/sign-in")} />
    </Card>
  );
}
