import { ApiError, errorBodySchema } from "@island/shared";
import axios, { isAxiosError, type AxiosRequestConfig } from "axios";
import { z } from "zod";
import { ConnectionError } from "../lib/failure";
import { watchSilence } from "../lib/silence";

const WIFI_LOGIN_REQUIRED = 511;

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  "method" | "url" | "params" | "headers" | "data"
> {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

type Send = <T>(replySchema: z.ZodType<T>, request: ApiRequest, token?: string) => Promise<T>;

export const noBody = z.literal("").transform((): void => undefined);

function asAppError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  const refusal = errorBodySchema.safeParse(error.response?.data).data?.error;
  if (refusal) return new ApiError(refusal.code, refusal.message, refusal.details);
  // A proxy that answers for a broken server shows that the phone's own connection works.
  const status = error.response?.status ?? 0;
  return status >= 500 && status !== WIFI_LOGIN_REQUIRED
    ? new ApiError("unavailable", "Your connection is fine, and nothing is lost. Try again in a moment.")
    : new ConnectionError(error.message);
}

/** Sends one request and checks its reply. Axios's own timeout would cut an upload that is still moving. */
export function createSender(baseURL: string): Send {
  const http = axios.create({ baseURL });
  return async (replySchema, { signal, onProgress, headers, ...request }, token) => {
    const cutOff = new AbortController();
    const abort = (): void => cutOff.abort();
    if (signal?.aborted) abort();
    signal?.addEventListener("abort", abort);
    const silence = watchSilence(abort);
    const { data } = await http
      .request({
        ...request,
        headers: { ...headers, Authorization: token && `Bearer ${token}` },
        signal: cutOff.signal,
        onDownloadProgress: () => silence.moved(),
        onUploadProgress({ loaded, progress }) {
          silence.moved(loaded);
          onProgress?.(progress ?? 0);
        },
      })
      .catch((error) => Promise.reject(signal?.aborted ? error : asAppError(error)))
      .finally(silence.stop);
    const reply = replySchema.safeParse(data);
    // A wifi login page answers 200 with something else.
    if (!reply.success) throw new ConnectionError("The reply did not come from the server");
    return reply.data;
  };
}
