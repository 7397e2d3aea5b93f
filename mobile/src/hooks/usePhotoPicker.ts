import { useState } from "react";
import { holdsWork, lossQuestion, type PickerState } from "@/lib/scan/start";
import { type PhotoSource, pickPhoto } from "@/services/photoPicker";
import { startDraft } from "@/store/scanPhoto";
import { ask } from "@/store/useQuestionStore";
import { useScanDraftStore } from "@/store/useScanDraftStore";

export function usePhotoPicker(): { state: PickerState; pick: (source: PhotoSource) => Promise<void> } {
  const [state, setState] = useState<PickerState>("idle");

  async function pick(source: PhotoSource): Promise<void> {
    const { draft } = useScanDraftStore.getState();
    if (draft && holdsWork(draft) && !(await ask(lossQuestion(draft, "Use a new photo")))) return;
    const picked = await pickPhoto(source).catch((): PickerState =>
      source === "camera" ? "noCamera" : "unreadable",
    );
    if (typeof picked === "string") return setState(picked === "cancelled" ? "idle" : picked);
    setState("opening");
    await startDraft(picked).then(
      () => setState("idle"),
      () => setState("unreadable"),
    );
  }

  return { state, pick };
}
