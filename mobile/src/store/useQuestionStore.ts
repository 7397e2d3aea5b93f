import { create } from "zustand";
import type { Question } from "@/lib/question";

interface OpenQuestion extends Question {
  answer: (agreed: boolean) => void;
}

export const useQuestionStore = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

/** Shows a confirmation sheet. Resolves to whether the player agreed. */
export function ask(question: Question): Promise<boolean> {
  useQuestionStore.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      useQuestionStore.setState({ question: null });
      resolve(agreed);
    };
    useQuestionStore.setState({ question: { ...question, answer } });
  });
}
