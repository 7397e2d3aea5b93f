import { createHash, createHmac, randomBytes } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";
import type { Db } from "../db/database";
import { agreeOnKey } from "../repositories/serverKeys";

/** OWASP's figures for argon2id, which is the library's default algorithm. */
const PASSWORD_COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 } as const;

export function newSecret(): string {
  return randomBytes(32).toString("base64url");
}

/** For random secrets, which need no slow hash. */
export function hashSecret(secret: string): string {
  return createHash("sha256").update(secret).digest("base64url");
}

export async function loadKeyedHash(db: Db): Promise<(text: string) => string> {
  const key = await agreeOnKey(db, "keyed-hash", newSecret());
  return (text) => createHmac("sha256", key).update(text).digest("base64url");
}

/** Keyboards differ in how they compose an accented letter, so the text is normalised. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFKC"), PASSWORD_COST);
}

/** Takes as long without a stored hash as with one, so that timing does not tell whether an email exists. */
export async function passwordMatches(stored: string | null | undefined, password: string): Promise<boolean> {
  if (stored) return verify(stored, password.normalize("NFKC"));
  await hashPassword(password);
  return false;
}
