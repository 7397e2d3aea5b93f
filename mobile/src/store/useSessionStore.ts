import { guestSessionSchema, sessionSchema } from "@island/shared";
import { z } from "zod";
import { createPersistedStore } from "./persistedStore";

/** The guest is kept beside the account, so that signing out returns to it. */
export const useSessionStore = createPersistedStore(
  "session",
  z.object({
    guest: guestSessionSchema.nullable(),
    account: sessionSchema.extend({ email: z.string(), deleting: z.boolean().optional() }).nullable(),
    ended: z.object({ cause: z.enum(["deleted", "revoked"]), email: z.string().optional() }).nullable(),
  }),
  { guest: null, account: null, ended: null },
);

export function forgetEndedAccount(): void {
  useSessionStore.setState({ ended: null });
}
