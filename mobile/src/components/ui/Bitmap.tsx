import type { ReactElement } from "react";
import { Image } from "react-native";

/** A small square picture from the app's bundle. It is decoration. */
export function Bitmap({ asset, size }: { asset: number; size: number }): ReactElement {
  return <Image source={asset} fadeDuration={0} style={{ width: size, height: size }} />;
}
