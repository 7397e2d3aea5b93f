import { useState, type ReactElement } from "react";
import { useConfirmation } from "@/hooks/useConfirmation";
import type { Question } from "@/lib/question";
import { isEdited } from "@/lib/scan/edits";
import { goBack } from "@/services/navigation";
import { confirmHandEntry } from "@/store/confirmActions";
import { clearHandEntry, useHandEntryStore } from "@/store/useHandEntryStore";
import { ask } from "@/store/useQuestionStore";
import { IconButton } from "../ui/IconButton";
import { BoardEditor } from "./BoardEditor";

const START_OVER: Question = {
  title: "Start over?",
  message: "The tiles and harbors that you have entered will be cleared.",
  confirm: "Clear the board",
  destructive: true,
};

/** Enters a board with no photo and no server. Leaving keeps what was entered for the next visit. */
export function HandEntryScreen(): ReactElement | null {
  const step = useHandEntryStore((entry) => entry.step);
  const begun = useHandEntryStore(isEdited);
  const [attempt, setAttempt] = useState(0);
  const { confirmed, confirm } = useConfirmation(confirmHandEntry);
  if (confirmed) return null;

  async function startOver(): Promise<void> {
    if (!(await ask(START_OVER))) return;
    clearHandEntry();
    setAttempt(attempt + 1);
  }

  const aside = (
    <IconButton label="Start over" icon="trash-outline" disabled={!begun} onPress={() => void startOver()} />
  );
  return (
    <BoardEditor
      key={attempt}
      store={useHandEntryStore}
      photo={null}
      verb="Enter"
      frame={{ aside }}
      step={step}
      onStep={(next) => useHandEntryStore.setState({ step: next })}
      onLeave={goBack}
      onConfirm={confirm}
    />
  );
}
