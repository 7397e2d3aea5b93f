import type { ReactElement } from "react";
import { ShareScreen } from "@/components/share/ShareScreen";
import { useBoardStore } from "@/store/useBoardStore";

export default function ShareRoute(): ReactElement {
  const board = useBoardStore((state) => state.board);
  return <ShareScreen key={board.id} board={board} />;
}
