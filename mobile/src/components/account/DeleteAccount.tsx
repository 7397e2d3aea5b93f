import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { api } from "@/store/api";
import { ask } from "@/store/useQuestionStore";
import { Button } from "../ui/Button";
import { FailureNotice } from "../ui/FailureNotice";

export function DeleteAccount({ onDeleted }: { onDeleted: () => void }): ReactElement {
  const deletion = useMutation({ mutationFn: () => api.deleteAccount(), onSuccess: onDeleted });

  async function confirmDeletion(): Promise<void> {
    const agreed = await ask({
      title: "Delete your account?",
      message:
        "This removes your account, its saved codes and its scans for good. Links that you shared will stop working.",
      confirm: "Delete for good",
      destructive: true,
    });
    if (agreed) deletion.mutate();
  }

  return (
    <>
      {deletion.error && <FailureNotice error={deletion.error} onRetry={confirmDeletion} />}
      <Button
        label="Delete account"
        look="danger"
        compact
        busy={deletion.isPending}
        onPress={confirmDeletion}
      />
    </>
  );
}
