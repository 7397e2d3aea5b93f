import {
  diceSessionSchema,
  startDiceSession,
  withoutLastRoll,
  withRoll,
  type DicePair,
} from "@island/shared";
import { createPersistedStore } from "./persistedStore";
import { ask } from "./useQuestionStore";

export const useDiceStore = createPersistedStore(
  "dice",
  diceSessionSchema,
  startDiceSession("app", new Date()),
);

export function recordRoll(result: DicePair | number): void {
  useDiceStore.setState((session) => withRoll(session, result, new Date()));
}

export function undoRoll(): void {
  useDiceStore.setState(withoutLastRoll);
}

export async function resetDice(): Promise<void> {
  const agreed = await ask({
    title: "Reset the dice?",
    message: "This clears every roll and the chart, ready for a new game.",
    confirm: "Clear all rolls",
    destructive: true,
  });
  if (agreed) useDiceStore.setState(({ mode }) => startDiceSession(mode, new Date()));
}
