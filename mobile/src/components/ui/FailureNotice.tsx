import type { ReactElement } from "react";
import { ConnectionError, describeFailure } from "@/lib/failure";
import { Button } from "./Button";
import { Notice } from "./Notice";

/** The one way in which a failed call to the server is shown, "Needs a connection" among them. */
export function FailureNotice({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  return (
    <Notice
      mood="caution"
      icon={error instanceof ConnectionError ? "cloud-offline" : undefined}
      {...describeFailure(error)}
      action={<Button compact label="Retry" onPress={onRetry} />}
    />
  );
}
