import type { Size } from "@island/shared";
import { Fill, Group, Path } from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SAMPLE_BOARD } from "@/lib/board/sample";
import { boardColor, color } from "@/theme";
import { BoardArt } from "../../board/BoardArt";
import { Icon } from "../../ui/Icon";
import { Txt } from "../../ui/Txt";
import { PictureCard } from "./PictureCard";

/** The viewfinder's half side and its whole picture's side, in tile radii. */
const REACH = 5.7;
const SPAN = 12.8;
const VIEWFINDER = [-1, 1]
  .flatMap((x) =>
    [-1, 1].map(
      (y) =>
        `M${x * (REACH - 1.7)} ${y * REACH} H${x * (REACH - 0.7)} Q${x * REACH} ${y * REACH} ${x * REACH} ${y * (REACH - 0.7)} V${y * (REACH - 1.7)}`,
    ),
  )
  .join(" ");

function drawExample({ width, height }: Size): ReactElement {
  return (
    <Group
      transform={[
        { translateX: width / 2 },
        { translateY: height / 2 },
        { scale: Math.min(width, height) / SPAN },
      ]}
    >
      <Fill color={boardColor.sea} />
      <Group transform={[{ rotate: -0.09 }]}>
        <BoardArt tiles={SAMPLE_BOARD.tiles} harbors={SAMPLE_BOARD.harbors} />
      </Group>
      <Path path={VIEWFINDER} style="stroke" strokeWidth={0.2} strokeCap="round" color={color.accent} />
    </Group>
  );
}

export function TipCard(): ReactElement {
  return (
    <PictureCard label="A whole island with its harbors, seen from above in a viewfinder" draw={drawExample}>
      <Icon name="sunny-outline" size={24} tone={color.accent} />
      <Txt style={styles.tip}>Shoot from above, with every harbor in view and no glare.</Txt>
    </PictureCard>
  );
}

const styles = StyleSheet.create({ tip: { flex: 1 } });
