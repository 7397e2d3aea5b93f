import { layoutKey } from "@island/shared";
import { useEffect, type ReactElement } from "react";
import { useConfirmation } from "@/hooks/useConfirmation";
import type { Question } from "@/lib/question";
import { isEdited } from "@/lib/scan/edits";
import { goBack } from "@/services/navigation";
import { confirmCorrection } from "@/store/confirmActions";
import { useBoardStore } from "@/store/useBoardStore";
import { restartCorrection, useCorrectionStore } from "@/store/useCorrectionStore";
import { ask } from "@/store/useQuestionStore";
import { BoardEditor } from "./BoardEditor";

const DISCARD: Question = {
  title: "Discard your changes?",
  message: "The board stays as it was. To keep them, continue to Confirm.",
  confirm: "Discard",
  destructive: true,
};

async function leave(): Promise<void> {
  if (isEdited(useCorrectionStore.getState()) && !(await ask(DISCARD))) return;
  restartCorrection();
  goBack();
}

/** Corrects the present board, which changes only at Confirm. */
export function CorrectionScreen(): ReactElement | null {
  const board = useBoardStore((table) => table.board);
  const photo = useBoardStore((table) => table.photo);
  const step = useCorrectionStore((correction) => correction.step);
  // The stored changes may be to an earlier board, and a shared link can put another on the table meanwhile.
  const outdated = useCorrectionStore(({ original }) => original !== layoutKey(board));
  const { confirmed, confirm } = useConfirmation(confirmCorrection);
  useEffect(() => {
    if (outdated) restartCorrection();
  }, [outdated]);
  if (confirmed || outdated) return null;

  return (
    <BoardEditor
      store={useCorrectionStore}
      photo={photo}
      verb="Correct"
      step={step}
      onStep={(next) => useCorrectionStore.setState({ step: next })}
      onLeave={() => void leave()}
      onConfirm={confirm}
    />
  );
}
