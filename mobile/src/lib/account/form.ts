import { ApiError, signInSchema, signUpSchema, type Credentials, type ErrorCode } from "@island/shared";

export type EntryMode = "signin" | "signup";
export type FieldErrors = Partial<Credentials>;

const SCHEMAS = { signin: signInSchema, signup: signUpSchema };
const FIELD_AT_FAULT: Partial<Record<ErrorCode, keyof Credentials>> = {
  email_taken: "email",
  wrong_credentials: "password",
  rate_limited: "password",
};

/** The credentials to send, or else each field's first fault. */
export function checkEntry(
  mode: EntryMode,
  typed: Credentials,
): { credentials?: Credentials; errors: FieldErrors } {
  const { data, error } = SCHEMAS[mode].safeParse(typed);
  const faultIn = (field: keyof Credentials): string | undefined =>
    error?.issues.find(({ path }) => path[0] === field)?.message;
  return { credentials: data, errors: { email: faultIn("email"), password: faultIn("password") } };
}

/** The server's refusal, beside the field that it is about. Null for a failure that is about neither. */
export function refusedField(error: unknown): FieldErrors | null {
  if (!(error instanceof ApiError)) return null;
  const field = FIELD_AT_FAULT[error.code];
  return field ? { [field]: error.message } : null;
}
