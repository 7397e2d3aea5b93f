import { ApiError, CODE_LENGTH, CODE_NOT_FOUND } from "@island/shared";

export const CODE_HINT = `Type the ${CODE_LENGTH}-character code, or paste a whole link. Codes never have 0, O, 1 or I in them.`;

/** What stands under the code's field after a failure. Undefined when the code is not at fault. */
export function codeFault(error: unknown, typed = ""): string | undefined {
  if (!(error instanceof ApiError && error.code === "not_found")) return undefined;
  return typed.trim() ? CODE_NOT_FOUND : "Enter a code first.";
}
