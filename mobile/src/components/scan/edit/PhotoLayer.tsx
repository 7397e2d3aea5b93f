import { Fill, FilterMode, Group, Image, MipmapMode } from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import type { StraightPhoto } from "@/hooks/useStraightPhoto";
import { color } from "@/theme";

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

/** The photo as a Skia node in board space, so that each tile lies where the board draws it. */
export function PhotoLayer({ photo }: { photo: StraightPhoto | null }): ReactElement | null {
  if (!photo) return null;
  const { image, toBoard } = photo;
  return (
    <>
      <Fill color={color.ink} />
      <Group matrix={toBoard}>
        <Image image={image} x={0} y={0} width={image.width()} height={image.height()} sampling={SAMPLING} />
      </Group>
    </>
  );
}
