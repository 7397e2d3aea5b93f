import type { ReactElement } from "react";
import { useSavedCodes } from "@/hooks/useSavedCodes";
import { useSessionStore } from "@/store/useSessionStore";
import { Notice } from "../ui/Notice";

/** Shown unless the guest is known to have no codes, so that slow wifi cannot hide it. */
export function AdoptionNotice(): ReactElement | null {
  const isGuest = useSessionStore(({ guest, account }) => guest !== null && account === null);
  const codes = useSavedCodes(isGuest);
  if (!isGuest || codes.data?.length === 0) return null;
  return (
    <Notice
      title="This phone's codes move to the account"
      message="Codes saved here as a guest stay with the account, even after you sign out."
    />
  );
}
