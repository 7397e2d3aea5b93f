import { getRandomValues } from "expo-crypto";

/** 128 random bits as hex. A browser offers `randomUUID` only over https, which a table's own wifi lacks. */
export function newId(): string {
  return Array.from(getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, "0")).join(
    "",
  );
}
