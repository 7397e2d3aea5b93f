import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useStraightPhoto } from "@/hooks/useStraightPhoto";
import { useTileReview, type TileReview } from "@/hooks/useTileReview";
import type { ScanDraft } from "@/lib/scan/draft";
import { reviewStatus, swapPrompt } from "@/lib/scan/review";
import { goToStep } from "@/store/useScanDraftStore";
import { space } from "@/theme";
import { Button } from "../../ui/Button";
import { Segmented } from "../../ui/Segmented";
import { Findings } from "../edit/Findings";
import { UndoRow } from "../edit/UndoRow";
import { ScanPage } from "../ScanPage";
import { ReviewBoard } from "./ReviewBoard";
import { TileSheet } from "./TileSheet";

const VIEWS = [
  { value: false, label: "Board" },
  { value: true, label: "Photo" },
];

function ReviewActions({ review }: { review: TileReview }): ReactElement {
  if (review.swap) return <Button look="secondary" label="Cancel swap" onPress={review.dismiss} />;
  const waiting = review.next !== null;
  return (
    <UndoRow canUndo={review.canUndo} onUndo={review.undo}>
      <Button
        look={waiting ? "secondary" : "primary"}
        label="Continue"
        onPress={() => goToStep("ports")}
        style={styles.fill}
      />
      {waiting && <Button label="Next" onPress={review.goOn} style={styles.fill} />}
    </UndoRow>
  );
}

export function ReviewStep({ draft }: { draft: ScanDraft }): ReactElement {
  const review = useTileReview();
  const photo = useStraightPhoto({ ...draft.photo, corners: draft.corners });
  const [showPhoto, setShowPhoto] = useState(false);
  const status = review.swap ? swapPrompt(review.tiles, review.swap) : reviewStatus(review.tiles);
  const title = draft.job?.status === "review" ? "Check the tiles" : "Enter the tiles";

  return (
    <ScanPage step="review" title={title} footer={<ReviewActions review={review} />}>
      <View style={styles.body}>
        <ReviewBoard review={review} photo={photo} showPhoto={showPhoto} />
        <View style={styles.panel}>
          <Segmented label="View" choices={VIEWS} value={showPhoto} onChange={setShowPhoto} />
          <ScrollView tabIndex={0} persistentScrollbar style={styles.status}>
            <Findings {...status} />
          </ScrollView>
        </View>
      </View>
      {review.open !== null && <TileSheet index={review.open} review={review} photo={photo} />}
    </ScanPage>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flex: 1, gap: space.sm, paddingHorizontal: space.sm },
  panel: { gap: space.sm, paddingHorizontal: space.sm },
  // A fixed height, so that the board stays still under the thumb as mismatches come and go.
  status: { height: 118, flexGrow: 0 },
});
