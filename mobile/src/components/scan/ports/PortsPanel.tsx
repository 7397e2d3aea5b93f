import { draftHarborMismatches } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { HarborChooser } from "@/hooks/useHarborChooser";
import type { StraightPhoto } from "@/hooks/useStraightPhoto";
import { harborCount, panelLayout, portsPrompt } from "@/lib/scan/ports";
import { color, corner, space } from "@/theme";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Txt } from "../../ui/Txt";
import { HarborStrip } from "./HarborStrip";
import { TypeChooser } from "./TypeChooser";

interface PanelProps {
  chooser: HarborChooser;
  photo: StraightPhoto | null;
}

function Hint({ children }: { children: string }): ReactElement {
  return (
    <Txt kind="caption" centred maxFontSizeMultiplier={1.3}>
      {children}
    </Txt>
  );
}

function PanelBody({ chooser, photo }: PanelProps): ReactElement {
  const { selected } = chooser;
  if (chooser.moving) return <Hint>Tap the dot on the coast where it belongs. Pinch to zoom in.</Hint>;
  if (selected !== null) return <TypeChooser coast={selected} chooser={chooser} photo={photo} />;
  if (chooser.harbors.length > 0) return <HarborStrip chooser={chooser} photo={photo} />;
  return (
    <Hint>Set a few and the rest are filled in. If the harbors are out of view, lay the classic frame.</Hint>
  );
}

function PanelActions({ chooser }: { chooser: HarborChooser }): ReactElement {
  const shared = { compact: true, look: "plain", style: styles.action } as const;
  if (chooser.moving)
    return <Button {...shared} label="Cancel move" onPress={() => chooser.setMoving(false)} />;
  return (
    <>
      {chooser.harbor && (
        <>
          <Button {...shared} label="Move" onPress={() => chooser.setMoving(true)} />
          <Button {...shared} label="Remove" onPress={chooser.remove} />
        </>
      )}
      <Button
        {...shared}
        icon={chooser.isClassic ? "refresh" : undefined}
        label={chooser.isClassic ? "Rotate frame" : "Classic frame"}
        onPress={chooser.layClassic}
      />
    </>
  );
}

/** Every state has the same height, so that the photo above stays still. */
export function PortsPanel({ chooser, photo }: PanelProps): ReactElement {
  const { harbors } = chooser;
  const { height } = panelLayout(useWindowDimensions().height);
  const complete = draftHarborMismatches(harbors).length === 0;
  return (
    <Card style={styles.card}>
      <View role="status" aria-live="polite" style={styles.heading}>
        <Txt kind="strong" maxFontSizeMultiplier={1.3} style={styles.prompt}>
          {chooser.moving ? "Where does it stand?" : portsPrompt(harbors, chooser.selected)}
        </Txt>
        <Txt
          kind="label"
          tone={complete ? color.good : color.ink}
          maxFontSizeMultiplier={1.3}
          style={[styles.count, complete && styles.complete]}
        >
          {harborCount(harbors)}
        </Txt>
      </View>
      <View style={[styles.body, { height }]}>
        <PanelBody chooser={chooser} photo={photo} />
      </View>
      <View style={styles.actions}>
        <PanelActions chooser={chooser} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: space.sm, paddingBottom: 0 },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.xs,
    paddingBottom: space.sm,
  },
  prompt: { flex: 1 },
  count: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    overflow: "hidden",
    borderRadius: corner.sm,
    backgroundColor: color.well,
  },
  complete: { backgroundColor: color.goodTint },
  body: { justifyContent: "center" },
  actions: { flexDirection: "row" },
  action: { flexGrow: 1, flexShrink: 1, gap: space.xs, paddingHorizontal: space.xs },
});
