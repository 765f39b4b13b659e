import { API, type Endpoint, type RequestOf, type ResponseOf, type Session } from "@sidejudge/core";
import type { AxiosRequestConfig } from "axios";
import type { z } from "zod";

import { hasStatus } from "./errors";
import {
  createTransport,
  describeRequest,
  readAnswer,
  untilStalled,
  type UploadOptions,
} from "./transport";

/** Where the sign-in is kept. */
export type SessionKeeper = {
  read(): Promise<Session | null> | Session | null;
  write(session: Session | null): Promise<void> | void;
  /** Runs the task while no other, in any tab, changes the session. */
  exclusively<T>(task: () => Promise<T>): Promise<T>;
};

type CallOptions = { signal?: AbortSignal };
type CallArguments<E extends Endpoint> = keyof RequestOf<E> extends never
  ? [request?: Record<string, never>, options?: CallOptions]
  : [request: RequestOf<E>, options?: CallOptions];

/** Phones name a file, which React Native streams from disk. */
export type FormFile = Blob | { uri: string; name: string; type: string };
type FormEndpoint = Endpoint & Required<Pick<Endpoint, "form">>;
type FormRequest<E extends FormEndpoint> = RequestOf<E> & {
  fields?: z.input<E["form"]["fields"]>;
  file?: FormFile;
};

export type ApiClient = {
  callApi<E extends Endpoint>(endpoint: E, ...rest: CallArguments<E>): Promise<ResponseOf<E>>;
  sendForm<E extends FormEndpoint>(
    endpoint: E,
    request: FormRequest<E>,
    options?: UploadOptions,
  ): Promise<ResponseOf<E>>;
  downloadText(endpoint: Endpoint & { produces: string }): Promise<string>;
  /** Replaces a session whose access token was refused. Null where that sign-in has ended. */
  renewSession(stale: Session): Promise<Session | null>;
};

function toFormData<E extends FormEndpoint>(endpoint: E, request: FormRequest<E>): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(request.fields ?? {})) {
    if (value !== undefined) form.append(name, String(value));
  }
  if (request.file) form.append(endpoint.form.file, request.file as Blob);
  return form;
}

type ApiClientOptions = { baseUrl: string; session: SessionKeeper };

export function createApiClient({ baseUrl, session }: ApiClientOptions): ApiClient {
  const transport = createTransport(baseUrl);

  /** Only a refusal ends the sign-in. No network, or a broken server, throws. */
  async function refresh({ refreshToken }: Session): Promise<Session | null> {
    try {
      const request = describeRequest(API.refreshSession, { body: { refreshToken } });
      return readAnswer(API.refreshSession, await transport(request));
    } catch (error) {
      if (hasStatus(error, 401)) return null;
      throw error;
    }
  }

  function renewSession(stale: Session): Promise<Session | null> {
    return session.exclusively(async () => {
      const stored = await session.read();
      // One account's request must never be repeated as another's.
      if (stored?.user.id !== stale.user.id) return null;
      if (stored.refreshToken !== stale.refreshToken) return stored;
      const fresh = await refresh(stored);
      await session.write(fresh);
      return fresh;
    });
  }

  async function send(endpoint: Endpoint, request: AxiosRequestConfig): Promise<unknown> {
    const current = await session.read();
    try {
      return await transport(request, current?.accessToken);
    } catch (error) {
      const expired = current && endpoint.access !== "public" && hasStatus(error, 401);
      const renewed = expired && (await renewSession(current));
      if (!renewed) throw error;
      return transport(request, renewed.accessToken);
    }
  }

  return {
    renewSession,
    async callApi(endpoint, ...[parts, options]) {
      const request = { ...describeRequest(endpoint, parts), signal: options?.signal };
      return readAnswer(endpoint, await send(endpoint, request));
    },
    async sendForm(endpoint, parts, options = {}) {
      const request = {
        ...describeRequest(endpoint, { ...parts, body: toFormData(endpoint, parts) }),
        headers: { "Content-Type": "multipart/form-data" },
      };
      const data = await untilStalled(options, (watch) => send(endpoint, { ...request, ...watch }));
      return readAnswer(endpoint, data);
    },
    async downloadText(endpoint) {
      return String(await send(endpoint, { ...describeRequest(endpoint), responseType: "text" }));
    },
  };
}
