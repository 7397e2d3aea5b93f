import { z } from "zod";

export const MAX_EMAIL_LENGTH = 254;

/** Soft hyphens and marks of direction, which come along when an address is pasted. */
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Every script, without control codes, half characters or private ones. */
const BEYOND_ASCII = "\\u00a1-\\ud7ff\\uf900-\\uffef\\u{10000}-\\u{3ffff}";
const STRAY_IN_NAME = new RegExp(`[^\\w.!#$%&'*+/=?^\`{|}~${BEYOND_ASCII}-]`, "u");
const STRAY_IN_DOMAIN = new RegExp(`[^a-z\\d.${BEYOND_ASCII}-]`, "u");

/** Keyboards differ in case, in width, in how they compose an accent, and in their dot and apostrophe. */
function plainSpelling(typed: string): string {
  const text = typed.replace(INVISIBLE, "").normalize("NFKC").toLowerCase().normalize("NFKC");
  return text.replaceAll("\u3002", ".").replaceAll("\u2019", "'").trim();
}

function shapeFault(email: string): string | undefined {
  if (email.length > MAX_EMAIL_LENGTH) return "That email address is too long.";
  const [name, domain, ...further] = email.split("@");
  if (further.length > 0) return "An email address has only one @.";
  if (!name || !domain) return "Enter an email address, such as name@example.com.";
  if (/\s/.test(email)) return "An email address has no spaces.";
  const stray = STRAY_IN_NAME.exec(name) ?? STRAY_IN_DOMAIN.exec(domain);
  if (stray) return `Check the ${JSON.stringify(stray[0])} in your email address.`;
  if (domain.split(".").some((label) => /^-|-$|^$/.test(label)))
    return `A dot or a dash is out of place in "${domain}".`;
}

function endingFault(email: string): string | undefined {
  const [, domain] = email.split("@");
  if (!/\.[^.\d][^.]+$/.test(domain)) return `The domain "${domain}" lacks its ending, such as .com.`;
}

function emailSchema(faultOf: (email: string) => string | undefined): z.ZodString {
  return z
    .string("Enter your email address.")
    .overwrite(plainSpelling)
    .superRefine((email, check) => {
      const fault = faultOf(email);
      if (fault) check.addIssue(fault);
    })
    .meta({ format: "idn-email", maxLength: MAX_EMAIL_LENGTH });
}

/** Accounts exist whose domain has no ending, and they sign in. */
export const knownEmailSchema = emailSchema(shapeFault);
export const newEmailSchema = emailSchema((email) => shapeFault(email) ?? endingFault(email));
