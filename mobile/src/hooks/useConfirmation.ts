import type { Layout } from "@island/shared";
import { useState } from "react";
import { announce } from "@/services/announce";
import { haptics } from "@/services/haptics";
import { goToBoard } from "@/services/navigation";

/**
 * Saves a layout and leaves for Board. The router takes one more render to do so, in which a `confirmed` screen
 * must show nothing, or it would start again and announce its first step.
 */
export function useConfirmation(save: (layout: Layout) => void): {
  confirmed: boolean;
  confirm: typeof save;
} {
  const [confirmed, setConfirmed] = useState(false);
  return {
    confirmed,
    confirm(layout) {
      save(layout);
      setConfirmed(true);
      haptics.success();
      announce("Board confirmed");
      goToBoard();
    },
  };
}
