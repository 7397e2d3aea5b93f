import { boardToHandles, type Box, EDGES, handleFault, type Point, project, VERTICES } from "@island/shared";
import { FilterMode, Group, Image, MipmapMode, Points, type SkImage } from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import { type DerivedValue, useDerivedValue } from "react-native-reanimated";
import { onStage } from "@/lib/scan/viewport";
import { boardColor, color } from "@/theme";

const EDGE_ENDS = EDGES.flatMap((edge) =>
  edge.vertices.map((id) => ({ x: VERTICES[id].x, y: VERTICES[id].y })),
);
const SMOOTH = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };
const FAULT_COLOUR = boardColor.doubt;
const GRID_COLOUR = color.card;

interface PhotoGridProps {
  image: SkImage;
  view: DerivedValue<Box>;
  corners: DerivedValue<Point[]>;
}

/** Skia nodes: the photo, and the 19 outlines in the handles' perspective. Faulty handles are joined up instead. */
export function PhotoGrid({ image, view, corners }: PhotoGridProps): ReactElement {
  const map = useDerivedValue(() => (handleFault(corners.get()) ? null : boardToHandles(corners.get())));
  const lines = useDerivedValue(() => {
    const toPhoto = map.get();
    const ends = toPhoto
      ? EDGE_ENDS.map((end) => project(toPhoto, end))
      : corners.get().flatMap((from, index, all) => [from, all[(index + 1) % all.length]]);
    const box = view.get();
    return ends.map((end) => onStage(box, end));
  });
  const colour = useDerivedValue(() => (map.get() ? GRID_COLOUR : FAULT_COLOUR));
  return (
    <Group>
      <Image image={image} rect={view} fit="fill" sampling={SMOOTH} />
      <Points
        points={lines}
        mode="lines"
        style="stroke"
        strokeCap="round"
        strokeWidth={4.5}
        color={color.scrim}
      />
      <Points
        points={lines}
        mode="lines"
        style="stroke"
        strokeCap="round"
        strokeWidth={2.25}
        color={colour}
      />
    </Group>
  );
}
