import { ApiError, CODE_LENGTH, CODE_NOT_FOUND } from "@island/shared";

export const CODE_HINT = `A code has ${CODE_LENGTH} letters and digits, and never 0, O, 1 or I. You can paste a whole link too.`;

/** What stands under the code's field after a failure. Undefined when the code is not at fault. */
export function codeFault(error: unknown, typed = ""): string | undefined {
  if (!(error instanceof ApiError && error.code === "not_found")) return undefined;
  return typed.trim() ? CODE_NOT_FOUND : "Enter a code first.";
}
