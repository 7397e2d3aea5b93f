import type { Players } from "@island/shared";
import { keptFor, undone } from "@/lib/advisor/setup";
import { useBoardStore } from "./useBoardStore";
import { ask } from "./useQuestionStore";

export function undoPlacement(): void {
  useBoardStore.setState(({ placements }) => ({ placements: undone(placements) }));
}

export async function clearSetup(): Promise<void> {
  const agreed = await ask({
    title: "Start the setup over?",
    message: "This takes every settlement and road off the board.",
    confirm: "Clear setup",
    destructive: true,
  });
  if (agreed) useBoardStore.setState({ placements: [] });
}

/** Asks first when placed turns do not fit the other snake order. */
export async function changePlayers(players: Players): Promise<void> {
  const { placements } = useBoardStore.getState();
  const kept = keptFor(players, placements);
  const agreed =
    kept.length === placements.length ||
    (await ask({
      title: `Change to ${players} players?`,
      message: `The turn order changes, so only the first ${kept.length} turns stay on the board.`,
      confirm: "Change players",
      destructive: true,
    }));
  if (agreed) useBoardStore.setState({ players, placements: kept });
}
