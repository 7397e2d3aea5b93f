import { afterTaking, type Draft } from "./draft";
import { rankSettlements, type Study } from "./settle";
import type { Site } from "./spots";

/** A draft with the advice for its next settlement. That depends on the draft alone, so forecasts come true. */
export interface Position {
  study: Study;
  draft: Draft;
  /** Best first. */
  advised: Site[];
  next: Map<Site, Position>;
}

export function positionOf(study: Study, draft: Draft): Position {
  return { study, draft, advised: rankSettlements(study, draft), next: new Map() };
}

export function play({ study, draft, next }: Position, site: Site): Position {
  const position = next.get(site) ?? positionOf(study, afterTaking(draft, site));
  next.set(site, position);
  return position;
}

/** The position at `turn`, by default the end, if every seat takes its advice until then. */
export function followAdvice(position: Position, turn = position.draft.order.length): Position {
  while (position.draft.taken.length < turn) position = play(position, position.advised[0]);
  return position;
}
