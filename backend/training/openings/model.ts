import {
  layRoads,
  openingsBy,
  otherTurn,
  RESOURCES,
  TERMS,
  termsFrom,
  termsOf,
  type Terms,
} from "@island/shared";
import { mean, softmax } from "../../src/recognition/statistics";
import { descend } from "../descent";
import type { RecordedGame } from "./records";

const SCHEDULE = { steps: 200, learningRate: 1, decay: 0.0001 };
const ROUNDS = 3;
/** Final points say more about an opening than the winner alone. Each adds this to the logarithm of a seat's share. */
const POINT_WORTH = 0.8;

/** By game, seat and feature. */
export type Features = number[][][];

/** Each seat's chance to win. */
export function winChances(weights: readonly number[], seats: readonly number[][]): number[] {
  return softmax(seats.map((seat) => seat.reduce((total, amount, at) => total + amount * weights[at], 0)));
}

/** What the fit aims each seat's chance at. */
export function pointShares(points: readonly number[]): number[] {
  return softmax(points.map((count) => POINT_WORTH * count));
}

/** A softmax over each game's seats, linear in their features. */
export function fitSeats(games: readonly RecordedGame[], features: Features): number[] {
  const seats = features.flat();
  // One learning rate suits all the features once they are spread alike.
  const spreads = seats[0].map((_, at) => {
    const middle = mean(seats.map((seat) => seat[at]));
    return Math.sqrt(mean(seats.map((seat) => (seat[at] - middle) ** 2)));
  });
  const lessons = games.map(({ points }, game) => ({
    scaled: features[game].map((seat) => seat.map((amount, at) => amount / spreads[at])),
    shares: pointShares(points),
  }));
  const [fitted] = descend([spreads.map(() => 0)], SCHEDULE, ([weights], [gradient]) => {
    for (const { scaled, shares } of lessons) {
      winChances(weights, scaled).forEach((chance, seat) => {
        const error = (chance - shares[seat]) / lessons.length;
        for (let at = 0; at < weights.length; at++) gradient[at] += error * scaled[seat][at];
      });
    }
  });
  return fitted.map((weight, at) => weight / spreads[at]);
}

export function inTermOrder(terms: Terms): number[] {
  return TERMS.map((term) => terms[term]);
}

/** The terms of every opening. `weights` value the roads' targets. */
export function openingTerms(games: readonly RecordedGame[], weights: Terms): Features {
  return games.map(({ draft, points }) => {
    const roads = layRoads(openingsBy(weights), draft);
    return points.map((_, first) => {
      const second = otherTurn(draft, first);
      return inTermOrder(
        termsOf(draft.taken[first], draft.taken[second], roads[first].gain, roads[second].gain),
      );
    });
  });
}

/** A road's target is valued by the model itself: by pips at first, and then by each round's weights. */
export function fitOpeningWeights(games: readonly RecordedGame[]): Terms {
  let weights = termsFrom((term) => Number(RESOURCES.some((resource) => resource === term)));
  for (let round = 0; round < ROUNDS; round++) {
    const fitted = fitSeats(games, openingTerms(games, weights));
    weights = termsFrom((_, index) => fitted[index]);
  }
  return weights;
}
