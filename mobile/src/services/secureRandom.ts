import { getRandomValues } from "expo-crypto";

/** Not `getRandomBytes`, which turns to Math.random in development. */
export function secureRandomByte(): number {
  return getRandomValues(new Uint8Array(1))[0];
}
