import { SNAKE_ORDER, spotLabel, type Choice } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Advisor } from "@/hooks/useAdvisor";
import { turnCaption } from "@/lib/advisor/captions";
import { choiceSign } from "@/lib/advisor/marks";
import { placeSettlement } from "@/lib/advisor/setup";
import { ownChoices } from "@/lib/advisor/situation";
import { undoPlacement } from "@/store/setupActions";
import { color, corner, space } from "@/theme";
import { IconButton } from "../ui/IconButton";
import { Status } from "../ui/Status";
import { Touch } from "../ui/Touch";
import { Txt } from "../ui/Txt";
import { Badge, PIN_PAINT, seatPaint } from "./Badge";

const DONE = { fill: color.good, ink: color.onAccent, rim: color.good };
/** The bar does not scroll, so its text must leave the list some room. */
const GROWTH = 1.3;

/** The snake of turns in the seats' colours, with the one being played drawn large. */
function TurnOrder({
  advisor: { players, seating },
  order,
}: {
  advisor: Advisor;
  order: number;
}): ReactElement {
  const seats = SNAKE_ORDER[players];
  return (
    <View
      accessible
      role="img"
      aria-label={`Turn ${order} of ${seats.length}. Seats play in the order ${seats.join(", ")}.`}
      style={styles.snake}
    >
      {seats.map((seat, turn) => (
        <View
          key={turn}
          style={[
            styles.turn,
            { backgroundColor: seatPaint(seating.colours, seat).fill },
            turn + 1 < order && styles.played,
            turn + 1 === order && styles.now,
          ]}
        />
      ))}
    </View>
  );
}

function PlaceButton({ advisor, choice }: { advisor: Advisor; choice: Choice }): ReactElement {
  const { sites, act } = advisor;
  const { vertexId } = choice;
  const place = ownChoices(advisor).indexOf(choice);
  return (
    <Touch
      label={`Place ${place > 0 ? `${place + 1} ` : ""}on ${spotLabel(sites, vertexId)}`}
      onPress={() => act((setup) => placeSettlement(setup, vertexId))}
      style={styles.place}
    >
      <Txt kind="strong" tone={color.onAccent} maxFontSizeMultiplier={GROWTH}>
        Place
      </Txt>
      <Badge paint={PIN_PAINT.later} label={choiceSign(place)} />
    </Touch>
  );
}

interface TurnBarProps {
  advisor: Advisor;
  /** What Place settles, while the player is choosing. */
  chosen?: Choice;
}

/** Whose turn it is and what to tap, with Undo. */
export function TurnBar({ advisor, chosen }: TurnBarProps): ReactElement {
  const { turn, seating, placements } = advisor;
  const { title, prompt } = turnCaption(turn, seating);
  const playing = turn.step !== "complete";
  const own = playing && turn.seat === seating.seat;
  return (
    <View style={styles.bar}>
      {playing ? (
        <Badge paint={seatPaint(seating.colours, turn.seat)} label={`${turn.seat}`} size={34} />
      ) : (
        <Badge paint={DONE} icon="checkmark" size={34} />
      )}
      <Status testID="turn" says={`${title}. ${prompt}`} style={styles.words}>
        <View style={styles.title}>
          <Txt kind="heading" tone={own ? color.accent : color.ink} maxFontSizeMultiplier={GROWTH}>
            {title}
          </Txt>
          {playing && !own && <TurnOrder advisor={advisor} order={turn.order} />}
        </View>
        <Txt kind="caption" maxFontSizeMultiplier={GROWTH}>
          {prompt}
        </Txt>
      </Status>
      {chosen && <PlaceButton advisor={advisor} choice={chosen} />}
      <IconButton
        repeatable
        icon="arrow-undo-outline"
        label="Undo"
        tone={color.accent}
        disabled={placements.length === 0}
        onPress={undoPlacement}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flex: 1 },
  title: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  place: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: corner.round,
    backgroundColor: color.accent,
  },
  snake: { flexDirection: "row", alignItems: "center", gap: 2 },
  turn: { width: 7, height: 7, borderRadius: corner.round, borderWidth: 1, borderColor: color.muted },
  played: { opacity: 0.3 },
  now: { height: 15, borderColor: color.ink },
});
