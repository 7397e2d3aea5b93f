import type { ReactElement } from "react";
import { goToBoard } from "@/services/navigation";
import { reopenRecent, useBoardStore } from "@/store/useBoardStore";
import { Button } from "../ui/Button";
import { Page } from "../ui/Page";

export function RecentScreen(): ReactElement {
  const recent = useBoardStore((state) => state.recent);
  return (
    <Page title="Recent boards">
      {recent.map((table) => (
        <Button
          key={table.board.id}
          label={new Date(table.board.createdAt).toLocaleString()}
          look="secondary"
          onPress={() => {
            reopenRecent(table);
            goToBoard();
          }}
        />
      ))}
    </Page>
  );
}
