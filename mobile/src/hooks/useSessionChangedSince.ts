import { useState } from "react";
import { useSessionStore } from "@/store/useSessionStore";

/** Whether the player has signed in or out since this error was first shown. */
export function useSessionChangedSince(error: unknown): boolean {
  const token = useSessionStore((sessions) => sessions.account?.token);
  const [first, setFirst] = useState({ error, token });
  if (first.error !== error) setFirst({ error, token });
  return first.token !== token;
}
