export const DIE_FACES = 6;

/** The bytes below this fall evenly on six faces. Taking the other four too would favour 1 to 4. */
const FAIR_BYTES = 256 - (256 % DIE_FACES);

export type DicePair = [number, number];

function rollDie(randomByte: () => number): number {
  let byte = randomByte();
  while (byte >= FAIR_BYTES) byte = randomByte();
  return (byte % DIE_FACES) + 1;
}

export function rollDice(randomByte: () => number): DicePair {
  return [rollDie(randomByte), rollDie(randomByte)];
}
