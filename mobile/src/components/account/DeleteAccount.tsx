import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { api } from "@/store/api";
import { ask } from "@/store/useQuestionStore";
import { Button } from "../ui/Button";
import { FailureNotice } from "../ui/FailureNotice";

export function DeleteAccount(): ReactElement {
  const deletion = useMutation({ mutationFn: () => api.deleteAccount() });

  async function confirmDeletion(): Promise<void> {
    const agreed = await ask({
      title: "Delete your account?",
      message:
        "This removes your account, its saved codes and its scans for good, an unfinished one too. Links that you shared will stop working. Recent boards stay on this phone.",
      confirm: "Delete for good",
      destructive: true,
    });
    if (agreed) deletion.mutate();
  }

  return (
    <>
      {deletion.error && <FailureNotice error={deletion.error} onRetry={deletion.mutate} />}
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
