import type { Point } from "@island/shared";
import { useCallback, useRef } from "react";
import type { GestureResponderEvent, ViewProps } from "react-native";
import type { Contact } from "@/lib/doubleTap";
import { acceptTap, contactOf, type PressEvent } from "@/services/taps";

/** Taps are timed as the finger lifts, but on a phone the gesture takes that event. A tap lasts about this long. */
const PRESS_MS = 80;

interface BoardTap {
  /** For the tap gesture to call. */
  tap: (point: Point) => void;
  /** For the view that has the gesture. */
  listeners: ViewProps;
}

/** A browser follows a tap with a click, which would land on the sheet that the tap has just opened. */
function withholdClick(touch: GestureResponderEvent): void {
  if (touch.cancelable) touch.preventDefault();
}

/** Makes a double tap on the board one tap. A gesture's events have no time, so the view's own supply it. */
export function useBoardTap(onTap?: (point: Point) => void): BoardTap {
  const contact = useRef<Contact | null>(null);
  const note = (event: PressEvent): void => {
    const down = contactOf(event);
    if (down) contact.current = { ...down, time: down.time + PRESS_MS };
  };
  const tap = useCallback(
    (point: Point) => {
      if (onTap && acceptTap(contact.current, "board")) onTap(point);
    },
    [onTap],
  );
  // A phone gives the place in its touch events, and a browser in its pointer events.
  return { tap, listeners: { onTouchStart: note, onPointerDown: note, onTouchEnd: onTap && withholdClick } };
}
