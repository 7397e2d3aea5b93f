import {
  BOX_HARBORS,
  COAST,
  draftHarborMismatches,
  harborName,
  harborNoun,
  isKnown,
  isSurplusHarbor,
  type HarborPlace,
  type HarborType,
  type KnownHarbor,
} from "@island/shared";
import type { SpokenPart } from "../board/spoken";
import { capitalised } from "./words";

export function shortHarborName(type: HarborType): string {
  return type === "generic3" ? harborName(type) : capitalised(type);
}

/** A guess is not counted. */
export function harborCount(harbors: readonly HarborPlace[]): string {
  return `${harbors.filter(isKnown).length} of ${BOX_HARBORS.length}`;
}

/** Whether the harbor's type is put to the player as a question: it is a guess, or was read once too often. */
export function isInQuestion(harbors: readonly HarborPlace[], harbor: HarborPlace): boolean {
  return harbor.doubtful || (harbor.origin === "read" && isSurplusHarbor(harbors, harbor));
}

/** What is asked about a coast position, with or without a harbor. */
export function harborPrompt(harbors: readonly HarborPlace[], harbor: HarborPlace | undefined): string {
  if (!harbor) return "Add a harbor here?";
  if (!harbor.type) return "Which harbor is this?";
  const name = capitalised(harborNoun(harbor.type));
  return isInQuestion(harbors, harbor) ? `${name}. Is that right?` : name;
}

export function overviewPrompt(harbors: readonly HarborPlace[]): string {
  if (harbors.length < BOX_HARBORS.length)
    return `Tap where ${harbors.length > 0 ? "another" : "a"} harbor is`;
  return draftHarborMismatches(harbors).at(0) ?? "Tap a harbor to change it";
}

interface PortsHint {
  mood: "info" | "good" | "caution";
  title: string;
  message: string;
}

/** What stands in place of the crops where there are none to show. */
export function overviewHint(harbors: readonly HarborPlace[]): PortsHint {
  if (harbors.length < BOX_HARBORS.length)
    return { mood: "info", title: "Start anywhere", message: "Set a few, and the rest are suggested." };
  if (draftHarborMismatches(harbors).length > 0)
    return { mood: "caution", title: "Not finished", message: "Tap a harbor that has a ring." };
  return { mood: "good", title: "All 9 harbors are set", message: "They match the box." };
}

export function movePrompt(inTheWay: HarborPlace | null): PortsHint {
  if (!inTheWay) return { mood: "info", title: "Tap its dot on the coast", message: "Pinch to zoom in." };
  return {
    mood: "caution",
    title: `${inTheWay.type ? `The ${harborNoun(inTheWay.type)}` : "Another harbor"} is in the way`,
    message: "Move or remove that one first.",
  };
}

/** Says beforehand what the classic frame would cost. */
export function classicPrompt(replaced: readonly KnownHarbor[]): PortsHint {
  if (replaced.length === 0)
    return { mood: "info", title: "Rotate until it matches", message: "Compare the ore harbor with yours." };
  const names = replaced.map(({ type }) => shortHarborName(type)).join(", ");
  return { mood: "caution", title: `It replaces ${replaced.length} of your harbors`, message: names };
}

/** One word for how far a harbor can be trusted. */
export function harborStanding(harbors: readonly HarborPlace[], harbor: HarborPlace): string {
  if (!isKnown(harbor)) return "Check";
  return isSurplusHarbor(harbors, harbor) ? "Extra" : capitalised(harbor.origin);
}

export function describeHarbor(harbor: HarborPlace | undefined): string {
  if (!harbor) return "no harbor";
  if (!harbor.type) return "type not set";
  return `${harborName(harbor.type)}, ${harbor.doubtful ? "to check" : harbor.origin}`;
}

export function spokenCoast(harbors: readonly HarborPlace[]): SpokenPart[] {
  return COAST.map(({ x, y, tiles }, coast) => {
    const harbor = describeHarbor(harbors.find((place) => place.coast === coast));
    const label = `Coast ${coast + 1}, beside tile ${tiles[0] + 1}: ${harbor}`;
    return { x, y, id: `coast-${coast}`, label, pressable: true };
  });
}
