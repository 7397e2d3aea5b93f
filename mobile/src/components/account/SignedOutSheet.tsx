import { router } from "expo-router";
import type { ReactElement } from "react";
import { forgetEndedAccount, useSessionStore } from "@/store/useSessionStore";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { Txt } from "../ui/Txt";

/** Says once that the server no longer knows the account. Sign in closes it, and takes over the email. */
export function SignedOutSheet(): ReactElement | null {
  const ended = useSessionStore((sessions) => sessions.ended);
  if (ended?.cause !== "revoked") return null;
  return (
    <Sheet
      title="You were signed out"
      onClose={forgetEndedAccount}
      footer={
        <>
          <Button label="Go on as a guest" onPress={forgetEndedAccount} />
          <Button label="Sign in again" look="secondary" onPress={() => router.push("/sign-in")} />
        </>
      }
    >
      <Txt>
        The account {ended.email} was deleted, or its sign-in has ended. Your boards are still here, and
        analysis and sharing work without an account.
      </Txt>
    </Sheet>
  );
}
