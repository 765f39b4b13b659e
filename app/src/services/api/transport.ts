import { type Endpoint, LIMITS, type ResponseOf } from "@sidejudge/core";
import { type AxiosRequestConfig, create, isAxiosError, isCancel } from "axios";

import { ApiError, toApiError } from "./errors";

const TIMEOUT_MS = 15_000;
/** The system counts bytes as sent once it has buffered them, and it can buffer a whole chunk. */
const SEND_BUFFER_BYTES = LIMITS.chunkBytes;
/** 64 kbit/s. */
const SLOWEST_BYTES_PER_MS = 8;

type RequestParts = { params?: unknown; query?: unknown; body?: unknown };

/** Sends one request. Unless it was cancelled, a failure is an `ApiError`. */
export type Transport = (request: AxiosRequestConfig, accessToken?: string) => Promise<unknown>;

export function createTransport(baseUrl: string): Transport {
  const http = create({
    baseURL: baseUrl,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  return async (request, accessToken) => {
    const headers = { ...request.headers, Authorization: accessToken && `Bearer ${accessToken}` };
    try {
      return (await http.request({ ...request, headers })).data;
    } catch (error) {
      throw !isCancel(error) && isAxiosError(error) ? toApiError(error) : error;
    }
  };
}

export function describeRequest(
  { method, path }: Endpoint,
  { params, query, body }: RequestParts = {},
): AxiosRequestConfig {
  const values = params as Record<string, unknown>;
  const url = path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(String(values[name])));
  return { method, url, params: query, data: body };
}

export function readAnswer<E extends Endpoint>(endpoint: E, data: unknown): ResponseOf<E> {
  const answer = endpoint.response?.safeParse(data);
  if (answer?.error) throw new ApiError("server");
  return answer?.data as ResponseOf<E>;
}

export type UploadOptions = { signal?: AbortSignal };

/** A slow upload may take as long as it needs. It times out only when it stands still. */
export async function untilStalled(
  { signal }: UploadOptions,
  send: (watch: AxiosRequestConfig) => Promise<unknown>,
): Promise<unknown> {
  const upload = new AbortController();
  const abort = (): void => upload.abort();
  let timer = setTimeout(abort, TIMEOUT_MS);
  if (signal?.aborted) abort();
  signal?.addEventListener("abort", abort);
  try {
    return await send({
      timeout: 0,
      signal: upload.signal,
      onUploadProgress({ loaded }) {
        const drainMs = Math.min(loaded, SEND_BUFFER_BYTES) / SLOWEST_BYTES_PER_MS;
        clearTimeout(timer);
        timer = setTimeout(abort, drainMs + TIMEOUT_MS);
      },
    });
  } catch (error) {
    throw isCancel(error) && !signal?.aborted ? new ApiError("timeout") : error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abort);
  }
}
