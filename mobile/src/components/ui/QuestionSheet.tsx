import type { ReactElement } from "react";
import { useQuestionStore } from "@/store/useQuestionStore";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Txt } from "./Txt";

/** Shows whatever `ask` is waiting on. */
export function QuestionSheet(): ReactElement | null {
  const question = useQuestionStore((state) => state.question);
  if (!question) return null;
  const decline = (): void => question.answer(false);
  return (
    <Sheet
      title={question.title}
      onClose={decline}
      footer={
        <>
          <Button
            label={question.confirm}
            look={question.destructive ? "danger" : "primary"}
            onPress={() => question.answer(true)}
          />
          <Button label="Cancel" look="plain" onPress={decline} />
        </>
      }
    >
      <Txt>{question.message}</Txt>
    </Sheet>
  );
}
