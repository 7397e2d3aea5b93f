// Scores the opening model on games that it never saw. Run with `yarn workspace @island/backend openings:evaluate`.
import { otherTurn, pairScore, type Site } from "@island/shared";
import { indexOfMax, mean } from "../../src/recognition/statistics";
import { fitOpeningWeights, fitSeats, inTermOrder, openingTerms, winChances, type Features } from "./model";
import { ENGINES, recordedGames, type RecordedGame } from "./records";

const FOLDS = 3;

/** Learns from some games, and gives each seat's chance in the others. */
type Predictor = (seen: RecordedGame[], unseen: RecordedGame[]) => number[][];

function byOneFigure(figureOf: (first: Site, second: Site) => number): Predictor {
  const featuresOf = (games: RecordedGame[]): Features =>
    games.map(({ draft, points }) =>
      points.map((_, turn) => [figureOf(draft.taken[turn], draft.taken[otherTurn(draft, turn)])]),
    );
  return (seen, unseen) => {
    const weights = fitSeats(seen, featuresOf(seen));
    return featuresOf(unseen).map((seats) => winChances(weights, seats));
  };
}

const PREDICTORS: Record<string, Predictor> = {
  "Pips alone": byOneFigure((first, second) => first.pips + second.pips),
  "The pair's score": byOneFigure(pairScore),
  "The model": (seen, unseen) => {
    const weights = fitOpeningWeights(seen);
    return openingTerms(unseen, weights).map((seats) => winChances(inTermOrder(weights), seats));
  },
};

const games = recordedGames();
for (const [name, predict] of Object.entries(PREDICTORS)) {
  const verdicts = Array.from({ length: FOLDS }, (_, fold) => {
    const seen = games.filter((_, index) => index % FOLDS !== fold);
    const unseen = games.filter((_, index) => index % FOLDS === fold);
    return predict(seen, unseen).map((chances, index) => ({ chances, ...unseen[index] }));
  }).flat();
  const cells = ENGINES.map((engine) => {
    const own = verdicts.filter((verdict) => verdict.engine === engine);
    const loss = mean(own.map(({ chances, winner }) => -Math.log(chances[winner])));
    const named = mean(own.map(({ chances, winner }) => Number(indexOfMax(chances) === winner)));
    return `${engine}: log loss ${loss.toFixed(3)}, favourite wins ${(100 * named).toFixed(1)}%`;
  });
  console.log(name.padEnd(18), cells.join("; "));
}
