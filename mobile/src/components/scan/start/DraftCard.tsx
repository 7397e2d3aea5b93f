import type { Point, Size } from "@island/shared";
import type { SkImage } from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";
import { useDraftImage } from "@/hooks/useDraftImage";
import type { ScanDraft } from "@/lib/scan/draft";
import { lossQuestion } from "@/lib/scan/start";
import { STEP_NAMES } from "@/lib/scan/steps";
import { fitView } from "@/lib/scan/viewport";
import { ask } from "@/store/useQuestionStore";
import { discardDraft } from "@/store/useScanDraftStore";
import { color } from "@/theme";
import { IconButton } from "../../ui/IconButton";
import { Txt } from "../../ui/Txt";
import { PhotoGrid } from "../align/PhotoGrid";
import { PictureCard } from "./PictureCard";

function Preview({ draft, image, size }: { draft: ScanDraft; image: SkImage; size: Size }): ReactElement {
  const box = fitView(size, draft.photo, draft.corners, true);
  const saved = draft.corners;
  const view = useDerivedValue(() => box);
  const corners = useDerivedValue<Point[]>(() => saved);
  return <PhotoGrid image={image} view={view} corners={corners} />;
}

export function DraftCard({ draft }: { draft: ScanDraft }): ReactElement {
  const image = useDraftImage(draft);

  async function discard(): Promise<void> {
    if (await ask(lossQuestion(draft, "Discard"))) discardDraft();
  }

  return (
    <PictureCard
      label="The photo of your unfinished scan"
      draw={(size) => image && <Preview draft={draft} image={image} size={size} />}
    >
      <View style={styles.words}>
        <Txt kind="heading">Your unfinished scan</Txt>
        <Txt kind="caption">Saved at {STEP_NAMES[draft.step]}</Txt>
      </View>
      <IconButton
        label="Discard this scan"
        icon="trash-outline"
        tone={color.danger}
        onPress={() => void discard()}
        style={styles.discard}
      />
    </PictureCard>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  discard: { backgroundColor: color.dangerTint, boxShadow: "none" },
});
