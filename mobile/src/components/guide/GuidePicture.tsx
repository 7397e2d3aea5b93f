import { rankSites, surveySites, VERTICES } from "@island/shared";
import { Circle, Group, Path } from "@shopify/react-native-skia";
import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { islandFrame, WHOLE_COAST } from "@/lib/board/frame";
import { SAMPLE_BOARD } from "@/lib/board/sample";
import type { GuideStep } from "@/lib/guide/steps";
import { color, space } from "@/theme";
import { BoardArt } from "../board/BoardArt";
import { BoardLabel } from "../board/BoardLabel";
import { StillBoard } from "../board/StillBoard";
import { Die } from "../dice/Die";

const island = <BoardArt tiles={SAMPLE_BOARD.tiles} harbors={SAMPLE_BOARD.harbors} />;
const ISLAND_FRAME = islandFrame(SAMPLE_BOARD.harbors);
const VIEWFINDER = "M-4.6 -2.9v-1.2h1.2M3.4 -4.1h1.2v1.2M4.6 2.9v1.2h-1.2M-3.4 4.1h-1.2v-1.2";

function BestSpots(): ReactElement {
  const spots = rankSites(surveySites(SAMPLE_BOARD));
  return (
    <>
      {island}
      {spots.slice(0, 3).map(({ vertexId }, rank) => (
        <Fragment key={vertexId}>
          <Circle c={VERTICES[vertexId]} r={0.48} color={color.card} />
          <Circle c={VERTICES[vertexId]} r={0.4} color={color.accent} />
          <BoardLabel text={String(rank + 1)} at={VERTICES[vertexId]} size={0.5} color={color.onAccent} />
        </Fragment>
      ))}
    </>
  );
}

const SCENES: Record<GuideStep["key"], ReactElement> = {
  generate: island,
  tiles: <Group transform={[{ scale: 2.1 }]}>{island}</Group>,
  analysis: <BestSpots />,
  dice: <Group />,
  share: (
    <>
      <Group transform={[{ scale: 0.78 }]}>{island}</Group>
      <Path
        path={VIEWFINDER}
        style="stroke"
        strokeWidth={0.2}
        strokeCap="round"
        strokeJoin="round"
        color={color.accent}
      />
    </>
  ),
};

/** One canvas serves all five steps, since a browser allows few. */
export function GuidePicture({ step, height }: { step: GuideStep; height: number }): ReactElement {
  return (
    <View style={[styles.frame, { height }]}>
      <StillBoard
        label={step.picture}
        frame={step.key === "generate" || step.key === "analysis" ? ISLAND_FRAME : WHOLE_COAST}
        style={StyleSheet.absoluteFill}
      >
        {SCENES[step.key]}
      </StillBoard>
      {step.key === "dice" && (
        <>
          <Die face={5} size={height * 0.3} spin={1} throws={1} />
          <Die face={3} size={height * 0.3} spin={-1} throws={1} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: "absolute",
    top: 0,
    left: space.lg,
    right: space.lg,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xl,
    pointerEvents: "none",
  },
});
