import { roadHeading, spotText } from "./names";
import { inTurnOrder } from "./placements";
import type { AnalysisRequest, Choice, Road, SeatPlan } from "./schema";
import type { Site } from "./spots";
import { contestText, listed, openingNote, reasonText, weaknessText } from "./wording";

function midSentence(text: string): string {
  return text[0].toLowerCase() + text.slice(1);
}

function verdict({ reasons, weakness }: Choice): string {
  const why = `Why: ${reasons.map((reason) => midSentence(reasonText(reason))).join("; ")}.`;
  return weakness ? `${why} The catch: ${midSentence(weaknessText(weakness))}.` : why;
}

/** A seat's plan as one paragraph. */
export function seatAdviceText(
  sites: readonly Site[],
  { placements, players }: AnalysisRequest,
  seat: number,
  { takenBefore, choices, roads }: SeatPlan,
): string {
  function pointing(vertexId: number, road: Road): string {
    const toward = road.target === null ? "" : `, toward ${spotText(sites, road.target)}`;
    const contest = contestText(road, placements);
    return `${roadHeading(vertexId, road.edgeId)}${toward}.${contest === null ? "" : ` ${contest}.`}`;
  }

  const held = inTurnOrder(placements).filter((placed) => placed.seat === seat);
  const sentences =
    roads.length > 0 ? [`Point your road ${pointing(held[held.length - 1].vertexId, roads[0])}`] : [];
  if (choices.length === 0) {
    const note = openingNote(held.map(({ vertexId }) => sites[vertexId]));
    return [...sentences, "Both of your settlements are placed.", note].join(" ");
  }

  const [next] = choices;
  if (takenBefore.length > 0) {
    const gone = listed(takenBefore.map((vertexId) => spotText(sites, vertexId)));
    sentences.push(`Expect ${gone} to go before your ${held.length > 0 ? "next " : ""}turn.`);
  }
  const take = held.length > 0 ? `Pair ${spotText(sites, next.partner)} with` : "Take";
  sentences.push(
    `${take} ${spotText(sites, next.vertexId)}.`,
    `Point its road ${pointing(next.vertexId, next)}`,
  );
  const second = seat === players ? "Then take" : "Your second spot is likely";
  if (held.length === 0) sentences.push(`${second} ${spotText(sites, next.partner)}.`);
  return [...sentences, verdict(next)].join(" ");
}
