import { COAST } from "../board/geometry";
import { coastsTouch, SLOT_COASTS } from "../board/harbors";
import { BOX_HARBORS, type HarborType } from "../board/pieces";
import { fillHarbors } from "./fillHarbors";
import { FRAME_PIECES, SIDE_LENGTH } from "./frame";
import {
  chosenHarbor,
  harborsLeft,
  isKnown,
  isSurplusHarbor,
  type HarborPlace,
  type HarborPlan,
  type KnownHarbor,
} from "./harborPlan";

/** The harbor that stands at a coast position or shares a corner with it, and so leaves no room for another. */
export function harborTouching(harbors: readonly HarborPlace[], coast: number): HarborPlace | undefined {
  return harbors.find((harbor) => coastsTouch(harbor.coast, coast));
}

function without(harbors: readonly HarborPlace[], coast: number): HarborPlace[] {
  return harbors.filter((harbor) => harbor.coast !== coast);
}

/** No edit drops another harbor: where one is in the way, the plan stays as it is. */
function put(plan: HarborPlan, harbor: HarborPlace): HarborPlan {
  const others = without(plan.places, harbor.coast);
  if (harborTouching(others, harbor.coast)) return plan;
  return { places: [...others, harbor], cleared: plan.cleared.filter((coast) => coast !== harbor.coast) };
}

/** A correction that takes the last of a type withdraws the guesses of that type. Agreeing to a reading does not. */
export function chooseHarbor(plan: HarborPlan, coast: number, type: HarborType): HarborPlan {
  const next = put(plan, chosenHarbor(coast, type));
  const agrees = plan.places.some((place) => place.coast === coast && place.type === type);
  if (agrees || harborsLeft(next.places, type) > 0) return next;
  const places = next.places.map((place) =>
    place.doubtful && place.type === type ? { ...place, type: null } : place,
  );
  return { ...next, places };
}

/** The other harbors keep the places at which they are shown, although these may no longer fit a frame. */
export function removeHarbor(plan: HarborPlan, coast: number): HarborPlan {
  const shown = fillHarbors(plan).map(
    (harbor) => plan.places.find((place) => place.coast === harbor.coast) ?? { ...harbor, type: null },
  );
  return { places: without(shown, coast), cleared: [...new Set([...plan.cleared, coast])] };
}

/** The plan with a harbor moved, or else the harbor that is in its way. */
export function moveHarbor(
  plan: HarborPlan,
  harbor: HarborPlace,
  to: number,
): { plan: HarborPlan } | { inTheWay: HarborPlace } {
  const rest = removeHarbor(plan, harbor.coast);
  const inTheWay = harborTouching(rest.places, to);
  if (inTheWay) return { inTheWay };
  // The player has given the place. A type that only followed from the others is worked out afresh.
  const type = harbor.origin === "implied" ? null : harbor.type;
  return { plan: put(rest, { ...harbor, coast: to, type, doubtful: harbor.doubtful && type !== null }) };
}

/** The classic frame, turned clockwise by so many sides. */
export function classicPlan(turn: number): HarborPlan {
  const places = SLOT_COASTS.map((coast, slot) =>
    chosenHarbor((coast + turn * SIDE_LENGTH) % COAST.length, BOX_HARBORS[slot]),
  );
  return { places, cleared: [] };
}

/** The known harbors that would be lost if this plan took their place. */
export function harborsReplacedBy({ places }: HarborPlan, harbors: readonly HarborPlace[]): KnownHarbor[] {
  return harbors
    .filter(isKnown)
    .filter(({ coast, type }) => !places.some((place) => place.coast === coast && place.type === type));
}

/** The turn at which the classic frame replaces the fewest known harbors, and then keeps the most places. */
export function closestClassicTurn(harbors: readonly HarborPlace[]): number {
  const costs = FRAME_PIECES.map((_, turn) => {
    const classic = classicPlan(turn);
    const moved = harbors.filter(({ coast }) => !classic.places.some((place) => place.coast === coast));
    return harborsReplacedBy(classic, harbors).length * COAST.length + moved.length;
  });
  return costs.indexOf(Math.min(...costs));
}

/**
 * The harbor to ask about after the one at `after`, clockwise and wrapping round. Where that answer put a type
 * in surplus, a harbor that was read as the same type comes first.
 */
export function nextHarborToCheck(harbors: readonly HarborPlace[], after = -1): number | null {
  const answered = harbors.find(({ coast }) => coast === after);
  const others = without(harbors, after);
  const twins = others.filter((other) => other.type === answered?.type && isSurplusHarbor(harbors, other));
  if (twins.length === 1 && twins[0].origin === "read") return twins[0].coast;
  const waiting = others.filter((other) => !isKnown(other));
  return (waiting.find(({ coast }) => coast > after) ?? waiting.at(0))?.coast ?? null;
}
