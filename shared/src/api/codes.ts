import { z } from "zod";
import { boardSchema } from "../board/schema";

export const CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
export const CODE_LENGTH = 8;
export const CODE_NOT_FOUND = "Code not found";
export const LINK_SCHEME = "islandsetup";

const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

/** A code from one random byte per character. The alphabet's 32 letters divide 256, so none is favoured. */
export function codeFromBytes(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join("");
}

/** The code in what a player typed or pasted: any case, with spaces or dashes, or a link. Null when it holds none. */
export function readCode(typed: string): string | null {
  const text = typed.normalize("NFKC");
  const inLink = [...text.matchAll(/\/b\/([\w-]+)/gi)].at(-1)?.[1];
  const code = (inLink ?? text).replace(/[\s\u200b-\u2015\u2212-]/g, "").toUpperCase();
  return CODE_PATTERN.test(code) ? code : null;
}

export const savedCodeSchema = z.object({ code: z.string(), url: z.string() });

export const mapCodeSchema = z.object({
  code: z.string(),
  boardJson: boardSchema,
  ownerId: z.string().nullable(),
  createdAt: z.iso.datetime(),
});

export type SavedCode = z.infer<typeof savedCodeSchema>;
export type MapCode = z.infer<typeof mapCodeSchema>;
