import { ApiError, type Quota, SCAN_ALLOWANCE } from "@island/shared";

export interface RefusalView {
  title: string;
  message: string;
  remedy: "signIn" | "retry" | "wait";
}

export function remainingLabel(quota: Quota | undefined, failed: boolean): string {
  if (!quota) return failed ? "Scans unknown" : "Checking…";
  return `${quota.remaining} ${quota.remaining === 1 ? "scan" : "scans"} left`;
}

export function afterOneScan(quota: Quota): Quota {
  return { ...quota, used: quota.used + 1, remaining: Math.max(0, quota.remaining - 1) };
}

/** The allowance runs by the UTC month, so the date is the first wherever the phone is. */
export function resetDate(resetsAt: string): string {
  return new Date(resetsAt).toLocaleDateString("en-US", { month: "long", day: "numeric", timeZone: "UTC" });
}

function usedUp(quota: Quota | undefined, signedIn: boolean): RefusalView {
  if (!signedIn) {
    return {
      title: "Your trial scan is used",
      message: `Sign in for ${SCAN_ALLOWANCE.account} free scans every month.`,
      remedy: "signIn",
    };
  }
  const when = quota?.resetsAt ? `on ${resetDate(quota.resetsAt)}` : "next month";
  return {
    title: "This month's scans are used",
    message: `You get ${SCAN_ALLOWANCE.account} more ${when}.`,
    remedy: "wait",
  };
}

/** Why the server turned a scan down for its allowance or its pace, or null for any other error. */
export function refusalOf(error: unknown, quota: Quota | undefined, signedIn: boolean): RefusalView | null {
  if (!(error instanceof ApiError)) return null;
  if (error.code === "quota_exhausted") return usedUp(quota, signedIn);
  if (error.code !== "rate_limited") return null;
  return { title: "Too many tries for now", message: `${error.message} No scan was used.`, remedy: "retry" };
}

/** Why no new scan can start, or null when one can. */
export function startRefusal(
  error: unknown,
  quota: Quota | undefined,
  signedIn: boolean,
): RefusalView | null {
  return quota?.remaining === 0 ? usedUp(quota, signedIn) : refusalOf(error, quota, signedIn);
}
