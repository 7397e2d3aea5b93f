import {
  chooseHarbor,
  classicPlan,
  closestClassicTurn,
  fillHarbors,
  harborsReplacedBy,
  harborTouching,
  moveHarbor,
  nextHarborToCheck,
  removeHarbor,
  type HarborPlace,
  type HarborPlan,
  type HarborType,
  type KnownHarbor,
  type Point,
} from "@island/shared";
import { useMemo, useState } from "react";
import { useStore } from "zustand";
import { coastAt } from "@/lib/scan/coastTaps";
import { haptics } from "@/services/haptics";
import { editHarbors, undoEdit, type EditsStore } from "@/store/editActions";
import { useAndroidBack } from "./useAndroidBack";

/** What Ports is doing. The classic frame is only tried on until the player agrees to it. */
export type PortsFocus =
  | { mode: "overview"; coast?: undefined }
  | { mode: "choose"; coast: number }
  | { mode: "move"; coast: number; inTheWay: HarborPlace | null }
  | { mode: "classic"; coast?: undefined; turn: number; plan: HarborPlan; replaced: KnownHarbor[] };

export interface HarborChooser {
  /** As they are shown, clockwise. */
  harbors: HarborPlace[];
  focus: PortsFocus;
  /** The harbor at the focus's coast position, if one stands there. */
  harbor: HarborPlace | undefined;
  canUndo: boolean;
  select: (coast: number | null) => void;
  tapBoard: (point: Point) => void;
  choose: (coast: number, type: HarborType) => void;
  remove: (coast: number) => void;
  startMove: (coast: number) => void;
  /** Tries the classic frame on, at the turn that fits best unless one is given. */
  tryClassic: (turn?: number) => void;
  /** Takes the plan, and goes on to the next harbor that needs an answer. */
  apply: (plan: HarborPlan) => void;
  undo: () => void;
}

function focusOn(coast: number | null): PortsFocus {
  return coast === null ? { mode: "overview" } : { mode: "choose", coast };
}

export function useHarborChooser(store: EditsStore): HarborChooser {
  const { now: plan, past } = useStore(store, (edits) => edits.harbors);
  const [focus, setFocus] = useState(() => focusOn(nextHarborToCheck(fillHarbors(plan))));
  const shownPlan = focus.mode === "classic" ? focus.plan : plan;
  const harbors = useMemo(() => fillHarbors(shownPlan), [shownPlan]);
  const harbor = harbors.find(({ coast }) => coast === focus.coast);

  const select = (coast: number | null): void => setFocus(focusOn(coast));
  useAndroidBack(focus.mode === "move" || focus.mode === "classic", () => select(focus.coast ?? null));

  function apply(next: HarborPlan, after?: number): void {
    editHarbors(store, next);
    select(nextHarborToCheck(fillHarbors(next), after));
  }

  function moveTo(moving: HarborPlace, coast: number): void {
    const move = moveHarbor(plan, moving, coast);
    if ("inTheWay" in move) return setFocus({ mode: "move", coast: moving.coast, ...move });
    // The moved harbor comes first, should it still need an answer.
    apply(move.plan, coast - 1);
  }

  return {
    harbors,
    focus,
    harbor,
    canUndo: past.length > 0,
    select,
    apply,
    tapBoard(point) {
      if (focus.mode === "classic") return;
      const coast = coastAt(point, focus.mode === "move" ? [] : harbors);
      if (coast !== null) haptics.tick();
      // No harbor fits right beside another, so a tap there is a near miss.
      if (focus.mode !== "move")
        select(coast === null ? null : (harborTouching(harbors, coast)?.coast ?? coast));
      else if (harbor && coast !== null) moveTo(harbor, coast);
    },
    choose: (coast, type) => apply(chooseHarbor(plan, coast, type), coast),
    remove: (coast) => apply(removeHarbor(plan, coast), coast),
    startMove: (coast) => setFocus({ mode: "move", coast, inTheWay: null }),
    tryClassic(turn = closestClassicTurn(harbors)) {
      const classic = classicPlan(turn);
      setFocus({
        mode: "classic",
        turn,
        plan: classic,
        replaced: harborsReplacedBy(classic, fillHarbors(plan)),
      });
    },
    undo() {
      select(nextHarborToCheck(fillHarbors(past.at(-1) ?? plan)));
      undoEdit(store, "harbors");
    },
  };
}
