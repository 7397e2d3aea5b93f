import { useTextScale } from "./useTextScale";

/** Whether the player's text is too large for the rows that just fit a small phone. */
export function useLargeText(): boolean {
  return useTextScale() > 1.1;
}
