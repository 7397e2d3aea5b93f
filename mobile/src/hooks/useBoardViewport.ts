import type { Point } from "@island/shared";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { useAnimatedReaction, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import {
  panned,
  revealing,
  toBoardSpace,
  WHOLE_BOARD,
  zoomed,
  type Fit,
  type Viewport,
} from "@/lib/board/viewport";

const TAP_SLOP = 10;

interface BoardViewport {
  viewport: SharedValue<Viewport>;
  gesture: ComposedGesture;
  isZoomed: boolean;
  reset: () => void;
}

/** Pinch, pan and tap on the UI thread. React hears only of taps, and of leaving or regaining the whole view. */
export function useBoardViewport(
  fit: Fit,
  onTap: (point: Point) => void,
  reveal: readonly Point[],
): BoardViewport {
  const viewport = useSharedValue(WHOLE_BOARD);
  const mostFingers = useSharedValue(0);
  const [isZoomed, setZoomed] = useState(false);

  useAnimatedReaction(
    () => viewport.get().zoom > 1.01,
    (now, before) => {
      if (now !== (before ?? false)) scheduleOnRN(setZoomed, now);
    },
  );

  const bringIntoView = useEffectEvent(() => {
    if (isZoomed && reveal.length > 0)
      viewport.set(withTiming({ ...revealing(viewport.get(), reveal, fit) }));
  });
  // By value, so that a render with the same points does not undo the player's own pan.
  const revealed = reveal.map(({ x, y }) => `${x} ${y}`).join();
  useEffect(() => bringIntoView(), [revealed, fit]);

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      viewport.set(zoomed(viewport.get(), scaleChange, { x: focalX, y: focalY }, fit));
    });
    const pan = Gesture.Pan()
      .minDistance(TAP_SLOP)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        viewport.set(panned(viewport.get(), { x: changeX, y: changeY }, fit));
      });
    const tap = Gesture.Tap()
      .maxDistance(TAP_SLOP)
      .maxDuration(1500)
      .onTouchesDown(({ numberOfTouches }) => {
        mostFingers.set(numberOfTouches);
      })
      .onEnd((touch, completed) => {
        if (completed && mostFingers.get() <= 1)
          scheduleOnRN(onTap, toBoardSpace(viewport.get(), touch, fit));
      });
    return Gesture.Race(Gesture.Simultaneous(pinch, pan), tap);
  }, [fit, onTap, viewport, mostFingers]);

  return { viewport, gesture, isZoomed, reset: () => viewport.set(withTiming({ ...WHOLE_BOARD })) };
}
