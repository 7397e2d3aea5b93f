import { useState, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { useStraightPhoto, type StraightPhoto } from "@/hooks/useStraightPhoto";
import { useTileReview, type TileReview } from "@/hooks/useTileReview";
import { cropSides } from "@/lib/scan/cropSides";
import { keysPrompt, reviewSummary, swapPrompt, tileQuestion } from "@/lib/scan/review";
import { Segmented } from "../../ui/Segmented";
import { EditPage, type Editor } from "../edit/EditPage";
import { Findings } from "../edit/Findings";
import { FooterRow, UndoButton } from "../edit/FooterRow";
import { ReviewActions } from "./ReviewActions";
import { ReviewBoard } from "./ReviewBoard";
import { TileCard } from "./TileCard";
import { TileKeys } from "./TileKeys";

const VIEWS = [
  { value: false, label: "Board" },
  { value: true, label: "Photo" },
];

const PARTS = [
  { value: "number", label: "Number" },
  { value: "terrain", label: "Terrain" },
] as const;

function ReviewPanel({ review, photo }: { review: TileReview; photo: StraightPhoto | null }): ReactElement {
  const { tiles, focus } = review;
  const sides = cropSides(useWindowDimensions().height);
  if (focus.mode === "summary") return <Findings {...reviewSummary(tiles)} />;

  const { index } = focus;
  if (focus.mode === "question")
    return (
      <TileCard
        {...tileQuestion(tiles, index)}
        index={index}
        photo={photo}
        cropSide={sides.question}
        kind="title"
      />
    );
  if (focus.mode === "swap") {
    return (
      <>
        <Segmented label="What to swap" choices={PARTS} value={focus.swap.part} onChange={review.swapPart} />
        <Findings {...swapPrompt(tiles[index], focus.swap)} />
      </>
    );
  }
  return (
    <>
      <TileCard
        {...keysPrompt(tiles, index)}
        index={index}
        photo={photo}
        cropSide={sides.keys}
        kind="heading"
      />
      <TileKeys index={index} review={review} />
    </>
  );
}

export function ReviewStep({ editor }: { editor: Editor }): ReactElement {
  const review = useTileReview(editor.store);
  const photo = useStraightPhoto(editor.photo);
  const [showPhoto, setShowPhoto] = useState(false);
  const { mode, index } = review.focus;
  return (
    <EditPage
      editor={editor}
      title={`${editor.verb} tiles`}
      topic={`${mode} ${index}`}
      board={<ReviewBoard review={review} photo={photo} showPhoto={showPhoto} />}
      footer={
        <FooterRow>
          <UndoButton enabled={review.canUndo} onPress={review.undo} />
          <ReviewActions review={review} onContinue={() => editor.onStep("ports")} />
        </FooterRow>
      }
    >
      {photo && (mode === "summary" || mode === "question") && (
        <Segmented label="View" choices={VIEWS} value={showPhoto} onChange={setShowPhoto} />
      )}
      <ReviewPanel review={review} photo={photo} />
    </EditPage>
  );
}
