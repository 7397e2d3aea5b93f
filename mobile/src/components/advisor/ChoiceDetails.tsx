import { pipCount, RESOURCES, roadHeading, startingCardsText, totalPips, type Choice } from "@island/shared";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Advisor } from "@/hooks/useAdvisor";
import { loneSettlement } from "@/lib/advisor/situation";
import { color, space } from "@/theme";
import { ResourceIcon } from "../board/ResourceIcon";
import { Txt } from "../ui/Txt";
import { Contest, Destination } from "./Destination";
import { Line } from "./Row";
import { SpotName } from "./SpotName";

function Fact({ name, children }: { name: string; children: ReactNode }): ReactElement {
  return (
    <Line>
      <Txt kind="overline" style={styles.name}>
        {name}
      </Txt>
      {children}
    </Line>
  );
}

/** The whole opening that a choice leads to. */
export function ChoiceDetails({ advisor, choice }: { advisor: Advisor; choice: Choice }): ReactElement {
  const { vertexId, edgeId, partner, pips, startingCards } = choice;
  const held = loneSettlement(advisor) !== null;
  return (
    <View testID="choice-details" style={styles.details}>
      <Fact name="Road">
        <Destination sites={advisor.sites} heading={roadHeading(vertexId, edgeId)} road={choice} />
      </Fact>
      <Contest advisor={advisor} road={choice} />
      {held && (
        <Fact name="With">
          <Txt kind="caption" tone={color.ink}>
            your
          </Txt>
          <SpotName sites={advisor.sites} vertexId={partner} />
        </Fact>
      )}
      <Fact name="Pips">
        {RESOURCES.map((resource) => (
          <View
            key={resource}
            accessible
            role="img"
            aria-label={`${pipCount(pips[resource])} of ${resource}`}
            style={styles.share}
          >
            <ResourceIcon resource={resource} size={20} />
            <Txt kind="label" tone={pips[resource] ? color.ink : color.muted}>
              {pips[resource]}
            </Txt>
          </View>
        ))}
        <Txt kind="label">= {totalPips([advisor.sites[vertexId], advisor.sites[partner]])}</Txt>
      </Fact>
      <Fact name="Cards">
        <Txt kind="caption" tone={color.ink}>
          {startingCardsText(startingCards)}
        </Txt>
      </Fact>
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: space.xs,
    marginHorizontal: space.sm,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: color.line,
  },
  name: { minWidth: 48 },
  share: { flexDirection: "row", alignItems: "center", gap: 3 },
});
