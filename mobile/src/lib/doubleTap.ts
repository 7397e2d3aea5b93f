import { distance, type Point } from "@island/shared";

/** From one lift to the next: longer than a slow double tap, and shorter than it takes to read a screen and answer. */
const DOUBLE_TAP_MS = 375;

/** How far, in points, the second half of a double tap may stray when both halves land on this kind of thing. */
const STRAY = {
  control: 30,
  /** A road lies closer to its corner than one button does to the next. */
  board: 12,
  /** Every tap on a keypad counts. */
  repeatable: 0,
};

/** Where on the screen a finger lifted, and when by the touch's own clock, which no slow render delays. */
export interface Contact extends Point {
  time: number;
}

export interface Tap extends Contact {
  on: keyof typeof STRAY;
}

/** Whether `second` only finishes the double tap that `first` began, whatever has come under the finger since. */
export function finishesDoubleTap(first: Tap, second: Tap): boolean {
  const stray = STRAY[first.on === second.on ? first.on : "control"];
  return Math.abs(second.time - first.time) < DOUBLE_TAP_MS && distance(first, second) < stray;
}
