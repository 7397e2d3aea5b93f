import { pipsOf, tallyRolls, type Roll, type Tally } from "@island/shared";

/** An empty chart shows the shape of fair dice, this high. */
const EMPTY_PEAK = 0.6;

export interface ChartColumn extends Tally {
  /** Heights are fractions of the tallest bar. */
  countHeight: number;
  expectedHeight: number;
  spoken: string;
}

export function chartColumns(rolls: readonly Roll[]): ChartColumn[] {
  const tallies = tallyRolls(rolls);
  const tallest = Math.max(1, ...tallies.flatMap(({ count, expected }) => [count, expected]));
  return tallies.map((tally) => ({
    ...tally,
    countHeight: tally.count / tallest,
    expectedHeight:
      rolls.length > 0 ? tally.expected / tallest : (EMPTY_PEAK * pipsOf(tally.total)) / pipsOf(7),
    spoken: `Total ${tally.total}: rolled ${tally.count}, expected ${tally.expected.toFixed(1)}`,
  }));
}

export function rollCountText(count: number): string {
  return `${count} ${count === 1 ? "roll" : "rolls"}`;
}

/** For a screen reader. With its count, the same total twice is heard as two rolls. */
export function lastRollText(rolls: readonly Roll[]): string {
  const last = rolls.at(-1);
  return last ? `Rolled ${last.total}. ${rollCountText(rolls.length)}` : "No roll yet";
}
