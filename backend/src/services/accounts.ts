import { ApiError, type Credentials, type GuestSession, type Session } from "@island/shared";
import type { Db } from "../db/database";
import { deleteCodesOf, moveCodes } from "../repositories/codes";
import {
  deleteOwner,
  findAccount,
  findGuest,
  insertOwner,
  lockOwner,
  type Owner,
} from "../repositories/owners";
import { deleteScansOf, moveScans } from "../repositories/scans";
import { deleteTokensOf } from "../repositories/tokens";
import type { Context } from "./context";
import { hashPassword, hashSecret, newSecret, passwordMatches } from "./secrets";
import { asOwner, openSession } from "./sessions";

export async function resumeGuest({ db, now }: Context, deviceId: string): Promise<GuestSession | undefined> {
  const guest = await findGuest(db, hashSecret(deviceId));
  return guest && { ...(await openSession(db, guest.id, now())), deviceId };
}

export function createGuest({ transaction, now }: Context): Promise<GuestSession> {
  const deviceId = newSecret();
  return transaction(async (tx) => {
    const guest = await insertOwner(tx, { deviceHash: hashSecret(deviceId), createdAt: now() });
    if (!guest) throw new Error("A new device id was taken already");
    return { ...(await openSession(tx, guest.id, now())), deviceId };
  });
}

/** Only a guest is adopted. It lives on, with its trial as used as before, for when the account signs out. */
async function enterAccount(tx: Db, accountId: string, now: Date, caller?: Owner): Promise<Session> {
  if (caller?.email === null) {
    await lockOwner(tx, caller.id);
    await moveCodes(tx, caller.id, accountId);
    await moveScans(tx, caller.id, accountId);
  }
  return openSession(tx, accountId, now);
}

export async function signUp(
  { transaction, now }: Context,
  { email, password }: Credentials,
  caller?: Owner,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  return transaction(async (tx) => {
    const account = await insertOwner(tx, { email, passwordHash, createdAt: now() });
    if (!account) throw new ApiError("email_taken", "That email has an account already. Sign in instead.");
    return enterAccount(tx, account.id, now(), caller);
  });
}

export async function signIn(
  context: Context,
  { email, password }: Credentials,
  caller?: Owner,
): Promise<Session> {
  const account = await findAccount(context.db, email);
  const matches = await passwordMatches(account?.passwordHash, password);
  if (!account || !matches) throw new ApiError("wrong_credentials", "The email or the password is wrong.");
  return asOwner(context, account.id, (tx) => enterAccount(tx, account.id, context.now(), caller));
}

/** A guest loses all that it saved but stays known by its device, so that its trial is not renewed. */
export function deleteAccount(context: Context, { id, email }: Owner): Promise<void> {
  return asOwner(context, id, async (tx) => {
    if (email !== null) return deleteOwner(tx, id);
    for (const deleteAllOf of [deleteCodesOf, deleteScansOf, deleteTokensOf]) await deleteAllOf(tx, id);
  });
}
