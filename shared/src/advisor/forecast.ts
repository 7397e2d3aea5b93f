import { afterTaking, type Draft } from "./draft";
import { rankSettlements, type Study } from "./settle";
import type { Site } from "./spots";

/** A draft, with whatever has been worked out from it. */
export interface Position {
  study: Study;
  draft: Draft;
  advised: Site[] | null;
  /** The positions one settlement on. */
  next: Position[];
}

export function positionOf(study: Study, draft: Draft): Position {
  return { study, draft, advised: null, next: [] };
}

/** The best next settlements, best first. They depend on the draft alone, so forecasts come true. */
export function advisedAt(position: Position): Site[] {
  return (position.advised ??= rankSettlements(position.study, position.draft));
}

export function play({ study, draft, next }: Position, site: Site): Position {
  for (const known of next) if (known.draft.taken[draft.taken.length] === site) return known;
  const position = positionOf(study, afterTaking(draft, site));
  next.push(position);
  return position;
}

/** The position at `turn`, by default the end, if every seat takes its advice until then. */
export function followAdvice(position: Position, turn = position.draft.order.length): Position {
  while (position.draft.taken.length < turn) position = play(position, advisedAt(position)[0]);
  return position;
}
