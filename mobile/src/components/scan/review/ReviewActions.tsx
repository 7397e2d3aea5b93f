import { isEntered } from "@island/shared";
import type { ReactElement } from "react";
import type { TileReview } from "@/hooks/useTileReview";
import { FooterButton } from "../edit/FooterRow";

/** Each state has one main action. */
export function ReviewActions({
  review,
  onContinue,
}: {
  review: TileReview;
  onContinue: () => void;
}): ReactElement {
  const { focus } = review;
  if (focus.mode === "swap")
    return <FooterButton look="secondary" label="Cancel swap" onPress={() => review.swapPart(null)} />;
  if (focus.mode === "summary" || !isEntered(review.tiles[focus.index]))
    return <FooterButton label="Continue" disabled={focus.mode !== "summary"} onPress={onContinue} />;

  const { index, number } = review.tiles[focus.index];
  const asking = focus.mode === "question";
  return (
    <>
      <FooterButton
        look="secondary"
        label={asking ? "Change" : "Swap"}
        onPress={() => (asking ? review.open(index) : review.swapPart(number ? "number" : "terrain"))}
      />
      <FooterButton label={asking ? "Yes" : "Done"} onPress={() => review.accept(index)} />
    </>
  );
}
