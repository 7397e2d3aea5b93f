import { siteNumbers, type Site } from "@island/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { scoreLines, siteCaption } from "@/lib/advisor/captions";
import { color, space } from "@/theme";
import { ResourceIcon } from "../board/ResourceIcon";
import { Txt } from "../ui/Txt";
import { Badge, PIN_PAINT } from "./Badge";
import { Row, type RowProps } from "./Row";

/** A row about one corner of the island, with an icon for each of its numbers. */
export function SiteRow({
  site,
  ...row
}: { site: Site; caption?: string } & Omit<RowProps, "title" | "caption">): ReactElement {
  const icons = (
    <View style={styles.icons}>
      {site.yields.map(({ resource }, place) => (
        <ResourceIcon key={place} resource={resource} size={18} />
      ))}
    </View>
  );
  return <Row title={siteNumbers(site)} icons={icons} caption={siteCaption(site)} {...row} />;
}

function Breakdown({ site }: { site: Site }): ReactElement {
  return (
    <View testID="score-breakdown" style={styles.breakdown}>
      {scoreLines(site).map(({ label, points }, place) => (
        <View key={place} accessible style={styles.line}>
          <Txt kind="caption" style={styles.words}>
            {label}
          </Txt>
          <Txt kind="label">{points}</Txt>
        </View>
      ))}
    </View>
  );
}

interface SpotRowProps extends Pick<RowProps, "onPress" | "onLayout"> {
  site: Site;
  rank: number;
  score: number;
  open: boolean;
}

/** A ranked spot, which opens to show how its score adds up. */
export function SpotRow({ site, rank, score, open, ...row }: SpotRowProps): ReactElement {
  return (
    <SiteRow
      {...row}
      testID="spot-row"
      site={site}
      name={`Spot ${rank}`}
      aria-expanded={open}
      chosen={open}
      badge={<Badge paint={PIN_PAINT[open ? "lead" : "rank"]} label={`${rank}`} />}
      trailing={score}
    >
      {open && <Breakdown site={site} />}
    </SiteRow>
  );
}

const styles = StyleSheet.create({
  icons: { flexDirection: "row", gap: 2 },
  breakdown: {
    gap: 2,
    marginHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: color.line,
  },
  line: { flexDirection: "row", gap: space.sm },
  words: { flex: 1 },
});
