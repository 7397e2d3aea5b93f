import {
  analysisResultSchema,
  ApiError,
  boardSchema,
  errorBodySchema,
  guestSessionSchema,
  mapCodeSchema,
  quotaSchema,
  savedCodeSchema,
  scanJobSchema,
  sessionSchema,
  type Credentials,
} from "@island/shared";
import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from "axios";
import { z } from "zod";
import { ConnectionError } from "../lib/failure";
import type { IslandApi, SessionKeeper } from "./islandApi";

const TIMEOUT_MS = 15_000;
const noBody = z.unknown().transform((): void => undefined);

function asAppError(error: unknown): unknown {
  if (isCancel(error) || !isAxiosError(error)) return error;
  const refusal = errorBodySchema.safeParse(error.response?.data).data?.error;
  return refusal
    ? new ApiError(refusal.code, refusal.message, refusal.details)
    : new ConnectionError(error.message);
}

export function createHttpApi(baseURL: string, sessions: SessionKeeper): IslandApi {
  const http = axios.create({ baseURL, timeout: TIMEOUT_MS });
  let renewal: Promise<string> | null = null;

  async function send<T>(schema: z.ZodType<T>, request: AxiosRequestConfig, token?: string): Promise<T> {
    const headers = { ...request.headers, Authorization: token && `Bearer ${token}` };
    const { data } = await http
      .request({ ...request, headers })
      .catch((error) => Promise.reject(asAppError(error)));
    const reply = schema.safeParse(data);
    // A wifi login page answers 200 with something else.
    if (!reply.success) throw new ConnectionError("The reply did not come from the server");
    return reply.data;
  }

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

  async function sendAsGuest<T>(schema: z.ZodType<T>, request: AxiosRequestConfig): Promise<T> {
    const token = sessions.getState().guest?.token ?? (await renewGuest());
    try {
      return await send(schema, request, token);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === "unauthorized")) throw error;
      return send(schema, request, await renewGuest());
    }
  }

  function sendAsOwner<T>(schema: z.ZodType<T>, request: AxiosRequestConfig): Promise<T> {
    const { account } = sessions.getState();
    return account ? send(schema, request, account.token) : sendAsGuest(schema, request);
  }

  /** The guest's token goes along so that the account adopts its codes and scans. */
  async function enter(url: string, credentials: Credentials): Promise<void> {
    const guestToken = sessions.getState().guest ? await renewGuest() : undefined;
    const session = await send(sessionSchema, { method: "POST", url, data: credentials }, guestToken);
    sessions.setState({ account: { ...session, email: credentials.email } });
  }

  return {
    signUp: (credentials) => enter("/auth/signup", credentials),
    signIn: (credentials) => enter("/auth/signin", credentials),
    async signOut() {
      const token = sessions.getState().account?.token;
      sessions.setState({ account: null });
      // The phone has forgotten the token, so signing out holds without a connection too.
      if (token) await send(noBody, { method: "POST", url: "/auth/signout" }, token).catch(() => undefined);
    },
    async deleteAccount() {
      await sendAsOwner(noBody, { method: "DELETE", url: "/account" });
      sessions.setState({ account: null });
    },
    quota: () => sendAsOwner(quotaSchema, { url: "/quota" }),
    analyse: (data, signal) =>
      sendAsOwner(analysisResultSchema, { method: "POST", url: "/analysis", data, signal }),
    saveCode: (data) => sendAsOwner(savedCodeSchema, { method: "POST", url: "/codes", data }),
    openCode: (code) => send(boardSchema, { url: `/codes/${encodeURIComponent(code)}` }),
    myCodes: () => sendAsOwner(z.array(mapCodeSchema), { url: "/me/codes" }),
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
        onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      });
    },
    readScan: (id) => sendAsOwner(scanJobSchema, { url: `/scans/${id}` }),
    confirmScan: (id, data) =>
      sendAsOwner(boardSchema, { method: "POST", url: `/scans/${id}/confirm`, data }),
  };
}
