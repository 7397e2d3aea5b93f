import type { Size } from "@island/shared";
import { Circle, Fill, Group, type SkImage } from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import { useDerivedValue } from "react-native-reanimated";
import type { HandleDrag } from "@/hooks/useHandleDrag";
import { LOUPE_RADIUS, loupeCentre, onStage } from "@/lib/scan/viewport";
import { color } from "@/theme";
import { PhotoGrid } from "./PhotoGrid";

const POWER = 2.2;
const LENS = {
  rect: { x: -LOUPE_RADIUS, y: -LOUPE_RADIUS, width: 2 * LOUPE_RADIUS, height: 2 * LOUPE_RADIUS },
  rx: LOUPE_RADIUS,
  ry: LOUPE_RADIUS,
};

/** Skia nodes: what lies under the held handle, magnified beside the finger. */
export function Loupe({
  image,
  stage,
  drag,
}: {
  image: SkImage;
  stage: Size;
  drag: HandleDrag;
}): ReactElement {
  const { view, corners, active, lift } = drag;
  const transform = useDerivedValue(() => {
    const { x, y } = loupeCentre(stage, onStage(view.get(), corners.get()[active.get()]));
    return [{ translateX: x }, { translateY: y }, { scale: lift.get() }];
  });
  const magnified = useDerivedValue(() => {
    const { x, y } = corners.get()[active.get()];
    const width = view.get().width * POWER;
    const height = view.get().height * POWER;
    return { x: -x * width, y: -y * height, width, height };
  });
  return (
    <Group transform={transform}>
      <Circle cx={0} cy={2} r={LOUPE_RADIUS + 5} color={color.scrim} />
      <Group clip={LENS}>
        <Fill color={color.ink} />
        <PhotoGrid image={image} view={magnified} corners={corners} />
      </Group>
      <Circle cx={0} cy={0} r={LOUPE_RADIUS} style="stroke" strokeWidth={4} color={color.card} />
      <Circle cx={0} cy={0} r={5.5} color={color.card} />
      <Circle cx={0} cy={0} r={3.5} color={color.accent} />
    </Group>
  );
}
