import { layoutKey, type Layout, type Placement } from "@island/shared";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Image, PixelRatio, StyleSheet, View } from "react-native";
import { useBoardFontStore } from "@/store/useBoardFontStore";
import { useSeatStore } from "@/store/useSeatStore";
import { boardColor, corner } from "@/theme";
import { drawThumbnail } from "../share/drawBoardPng";

let lastTurn: Promise<unknown> = Promise.resolve();

/** Thumbnails are drawn one at a time, so that a long list scrolls and takes taps meanwhile. */
function inTurn(draw: () => Promise<string>, signal: AbortSignal): Promise<string> {
  const drawn = lastTurn.then(() => (signal.aborted ? "" : draw()));
  lastTurn = Promise.allSettled([drawn]).then(() => new Promise((resume) => setTimeout(resume)));
  return drawn;
}

interface ThumbnailProps {
  layout: Layout;
  placements?: Placement[];
  width: number;
}

/** A picture and not a canvas, since a browser allows only about sixteen of those. */
export function Thumbnail({ layout, placements = [], width }: ThumbnailProps): ReactElement {
  const pixels = PixelRatio.getPixelSizeForLayoutSize(width);
  const colours = useSeatStore((seating) => seating.colours);
  const { data: uri } = useQuery({
    queryKey: ["thumbnail", layoutKey(layout), placements, colours, pixels],
    queryFn: ({ signal }) => inTurn(() => drawThumbnail(layout, placements, pixels), signal),
    enabled: useBoardFontStore((state) => state.font !== null),
    staleTime: Infinity,
  });
  return (
    <View aria-hidden testID="thumbnail" style={[styles.sea, { width }]}>
      {uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  sea: {
    aspectRatio: 1,
    overflow: "hidden",
    borderRadius: corner.md,
    backgroundColor: boardColor.sea,
  },
});
