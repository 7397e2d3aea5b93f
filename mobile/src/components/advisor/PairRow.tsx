import { siteNumbers, type OpeningPair, type Site } from "@island/shared";
import type { ReactElement } from "react";
import { Badge, PIN_PAINT } from "./Badge";
import { Row, type RowProps } from "./Row";

interface PairRowProps extends Pick<RowProps, "onPress" | "testID"> {
  pair: OpeningPair;
  sites: readonly Site[];
  rank: number;
  chosen: boolean;
  /** Leaves the note out until the pair is chosen. */
  brief?: boolean;
}

export function PairRow({ pair, sites, rank, chosen, brief, ...row }: PairRowProps): ReactElement {
  const [a, b] = [sites[pair.a], sites[pair.b]];
  const name = rank === 1 ? "Recommended pair" : `Pair ${rank}`;
  const note = rank === 1 ? `${name}. ${pair.note}` : pair.note;
  return (
    <Row
      {...row}
      name={name}
      aria-expanded={chosen}
      chosen={chosen}
      badge={
        <Badge
          paint={PIN_PAINT[chosen ? "lead" : "later"]}
          label={`${rank}`}
          icon={rank === 1 ? "link" : undefined}
        />
      }
      title={`${siteNumbers(a)} + ${siteNumbers(b)}`}
      caption={brief && !chosen ? name : note}
      trailing={pair.score}
    />
  );
}
