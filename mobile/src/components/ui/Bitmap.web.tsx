import type { ReactElement } from "react";

/** The web's `Image` renders twice and shows a frame late, which makes a list of icons flicker. */
export function Bitmap({ asset, size }: { asset: { uri: string }; size: number }): ReactElement {
  return <img alt="" src={asset.uri} width={size} height={size} draggable={false} />;
}
