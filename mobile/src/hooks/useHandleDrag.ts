import type { Box, Point, Size } from "@island/shared";
import { useEffect, useEffectEvent, useMemo } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue, withSpring, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { sameHandles, type ScanDraft, startingHandles } from "@/lib/scan/draft";
import { dragged, fitView, grabbed, WHOLE_GRID, withinReach } from "@/lib/scan/viewport";
import { haptics } from "@/services/haptics";
import { moveHandles } from "@/store/useScanDraftStore";
import { spring } from "@/theme";

export interface HandleDrag {
  view: SharedValue<Box>;
  corners: SharedValue<Point[]>;
  /** The handle that was taken last. */
  active: SharedValue<number>;
  /** Rises from 0 to 1 while a handle is held. */
  lift: SharedValue<number>;
  gesture: PanGesture;
}

/** Drags run on the UI thread. React and the draft hear of one only when the finger lifts. */
export function useHandleDrag(draft: ScanDraft, stage: Size, closeUp: boolean, enabled: boolean): HandleDrag {
  const view = useSharedValue(fitView(stage, draft.photo, draft.corners, closeUp));
  const corners = useSharedValue<Point[]>(draft.corners);
  const active = useSharedValue(0);
  const lift = useSharedValue(0);
  const grip = useSharedValue({ held: WHOLE_GRID, touch: { x: 0, y: 0 }, from: draft.corners });

  const refit = useEffectEvent(() =>
    view.set(withTiming({ ...fitView(stage, draft.photo, draft.corners, closeUp) })),
  );
  const follow = useEffectEvent((saved: Point[]) => {
    corners.set(saved);
    // The photo holds still between drags, unless a handle would be out of reach.
    if (sameHandles(saved, startingHandles(draft)) || !withinReach(stage, view.get(), saved)) refit();
  });
  useEffect(() => refit(), [stage, closeUp]);
  useEffect(() => follow(draft.corners), [draft.corners]);

  const gesture = useMemo(() => {
    const { tick } = haptics;
    return Gesture.Pan()
      .enabled(enabled)
      .minDistance(3)
      .maxPointers(1)
      .shouldCancelWhenOutside(false)
      .onBegin(({ x, y }) => {
        const held = grabbed(view.get(), corners.get(), { x, y });
        grip.set({ held, touch: { x, y }, from: corners.get() });
        if (held === WHOLE_GRID) return;
        active.set(held);
        lift.set(withSpring(1, spring));
        scheduleOnRN(tick);
      })
      .onUpdate(({ x, y }) => {
        const { held, touch, from } = grip.get();
        corners.set(dragged(view.get(), from, held, { x: x - touch.x, y: y - touch.y }));
      })
      .onEnd(() => scheduleOnRN(moveHandles, corners.get()))
      .onFinalize(() => lift.set(withTiming(0, { duration: 120 })));
  }, [enabled, view, corners, active, lift, grip]);

  return { view, corners, active, lift, gesture };
}
