import { z } from "zod";
import { coastOf } from "../board/harbors";
import { boardSchema, type Layout } from "../board/schema";

export const CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
export const CODE_LENGTH = 8;
export const CODE_NOT_FOUND = "Code not found";
export const LINK_SCHEME = "islandsetup";

const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

/** A code from one random byte per character. The alphabet's 32 letters divide 256, so none is favoured. */
export function codeFromBytes(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join("");
}

/** The same for any two boards with the same pieces in the same places. */
export function layoutKey({ tiles, harbors }: Layout): string {
  return [
    ...tiles.map(({ terrain, number }) => `${terrain}${number ?? ""}`),
    ...harbors.map((harbor) => `${coastOf(harbor)}${harbor.type}`).sort(),
  ].join();
}

const INVISIBLE = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const DASH = /[\u2010-\u2015\u2212]/g;
/** Some chats wrap a link in one of their own, which escapes its slashes. */
const IN_LINK = /(?:\/b\/|%2Fb%2F|[?&]code=)([a-z\d]{4}-?[a-z\d]{4})(?![a-z\d])/gi;
const WORD = /([a-z\d]+)/gi;
/** Looks ahead, so that a half can pair with the word before it and with the word after it. */
const TWO_HALVES = /(?:^|[^a-z\d])(?=([a-z\d]{4}[\s-]{1,3}[a-z\d]{4})(?![a-z\d]))/gi;
const AFTER_LABEL = /code(?: is)?[^a-z\d]{1,4}([a-z\d]{4}[ -]?[a-z\d]{4})(?![a-z\d])/gi;

function captures(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), ([, found]) => found.replace(/[\s-]/g, ""));
}

/** "Saturday" and a phone number fit the alphabet too, but are not written the way that codes are. */
function looksLikeCode(word: string): boolean {
  return /[a-z]/i.test(word) && (/\d/.test(word) || word === word.toUpperCase());
}

/** The different codes in any typed or pasted text. Less likely readings count only where no likelier one is found. */
export function findCodes(typed: string): string[] {
  const text = typed.normalize("NFKC").replace(INVISIBLE, "").replace(DASH, "-");
  const prose = text
    .split(/\s+/)
    .filter((part) => !part.includes("://") && captures(part, IN_LINK).length === 0)
    .join(" ");
  const words = captures(prose, WORD);
  const readings = [
    [...captures(text, IN_LINK), ...words.filter(looksLikeCode)],
    captures(prose, TWO_HALVES).filter(looksLikeCode),
    captures(prose, AFTER_LABEL),
    [words.join(""), ...words],
  ].map((found) => found.map((word) => word.toUpperCase()).filter((code) => CODE_PATTERN.test(code)));
  return [...new Set(readings.find((codes) => codes.length > 0))];
}

/** The one code in a text. Null when it holds none, or several. */
export function readCode(typed: string): string | null {
  const codes = findCodes(typed);
  return codes.length === 1 ? codes[0] : null;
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
