import type { Size } from "@island/shared";
import type { SkImage } from "@shopify/react-native-skia";
import { type ReactElement, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useDraftImage } from "@/hooks/useDraftImage";
import { useHandleDrag } from "@/hooks/useHandleDrag";
import { useMeasuredSize } from "@/hooks/useMeasuredSize";
import { type ScanDraft, startingHandles } from "@/lib/scan/draft";
import { moveHandles } from "@/store/useScanDraftStore";
import { color, corner, space } from "@/theme";
import { Drawing } from "../../ui/Drawing";
import { IconButton } from "../../ui/IconButton";
import { HandleRing, HandleTarget } from "./Handles";
import { Loupe } from "./Loupe";
import { PhotoGrid } from "./PhotoGrid";
import { ReadingSweep } from "./ReadingSweep";

interface AlignStageProps {
  draft: ScanDraft;
  canReset: boolean;
  /** The handles hold still while the photo is read. */
  reading: boolean;
}

function SizedStage({
  draft,
  canReset,
  reading,
  image,
  stage,
}: AlignStageProps & { image: SkImage; stage: Size }): ReactElement {
  const [closeUp, setCloseUp] = useState(draft.found !== null);
  const drag = useHandleDrag(draft, stage, closeUp, !reading);
  return (
    <>
      <GestureDetector gesture={drag.gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Drawing size={stage}>
            <PhotoGrid image={image} view={drag.view} corners={drag.corners} />
            {!reading &&
              draft.corners.map((_, index) => <HandleRing key={index} drag={drag} index={index} />)}
            <Loupe image={image} stage={stage} drag={drag} />
          </Drawing>
          {!reading &&
            draft.corners.map((_, index) => <HandleTarget key={index} drag={drag} index={index} />)}
        </View>
      </GestureDetector>
      {reading ? (
        <ReadingSweep height={stage.height} />
      ) : (
        <>
          {canReset && (
            <IconButton
              label="Reset the handles"
              icon="refresh"
              onPress={() => moveHandles(startingHandles(draft))}
              style={[styles.tool, styles.left]}
            />
          )}
          <IconButton
            label={closeUp ? "Show the whole photo" : "Zoom to the grid"}
            icon={closeUp ? "contract-outline" : "expand-outline"}
            onPress={() => setCloseUp(!closeUp)}
            style={[styles.tool, styles.right]}
          />
        </>
      )}
    </>
  );
}

export function AlignStage(props: AlignStageProps): ReactElement {
  const image = useDraftImage(props.draft);
  const [stage, onLayout] = useMeasuredSize();
  return (
    <View testID="align-stage" onLayout={onLayout} style={styles.stage}>
      {image && stage ? (
        <SizedStage {...props} image={image} stage={stage} />
      ) : (
        <ActivityIndicator aria-label="Opening the photo" color={color.card} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    justifyContent: "center",
    overflow: "hidden",
    marginHorizontal: space.lg,
    borderRadius: corner.xl,
    backgroundColor: color.ink,
  },
  tool: { position: "absolute", bottom: space.sm },
  left: { left: space.sm },
  right: { right: space.sm },
});
