import { NO_TARGET_TEXT, type Road, type Site } from "@island/shared";
import type { ReactElement } from "react";
import type { Advisor } from "@/hooks/useAdvisor";
import { contestCaption } from "@/lib/advisor/captions";
import { color } from "@/theme";
import { Txt } from "../ui/Txt";
import { SpotName } from "./SpotName";

interface DestinationProps {
  sites: readonly Site[];
  /** Left out where the line above says it. */
  heading?: string;
  road: Road;
}

/** Where a road leads, for a Line. */
export function Destination({ sites, heading, road: { target } }: DestinationProps): ReactElement {
  const words = target === null ? [heading, NO_TARGET_TEXT] : [heading, "toward"];
  return (
    <>
      <Txt kind="caption" tone={color.ink}>
        {words.filter(Boolean).join(target === null ? ". " : ", ")}
      </Txt>
      {target !== null && <SpotName sites={sites} vertexId={target} />}
    </>
  );
}

/** Says so when a rival's road reaches the same spot. */
export function Contest({ advisor, road }: { advisor: Advisor; road: Road }): ReactElement | null {
  const contest = contestCaption(road, advisor);
  return contest ? (
    <Txt kind="caption" tone={color.caution}>
      {contest}
    </Txt>
  ) : null;
}
