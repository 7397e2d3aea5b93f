import {
  addImpliedHarbor,
  chooseHarbor,
  classicPlan,
  closestClassicPlan,
  fillHarbors,
  moveHarbor,
  nextHarborToSet,
  removeHarbor,
  type HarborPlace,
  type HarborPlan,
  type HarborType,
  type Point,
} from "@island/shared";
import { useMemo, useState } from "react";
import { coastAt } from "@/lib/scan/ports";
import { haptics } from "@/services/haptics";
import { editHarbors, undoHarborEdit, useScanEditsStore } from "@/store/useScanEditsStore";
import { useAndroidBack } from "./useAndroidBack";

export interface HarborChooser {
  harbors: HarborPlace[];
  /** A coast position, with or without a harbor. */
  selected: number | null;
  /** The harbor at that position. */
  harbor: HarborPlace | undefined;
  moving: boolean;
  isClassic: boolean;
  canUndo: boolean;
  select: (coast: number | null) => void;
  tapBoard: (point: Point) => void;
  choose: (type: HarborType) => void;
  setMoving: (moving: boolean) => void;
  remove: () => void;
  /** Lays the classic frame, or turns it by one side when it is laid already. */
  layClassic: () => void;
  undo: () => void;
}

export function useHarborChooser(): HarborChooser {
  const { now: plan, past } = useScanEditsStore((state) => state.harbors);
  const harbors = useMemo(() => fillHarbors(plan), [plan]);
  const [selected, setSelected] = useState(() => nextHarborToSet(harbors));
  const [moving, setMoving] = useState(false);
  const harbor = harbors.find(({ coast }) => coast === selected);
  useAndroidBack(moving, () => setMoving(false));

  function select(coast: number | null): void {
    setSelected(coast);
    setMoving(false);
  }

  function apply(next: HarborPlan, after?: number): void {
    editHarbors(next);
    select(nextHarborToSet(fillHarbors(next), after));
  }

  return {
    harbors,
    selected,
    harbor,
    moving,
    isClassic: plan.classicTurn !== null,
    canUndo: past.length > 0,
    select,
    setMoving,
    tapBoard(point) {
      const coast = coastAt(point, moving ? [] : harbors);
      if (coast === null) return select(null);
      haptics.tick();
      const next = moving && harbor ? moveHarbor(plan, harbor, coast) : addImpliedHarbor(plan, coast);
      if (next) editHarbors(next);
      select(coast);
    },
    choose(type) {
      if (selected !== null) apply(chooseHarbor(plan, selected, type), selected);
    },
    remove() {
      if (selected !== null) editHarbors(removeHarbor(plan, selected));
      select(null);
    },
    layClassic() {
      apply(plan.classicTurn === null ? closestClassicPlan(harbors) : classicPlan(plan.classicTurn + 1));
    },
    undo() {
      select(nextHarborToSet(fillHarbors(past.at(-1) ?? plan)));
      undoHarborEdit();
    },
  };
}
