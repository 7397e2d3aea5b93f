import { finishesDoubleTap, type Contact, type Tap } from "@/lib/doubleTap";

/** A phone's touch has `timestamp`, and a browser's event `timeStamp`. */
export interface PressEvent {
  nativeEvent: {
    type?: string;
    detail?: number;
    pageX?: number;
    pageY?: number;
    timestamp?: number;
    timeStamp?: number;
  };
}

let lastAccepted: Tap | null = null;

/** Null for a press by a keyboard or a screen reader, which has no place or, in a browser, counts no clicks. */
export function contactOf(event?: PressEvent): Contact | null {
  const { type, detail, pageX, pageY, timestamp, timeStamp } = event?.nativeEvent ?? {};
  if (type === "click" && detail === 0) return null;
  const time = timestamp ?? timeStamp;
  return pageX && pageY && time ? { x: pageX, y: pageY, time } : null;
}

/** Everything that takes taps asks here first, so that a double tap does what one tap does. */
export function acceptTap(contact: Contact | null, on: Tap["on"]): boolean {
  if (!contact) return true;
  const tap = { ...contact, on };
  if (lastAccepted && finishesDoubleTap(lastAccepted, tap)) return false;
  lastAccepted = tap;
  return true;
}
