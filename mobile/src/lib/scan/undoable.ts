import { z } from "zod";

/** Enough to take back a whole board entered by hand, and small enough to save on every tap. */
const MAX_STEPS = 60;

export interface Undoable<Value> {
  now: Value;
  past: Value[];
}

export function undoableSchema<Value>(value: z.ZodType<Value>): z.ZodType<Undoable<Value>> {
  return z.object({ now: value, past: z.array(value) });
}

/** An edit that changes nothing leaves no step to undo. */
export function edited<Value>(history: Undoable<Value>, now: Value): Undoable<Value> {
  if (JSON.stringify(now) === JSON.stringify(history.now)) return history;
  return { now, past: [...history.past, history.now].slice(-MAX_STEPS) };
}

export function undone<Value>(history: Undoable<Value>): Undoable<Value> {
  return { now: history.past.at(-1) ?? history.now, past: history.past.slice(0, -1) };
}
