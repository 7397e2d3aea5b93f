import { useState, type ReactElement } from "react";
import { createStore } from "zustand";
import { useConfirmation } from "@/hooks/useConfirmation";
import type { Question } from "@/lib/question";
import { editsOfLayout, isEdited } from "@/lib/scan/edits";
import type { EditStep } from "@/lib/scan/steps";
import { goBack } from "@/services/navigation";
import { correctBoard, useBoardStore } from "@/store/useBoardStore";
import { ask } from "@/store/useQuestionStore";
import { BoardEditor } from "./BoardEditor";
import type { Editor } from "./edit/EditPage";

const DISCARD: Question = {
  title: "Discard your changes?",
  message: "The board stays as it was. To keep them, continue to Confirm.",
  confirm: "Discard",
  destructive: true,
};

/** Corrects the present board, which changes only at Confirm. */
export function CorrectionScreen(): ReactElement | null {
  const board = useBoardStore((table) => table.board);
  const { confirmed, confirm } = useConfirmation(correctBoard);
  if (confirmed) return null;
  // A shared link can put another board on the table meanwhile.
  return <Correction key={board.id} onConfirm={confirm} />;
}

function Correction({ onConfirm }: Pick<Editor, "onConfirm">): ReactElement {
  const photo = useBoardStore((table) => table.photo);
  const [store] = useState(() => createStore(() => editsOfLayout(useBoardStore.getState().board)));
  const [step, setStep] = useState<EditStep>("review");

  async function leave(): Promise<void> {
    if (!isEdited(store.getState()) || (await ask(DISCARD))) goBack();
  }

  return (
    <BoardEditor
      store={store}
      photo={photo}
      verb="Correct"
      step={step}
      onStep={setStep}
      onLeave={() => void leave()}
      onConfirm={onConfirm}
    />
  );
}
