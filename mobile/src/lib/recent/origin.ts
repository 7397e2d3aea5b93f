import type { Table } from "./tables";

/** Where a board came from, in one word. One that was entered or corrected has the source "scan" too. */
export function originOf({ board, photo }: Pick<Table, "board" | "photo">): string {
  if (board.source === "code") return "Shared";
  if (board.source === "scan") return photo ? "Scanned" : "Custom";
  return board.options.balanced ? "Balanced" : "Generated";
}
