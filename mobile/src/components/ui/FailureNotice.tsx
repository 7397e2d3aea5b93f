import { router } from "expo-router";
import type { ReactElement } from "react";
import { useSessionChangedSince } from "@/hooks/useSessionChangedSince";
import { ConnectionError, describeFailure } from "@/lib/failure";
import { Button } from "./Button";
import { Notice } from "./Notice";

/** The one way in which a failed call to the server is shown, "Needs a connection" among them. */
export function FailureNotice({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { title, message, remedy } = describeFailure(error);
  const sessionChanged = useSessionChangedSince(error);
  if (remedy === "signIn" && sessionChanged)
    return <Notice title="Ready to try again" action={<Button compact label="Retry" onPress={onRetry} />} />;
  return (
    <Notice
      mood="caution"
      icon={error instanceof ConnectionError ? "cloud-offline" : undefined}
      title={title}
      message={message}
      action={
        remedy === "signIn" ? (
          <Button compact label="Sign in" onPress={() => router.push("/sign-in")} />
        ) : (
          <Button compact label="Retry" onPress={onRetry} />
        )
      }
    />
  );
}
