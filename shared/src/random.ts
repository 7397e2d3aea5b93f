/** Gives a number from 0 up to, but not including, 1. Rules take it as an argument so that they can be replayed. */
export type Random = () => number;

/** Mulberry32: repeatable, and not for secrets or dice. */
export function seededRandom(seed: number): Random {
  let state = seed | 0;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** A fair source seeded from one that may not be. It takes a draw for each bit, so that even a coin fills the seed. */
export function reseeded(source: Random): Random {
  let random = seededRandom(0);
  for (let bit = 0; bit < 32; bit++) random = seededRandom((random() + source()) * 2 ** 32);
  return random;
}

export function pickOne<T>(items: readonly T[], random: Random): T {
  return items[Math.floor(random() * items.length)];
}

export function shuffled<T>(items: readonly T[], random: Random): T[] {
  const result = [...items];
  for (let last = result.length - 1; last > 0; last--) {
    const other = Math.floor(random() * (last + 1));
    const held = result[last];
    result[last] = result[other];
    result[other] = held;
  }
  return result;
}
