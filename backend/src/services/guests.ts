import type { GuestSession } from "@island/shared";
import { insertOwner, visitGuest } from "../repositories/owners";
import type { Context } from "./context";
import { hashSecret, newSecret } from "./secrets";
import { openSession } from "./sessions";

export async function resumeGuest({ db, now }: Context, deviceId: string): Promise<GuestSession | undefined> {
  const guest = await visitGuest(db, hashSecret(deviceId), now());
  return guest && { ...(await openSession(db, guest.id, now())), deviceId };
}

export function createGuest({ transaction, now }: Context): Promise<GuestSession> {
  const deviceId = newSecret();
  return transaction(async (tx) => {
    const guest = await insertOwner(tx, {
      deviceHash: hashSecret(deviceId),
      createdAt: now(),
      enteredAt: now(),
    });
    if (!guest) throw new Error("A new device id was taken already");
    return { ...(await openSession(tx, guest.id, now())), deviceId };
  });
}
