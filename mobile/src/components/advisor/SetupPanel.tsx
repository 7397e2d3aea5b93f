import { router } from "expo-router";
import type { ReactElement } from "react";
import { pieceCount } from "@/lib/advisor/setup";
import { choiceInFocus, ownPlan } from "@/lib/advisor/situation";
import { clearSetup } from "@/store/setupActions";
import { Button } from "../ui/Button";
import { AdviceList, type PanelProps } from "./AdviceList";
import { Choices } from "./Choices";
import { Forecast } from "./Forecast";
import { Production } from "./Production";
import { Recorder } from "./Recorder";
import { RoadRows } from "./RoadRows";
import { SectionTitle } from "./SectionTitle";
import { SeatQuestion } from "./TablePickers";
import { TurnBar } from "./TurnBar";

function OwnSettlement(panel: PanelProps): ReactElement {
  const { advisor } = panel;
  const plan = ownPlan(advisor);
  const outdated = plan?.picks.length === 0 && plan.choices.length > 0;
  return (
    <>
      {outdated && <SectionTitle title="Earlier advice, still free" />}
      <Choices {...panel} />
      <SectionTitle title="Top scores still free" hint="or tap any corner" />
    </>
  );
}

/** Leads with the choices on the player's turn, and is a quick recorder on the others'. */
export function SetupPanel(panel: PanelProps): ReactElement {
  const { advisor } = panel;
  const { turn, placements, seating, waiting } = advisor;
  const choosing = turn.step === "settlement" && turn.seat === seating.seat;
  // The choices would push down whatever stood in their place, so nothing does.
  const empty = choosing && waiting;
  return (
    <>
      <TurnBar advisor={advisor} chosen={choosing ? choiceInFocus(advisor, panel.focus) : undefined} />
      <AdviceList advisor={advisor} empty={empty} step={pieceCount(placements)}>
        {choosing && !empty && <OwnSettlement {...panel} />}
        {turn.step === "settlement" &&
          !choosing &&
          (seating.seat === null ? (
            <SeatQuestion advisor={advisor} />
          ) : (
            <Forecast advisor={advisor} seat={turn.seat} />
          ))}
        <Recorder advisor={advisor} hidden={turn.step !== "settlement" || empty} />
        {turn.step === "road" && <RoadRows advisor={advisor} seat={turn.seat} vertexId={turn.vertexId} />}
        {turn.step === "complete" && (
          <>
            <Production advisor={advisor} />
            <Button icon="dice-outline" label="Roll the dice" onPress={() => router.push("/dice")} />
          </>
        )}
        {placements.length > 0 && !empty && (
          <Button compact look="plain" label="Start over" onPress={() => void clearSetup()} />
        )}
      </AdviceList>
    </>
  );
}
