import {
  analysisResultSchema,
  boardSchema,
  guestSessionSchema,
  mapCodeSchema,
  quotaSchema,
  savedCodeSchema,
  scanJobSchema,
  sessionSchema,
  type Credentials,
} from "@island/shared";
import { z } from "zod";
import { isRefusal } from "../lib/failure";
import { createSender, noBody, type ApiRequest } from "./httpSender";
import type { Account, IslandApi, SessionKeeper, Sessions } from "./islandApi";

export function createHttpApi(baseURL: string, sessions: SessionKeeper): IslandApi {
  const send = createSender(baseURL);
  let renewal: Promise<string> | null = null;

  /** Calls made at the same time share one renewal, so that a device never becomes two guests. */
  function renewGuest(): Promise<string> {
    const data = { deviceId: sessions.getState().guest?.deviceId };
    renewal ??= send(guestSessionSchema, { method: "POST", url: "/auth/guest", data })
      .then((guest) => {
        sessions.setState({ guest });
        return guest.token;
      })
      .finally(() => (renewal = null));
    return renewal;
  }

  async function sendAsGuest<T>(schema: z.ZodType<T>, request: ApiRequest): Promise<T> {
    const token = sessions.getState().guest?.token ?? (await renewGuest());
    try {
      return await send(schema, request, token);
    } catch (error) {
      if (!isRefusal(error, "unauthorized")) throw error;
      return send(schema, request, await renewGuest());
    }
  }

  /** A late reply must not touch whoever has signed in since. */
  function whileSignedIn({ token }: Account, change: Partial<Sessions>): void {
    if (sessions.getState().account?.token === token) sessions.setState(change);
  }

  /** An account whose token has died is dropped, and its call goes on as the guest's. */
  async function sendAsOwner<T>(schema: z.ZodType<T>, request: ApiRequest): Promise<T> {
    const { account } = sessions.getState();
    if (!account) return sendAsGuest(schema, request);
    try {
      const reply = await send(schema, request, account.token);
      if (account.deleting) whileSignedIn(account, { account: { ...account, deleting: false } });
      return reply;
    } catch (error) {
      if (!isRefusal(error, "unauthorized")) throw error;
      drop(account);
      return sendAsOwner(schema, request);
    }
  }

  function drop(account: Account): void {
    whileSignedIn(account, {
      account: null,
      ended: account.deleting ? { cause: "deleted" } : { cause: "revoked", email: account.email },
    });
  }

  /** Never sent as the guest, whose own codes it would delete. */
  async function deleteAccount(): Promise<void> {
    const { account } = sessions.getState();
    if (!account) return;
    const leaving = { ...account, deleting: true };
    sessions.setState({ account: leaving });
    try {
      await send(noBody, { method: "DELETE", url: "/account" }, account.token);
      drop(leaving);
    } catch (error) {
      if (!isRefusal(error, "unauthorized")) throw error;
      drop(account);
    }
  }

  /** The guest's token goes along so that the account adopts its codes and scans. */
  async function enter(url: string, credentials: Credentials): Promise<void> {
    const guestToken = sessions.getState().guest ? await renewGuest() : undefined;
    const session = await send(sessionSchema, { method: "POST", url, data: credentials }, guestToken);
    sessions.setState({ account: { ...session, email: credentials.email }, ended: null });
  }

  return {
    signUp: (credentials) => enter("/auth/signup", credentials),
    signIn: (credentials) => enter("/auth/signin", credentials),
    signOut: (token) => send(noBody, { method: "POST", url: "/auth/signout" }, token),
    deleteAccount,
    quota: () => sendAsOwner(quotaSchema, { url: "/quota" }),
    analyse: (data, signal) =>
      sendAsOwner(analysisResultSchema, { method: "POST", url: "/analysis", data, signal }),
    saveCode: (data) => sendAsOwner(savedCodeSchema, { method: "POST", url: "/codes", data }),
    openCode: (code) => send(boardSchema, { url: `/codes/${encodeURIComponent(code)}` }),
    myCodes: (before) => sendAsOwner(z.array(mapCodeSchema), { url: "/me/codes", params: { before } }),
    deleteCode: (code) =>
      sendAsOwner(noBody, { method: "DELETE", url: `/codes/${encodeURIComponent(code)}` }),
    uploadScan({ image, corners, idempotencyKey, onProgress, signal }) {
      const data = new FormData();
      data.append("corners", JSON.stringify(corners));
      data.append("image", image as Blob);
      return sendAsOwner(scanJobSchema, {
        method: "POST",
        url: "/scans",
        data,
        signal,
        // Left unset, axios labels a phone's form as URL-encoded, which Android refuses to send.
        headers: { "Content-Type": "multipart/form-data", "Idempotency-Key": idempotencyKey },
        onProgress,
      });
    },
    readScan: (id) => sendAsOwner(scanJobSchema, { url: `/scans/${id}` }),
    confirmScan(id, data, token) {
      const request = { method: "POST", url: `/scans/${id}/confirm`, data };
      return token ? send(boardSchema, request, token) : sendAsOwner(boardSchema, request);
    },
  };
}
