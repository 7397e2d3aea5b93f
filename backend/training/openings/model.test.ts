import assert from "node:assert/strict";
import { test } from "node:test";
import { seededRandom, TERMS, WEIGHTS } from "@island/shared";
import { fitSeats, inTermOrder, openingTerms, pointShares, winChances } from "./model";
import { recordedGames } from "./records";

test("the fit finds the weights that made up some games, whatever each feature's scale", () => {
  const random = seededRandom(1);
  const features = Array.from({ length: 300 }, () =>
    Array.from({ length: 4 }, () => [20 * random(), random(), random()]),
  );
  const games = features.map((seats) => ({
    points: seats.map(([large, small]) => (0.1 * large - small) / 0.8),
  }));
  fitSeats(games, features).forEach((weight, at) => assert.ok(Math.abs(weight - [0.1, -1, 0][at]) < 0.005));
});

test("the advisor's weights are the best fit to the records, so no term has changed since they were fitted", () => {
  const games = recordedGames();
  assert.equal(games.length, 14_000);
  const slopes = TERMS.map(() => 0);
  openingTerms(games, WEIGHTS).forEach((seats, game) => {
    const shares = pointShares(games[game].points);
    winChances(inTermOrder(WEIGHTS), seats).forEach((chance, seat) =>
      seats[seat].forEach((amount, at) => (slopes[at] += ((chance - shares[seat]) * amount) / games.length)),
    );
  });
  slopes.forEach((slope, at) =>
    assert.ok(Math.abs(slope) < 0.001, `${TERMS[at]} is off by ${slope}: run openings:fit`),
  );
});
