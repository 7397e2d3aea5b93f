import { allowanceMonth, quotaExhausted, SCAN_ALLOWANCE, type Quota } from "@island/shared";
import type { Db } from "../db/database";
import type { Owner } from "../repositories/owners";
import { addUsage, findUsage, type Meter } from "../repositories/usage";
import type { Context } from "./context";

/** An account is metered by its email, so that deleting it and signing up again renews nothing. */
function allowanceOf({ keyedHash, now }: Context, owner: Owner): { meter: Meter; limit: number } {
  if (owner.email === null) {
    const periodStart = owner.createdAt.toISOString().slice(0, 10);
    return { meter: { subject: owner.id, periodStart, expiresAt: null }, limit: SCAN_ALLOWANCE.guest };
  }
  const { periodStart, resetsAt } = allowanceMonth(now());
  return {
    meter: { subject: keyedHash(owner.email), periodStart, expiresAt: new Date(resetsAt) },
    limit: SCAN_ALLOWANCE.account,
  };
}

export async function readQuota(context: Context, owner: Owner): Promise<Quota> {
  const { meter, limit } = allowanceOf(context, owner);
  const used = await findUsage(context.db, meter);
  return {
    userId: owner.id,
    isGuest: owner.email === null,
    used,
    limit,
    periodStart: meter.periodStart,
    remaining: Math.max(0, limit - used),
    resetsAt: meter.expiresAt?.toISOString() ?? null,
  };
}

export async function chargeScan(context: Context, tx: Db, owner: Owner): Promise<void> {
  const { meter, limit } = allowanceOf(context, owner);
  if (!(await addUsage(tx, meter, limit))) throw quotaExhausted(owner.email === null);
}
