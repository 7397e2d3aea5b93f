import { ApiError, type Credentials, type Session } from "@island/shared";
import type { Db } from "../db/database";
import { deleteCodesOf, moveCodes } from "../repositories/codes";
import {
  deleteOwner,
  findAccount,
  insertOwner,
  lockOwner,
  markAdopted,
  markSignedIn,
} from "../repositories/owners";
import { deleteScansOf, moveScans } from "../repositories/scans";
import { deleteTokensOf, type Caller } from "../repositories/tokens";
import type { Context } from "./context";
import { storedEmail } from "./emails";
import { admitGuess } from "./passwordGuesses";
import { admitWithin } from "./rateLimits";
import { hashPassword, passwordMatches } from "./secrets";
import { asCaller, openSession, signedOut } from "./sessions";

/** Whoever is signing up or in. */
export interface Visitor {
  address: string;
  guest?: Caller;
}

/** The adopted guest lives on, with its trial as used as before, for when the account signs out. */
async function enterAccount(
  { keyedHash, now }: Context,
  tx: Db,
  accountId: string,
  { address, guest }: Visitor,
): Promise<Session> {
  if (guest) await markAdopted(tx, guest.id, accountId);
  if (!(await lockOwner(tx, accountId))) throw signedOut();
  if (guest) for (const moveAll of [moveCodes, moveScans]) await moveAll(tx, guest.id, accountId);
  await markSignedIn(tx, accountId, keyedHash(address), now());
  return openSession(tx, accountId, now());
}

export async function signUp(context: Context, credentials: Credentials, visitor: Visitor): Promise<Session> {
  const email = storedEmail(credentials.email);
  const passwordHash = await hashPassword(credentials.password);
  return context.transaction(async (tx) => {
    const account = await insertOwner(tx, { email, passwordHash, createdAt: context.now() });
    if (!account) throw new ApiError("email_taken", "That email has an account already. Sign in instead.");
    const session = await enterAccount(context, tx, account.id, visitor);
    // Last, since every other sign-up from this address waits for the counter's row.
    await admitWithin(context, tx, { rule: "signUps", by: visitor.address });
    return session;
  });
}

export async function signIn(context: Context, credentials: Credentials, visitor: Visitor): Promise<Session> {
  const email = storedEmail(credentials.email);
  const account = await findAccount(context.db, email);
  const right = await passwordMatches(account?.passwordHash, credentials.password);

  const { address, guest } = visitor;
  const onOwnPhone = guest !== undefined && guest.adoptedBy === account?.id;
  const familiar = onOwnPhone || account?.addressHash === context.keyedHash(address);
  await admitGuess(context, { email, source: onOwnPhone ? guest.id : address, familiar, right });

  if (!account || !right) throw new ApiError("wrong_credentials", "The email or the password is wrong.");
  return context.transaction((tx) => enterAccount(context, tx, account.id, visitor));
}

/** A guest loses all that it saved but stays known by its device, so that its trial is not renewed. */
export function deleteAccount(context: Context, caller: Caller): Promise<void> {
  return asCaller(context, caller, async (tx) => {
    if (caller.email !== null) return deleteOwner(tx, caller.id);
    for (const deleteAllOf of [deleteCodesOf, deleteScansOf, deleteTokensOf])
      await deleteAllOf(tx, caller.id);
  });
}
