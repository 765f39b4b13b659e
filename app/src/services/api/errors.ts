import { type ErrorBody, errorSchema } from "@sidejudge/core";
import { type AxiosError } from "axios";

/** No answer, no answer in time, a 4xx, or anything else that is not what was asked for. */
type FailureKind = "offline" | "timeout" | "refused" | "server";

const MESSAGES: Record<FailureKind, string> = {
  offline: "Can't reach the server. Check your connection and try again.",
  timeout: "The server took too long to answer. Try again.",
  refused: "The server turned that request down.",
  server: "The server had a problem. Try again in a moment.",
};

/** A failed request. Its message is fit to show. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly kind: FailureKind;
  /** Null where no answer came. */
  readonly status: number | null;
  /** Null where the answer did not come from our server, but from a proxy or a Wi-Fi portal. */
  readonly code: string | null;
  readonly fields: Record<string, string>;

  constructor(kind: FailureKind, status: number | null = null, body?: ErrorBody["error"]) {
    super(body?.message ?? MESSAGES[kind]);
    this.kind = kind;
    this.status = status;
    this.code = body?.code ?? null;
    this.fields = body?.fields ?? {};
  }
}

export function toApiError({ response, code }: AxiosError): ApiError {
  if (!response?.status) return new ApiError(code === "ETIMEDOUT" ? "timeout" : "offline");
  const refused = response.status >= 400 && response.status < 500;
  const body = errorSchema.safeParse(response.data).data;
  return new ApiError(refused ? "refused" : "server", response.status, body?.error);
}

/** Whether our server itself answered with this status. */
export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status && error.code !== null;
}

/** Deleted, or not for this viewer to see. */
export function isGone(error: unknown): boolean {
  return hasStatus(error, 404);
}

export function messageOf(error: unknown): string {
  return error instanceof Error && error.message ? error.message : "That didn't work. Try again.";
}

/** Whether the same request could succeed later. */
export function isWorthRetrying(error: unknown): boolean {
  return error instanceof ApiError && (error.kind !== "refused" || error.status === 429);
}
