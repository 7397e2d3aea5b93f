import { boardSchema, type Board } from "@island/shared";
import { MutationObserver } from "@tanstack/react-query";
import { z } from "zod";
import { isPassing } from "@/lib/failure";
import { soundItems } from "@/lib/salvage";
import { newId } from "@/services/newId";
import { api, queryClient } from "./api";
import { createPersistedStore } from "./persistedStore";
import { useSessionStore } from "./useSessionStore";

const errandSchema = z.discriminatedUnion("kind", [
  z.object({
    id: z.string(),
    kind: z.literal("confirmScan"),
    jobId: z.string(),
    board: boardSchema,
    token: z.string().optional(),
  }),
  z.object({ id: z.string(), kind: z.literal("revokeToken"), token: z.string() }),
]);

type Errand = z.output<typeof errandSchema>;

/** Calls that nobody waits for, kept until the server has answered them. */
const useOutboxStore = createPersistedStore("outbox", z.object({ errands: soundItems(errandSchema) }), {
  errands: [],
});

function send(errand: Errand): void {
  new MutationObserver<unknown>(queryClient, {
    mutationFn: () =>
      errand.kind === "confirmScan"
        ? api.confirmScan(errand.jobId, errand.board, errand.token)
        : api.signOut(errand.token),
    // One at a time, so that a token is not revoked while an earlier errand needs it.
    scope: { id: "outbox" },
    retry: (_, error) => isPassing(error),
    onSettled: () =>
      useOutboxStore.setState(({ errands }) => ({ errands: errands.filter(({ id }) => id !== errand.id) })),
  })
    .mutate()
    // A lasting refusal means that the scan or the token has gone already.
    .catch(() => undefined);
}

function post(errand: Errand): void {
  useOutboxStore.setState(({ errands }) => ({ errands: [...errands, errand] }));
  send(errand);
}

/** Takes up what an earlier run of the app left unsent. */
export function resumeOutbox(): void {
  useOutboxStore.getState().errands.forEach(send);
}

/** Has the server delete its copy of the scan's photo. */
export function reportConfirmedScan(jobId: string, board: Board): void {
  post({ id: newId(), kind: "confirmScan", jobId, board, token: useSessionStore.getState().account?.token });
}

/** Takes effect on the phone at once, and on the server when it can be reached. */
export function signOut(): void {
  const { account } = useSessionStore.getState();
  if (account) post({ id: newId(), kind: "revokeToken", token: account.token });
  useSessionStore.setState({ account: null });
}
