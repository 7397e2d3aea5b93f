import { useTextScale } from "./useTextScale";

/** Whether the player's text is enlarged at all, which the rows that just fit a small phone cannot hold. */
export function useEnlargedText(): boolean {
  return useTextScale() > 1.1;
}
