import { CODE_LENGTH, CODE_NOT_FOUND, findCodes } from "@island/shared";
import { isRefusal } from "../failure";

export const CODE_HINT = `Type the ${CODE_LENGTH}-character code, or paste a link or a whole message. Codes never have 0, O, 1 or I in them.`;

const MOST_CHOICES = 10;

/** What stands under the code's field after a failure. Null when the text is not at fault. */
export function codeFault(error: unknown, typed = ""): { message: string; choices: string[] } | null {
  if (!isRefusal(error, "not_found")) return null;
  const codes = findCodes(typed);
  if (codes.length > 1)
    return {
      message: "There are several codes in this text. Choose one.",
      choices: codes.slice(0, MOST_CHOICES),
    };
  return { message: typed.trim() ? CODE_NOT_FOUND : "Enter a code first.", choices: [] };
}
