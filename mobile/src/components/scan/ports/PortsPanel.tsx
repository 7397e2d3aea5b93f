import { draftHarborMismatches } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useEnlargedText } from "@/hooks/useEnlargedText";
import type { HarborChooser } from "@/hooks/useHarborChooser";
import type { StraightPhoto } from "@/hooks/useStraightPhoto";
import { cropSides } from "@/lib/scan/cropSides";
import {
  classicPrompt,
  harborCount,
  harborPrompt,
  movePrompt,
  overviewHint,
  overviewPrompt,
} from "@/lib/scan/ports";
import { color, corner, size, space } from "@/theme";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Notice";
import { Status } from "../../ui/Status";
import { Txt } from "../../ui/Txt";
import { HarborGrid } from "./HarborGrid";
import { TypeChooser } from "./TypeChooser";

interface PanelProps {
  chooser: HarborChooser;
  photo: StraightPhoto | null;
}

function promptOf({ focus, harbors, harbor }: HarborChooser): string {
  if (focus.mode === "overview") return overviewPrompt(harbors);
  if (focus.mode === "choose") return harborPrompt(harbors, harbor);
  return focus.mode === "move" ? "Where does it stand?" : "Classic frame. Is that your table?";
}

function Heading({ chooser }: { chooser: HarborChooser }): ReactElement {
  const prompt = promptOf(chooser);
  const count = chooser.focus.mode === "classic" ? "" : harborCount(chooser.harbors);
  const complete = draftHarborMismatches(chooser.harbors).length === 0;
  return (
    <Status says={`${prompt}\n${count}`} style={styles.heading}>
      <Txt kind="heading" maxFontSizeMultiplier={1.5} style={styles.prompt}>
        {prompt}
      </Txt>
      {count !== "" && (
        <Txt
          kind="label"
          tone={complete ? color.good : color.ink}
          maxFontSizeMultiplier={1.5}
          style={[styles.count, complete && styles.complete]}
        >
          {count}
        </Txt>
      )}
    </Status>
  );
}

function Body({ chooser, photo, cropSide }: PanelProps & { cropSide: number }): ReactElement | null {
  const { focus, harbors } = chooser;
  const enlarged = useEnlargedText();
  if (focus.mode === "move") return <Notice {...movePrompt(focus.inTheWay)} />;
  if (focus.mode === "classic") return <Notice {...classicPrompt(focus.replaced)} />;
  if (focus.mode === "choose") return <TypeChooser coast={focus.coast} chooser={chooser} photo={photo} />;
  if (photo && harbors.length > 0)
    return <HarborGrid harbors={harbors} photo={photo} cropSide={cropSide} onSelect={chooser.select} />;
  // An enlarged hint would leave the coast too small to tap.
  return enlarged ? null : <Notice {...overviewHint(harbors)} />;
}

function Tools({ chooser }: { chooser: HarborChooser }): ReactElement {
  const { harbor } = chooser;
  const tool = { compact: true, look: "plain", style: styles.tool } as const;
  return (
    <View style={styles.tools}>
      {harbor && (
        <>
          <Button {...tool} label="Move" onPress={() => chooser.startMove(harbor.coast)} />
          <Button {...tool} label="Remove" onPress={() => chooser.remove(harbor.coast)} />
        </>
      )}
      <Button {...tool} label="Classic frame" onPress={() => chooser.tryClassic()} />
    </View>
  );
}

/** The overview and a question are as high as each other, so that the board stays still between them. */
export function PortsPanel({ chooser, photo }: PanelProps): ReactElement {
  const cropSide = cropSides(useWindowDimensions().height).harbor;
  const hasCrops = photo && (chooser.harbors.length > 0 || chooser.focus.mode === "choose");
  const bodyHeight = hasCrops ? 3 * cropSide + 2 * space.xs : 2 * size.touch + space.xs;
  const atRest = chooser.focus.mode === "overview" || chooser.focus.mode === "choose";
  return (
    <View>
      <Heading chooser={chooser} />
      <View style={atRest && { minHeight: bodyHeight }}>
        <Body chooser={chooser} photo={photo} cropSide={cropSide} />
      </View>
      {atRest && <Tools chooser={chooser} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingBottom: space.sm },
  prompt: { flex: 1 },
  count: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    overflow: "hidden",
    borderRadius: corner.sm,
    backgroundColor: color.well,
  },
  complete: { backgroundColor: color.goodTint },
  tools: { flexDirection: "row", flexWrap: "wrap" },
  tool: { flexGrow: 1, paddingHorizontal: space.xs },
});
