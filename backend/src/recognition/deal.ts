import { shares, sum } from "./statistics";

/** States that hold a smaller share of all deals, as nearly all do, are skipped. */
const NEGLIGIBLE = 1e-13;

/**
 * Every way to deal a stock of pieces to the tiles, one each, solved exactly. A state counts the pieces of each
 * kind dealt so far, in mixed radix, and their total is the next tile. Weights are by tile, then by kind.
 */
export class Deal {
  private readonly strides: Int32Array;
  /** For each state, the next tile, and a bit for each kind still in stock. */
  private readonly tiles: Uint8Array;
  private readonly inStock: Uint16Array;
  private readonly rest: Float64Array;
  private readonly reached: Float64Array;

  constructor(stock: readonly number[]) {
    const statesOf = (counts: readonly number[]): number =>
      counts.reduce((states, count) => states * (count + 1), 1);
    const states = statesOf(stock);
    this.strides = Int32Array.from(stock, (_, kind) => statesOf(stock.slice(0, kind)));
    this.tiles = new Uint8Array(states);
    this.inStock = new Uint16Array(states);
    this.rest = new Float64Array(states);
    this.reached = new Float64Array(states);
    for (let state = 0; state < states; state++) {
      const dealt = stock.map((count, kind) => Math.floor(state / this.strides[kind]) % (count + 1));
      this.tiles[state] = sum(dealt);
      this.inStock[state] = sum(dealt.map((count, kind) => (count < stock[kind] ? 1 << kind : 0)));
    }
  }

  /** For each state, the summed weight of all ways to finish the deal, or that of the best way. */
  private weighRest(weights: Float64Array, bestOnly: boolean): void {
    const { strides, tiles, inStock, rest } = this;
    rest[rest.length - 1] = 1;
    for (let state = rest.length - 2; state >= 0; state--) {
      const row = tiles[state] * strides.length;
      let total = 0;
      for (let kinds = inStock[state]; kinds > 0; kinds &= kinds - 1) {
        const kind = 31 - Math.clz32(kinds & -kinds);
        const weight = weights[row + kind] * rest[state + strides[kind]];
        total = bestOnly ? Math.max(total, weight) : total + weight;
      }
      rest[state] = total;
    }
  }

  /** Each tile's chance of holding each kind, over all deals. */
  chances(weights: readonly number[][]): number[][] {
    const { strides, tiles, inStock, rest, reached } = this;
    const flat = new Float64Array(weights.flat());
    const totals = new Float64Array(flat.length);
    this.weighRest(flat, false);
    reached.fill(0)[0] = 1;
    for (let state = 0; state < rest.length - 1; state++) {
      if (reached[state] * rest[state] < NEGLIGIBLE * rest[0]) continue;
      const row = tiles[state] * strides.length;
      for (let kinds = inStock[state]; kinds > 0; kinds &= kinds - 1) {
        const kind = 31 - Math.clz32(kinds & -kinds);
        const weight = reached[state] * flat[row + kind];
        reached[state + strides[kind]] += weight;
        totals[row + kind] += weight * rest[state + strides[kind]];
      }
    }
    return weights.map((row, tile) => shares(row.map((_, kind) => totals[tile * strides.length + kind])));
  }

  /** Each tile's kind in the deal of greatest weight. */
  best(weights: readonly number[][]): number[] {
    const { strides, inStock, rest } = this;
    this.weighRest(new Float64Array(weights.flat()), true);
    let state = 0;
    return weights.map((row) => {
      const kind = row.findIndex(
        (weight, option) =>
          inStock[state] & (1 << option) && weight * rest[state + strides[option]] === rest[state],
      );
      state += strides[kind];
      return kind;
    });
  }
}
