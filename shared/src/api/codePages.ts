import { z } from "zod";
import { CODE_ALPHABET, CODE_LENGTH, type MapCode } from "./codes";

export const CODES_PER_PAGE = 100;

/** A place in the list: a code and when it was saved. It stays good when that code is deleted. */
const cursorSchema = z
  .string()
  .regex(new RegExp(`^\\d{1,14}-[${CODE_ALPHABET}]{${CODE_LENGTH}}$`), "Expected MILLISECONDS-CODE")
  .transform((cursor) => {
    const [time, code] = cursor.split("-");
    return { createdAt: new Date(Number(time)), code };
  });

export const codesQuerySchema = z.object({ before: cursorSchema.optional() });

export type CodesCursor = z.infer<typeof cursorSchema>;

/** What to send as `before` for the page after this one. Nothing follows a page that is not full. */
export function nextCodesCursor(page: MapCode[]): string | undefined {
  const last = page.at(CODES_PER_PAGE - 1);
  return last && `${Date.parse(last.createdAt)}-${last.code}`;
}
