import { domainToASCII } from "node:url";
import { ApiError, MAX_EMAIL_LENGTH } from "@island/shared";

/** One form for every spelling of a checked email: an international domain becomes punycode. */
export function storedEmail(email: string): string {
  const [name, domain] = email.split("@");
  // An ASCII domain stays as it is. The conversion would rewrite one that looks like a number.
  if (/^[a-z\d.-]+$/.test(domain)) return email;
  const ascii = domainToASCII(domain);
  if (!ascii || ascii.length > MAX_EMAIL_LENGTH)
    throw new ApiError("bad_request", `Check the spelling of "${domain}", which cannot be a domain.`);
  return `${name}@${ascii}`;
}
