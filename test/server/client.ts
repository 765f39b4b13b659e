import type { Endpoint, ErrorBody, RequestOf, ResponseOf } from "@sidejudge/core";

type Form = { fields?: object; file?: Uint8Array };

/** Loose on purpose, so that a test can send what the schemas forbid. */
export type AnyRequest = {
  params?: object;
  query?: object;
  body?: unknown;
  form?: Form;
  headers?: Record<string, string>;
};

type Answer<Body = unknown> = {
  status: number;
  headers: Headers;
  text: string;
  /** Set where the answer is JSON. */
  body: Body;
  error: ErrorBody["error"] | undefined;
};

export type Client = {
  /** Gives the route's answer, and throws where it is refused. */
  call<E extends Endpoint>(
    endpoint: E,
    request?: Partial<RequestOf<E>> & { form?: Form },
  ): Promise<ResponseOf<E>>;
  /** Gives whatever the server says. */
  send<E extends Endpoint>(endpoint: E, request?: AnyRequest): Promise<Answer<ResponseOf<E>>>;
};

function textEntries(values: object = {}): [string, string][] {
  return Object.entries(values).flatMap(([name, value]) =>
    value === undefined || value === null ? [] : [[name, String(value)] as [string, string]],
  );
}

function pathOf({ path }: Endpoint, { params, query }: AnyRequest): string {
  const values = new URLSearchParams(textEntries(params));
  const filled = path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(values.get(name) ?? ""));
  return `${filled}?${new URLSearchParams(textEntries(query))}`;
}

function bodyOf(endpoint: Endpoint, { body, form }: AnyRequest): FormData | Blob | undefined {
  if (body !== undefined) return new Blob([JSON.stringify(body)], { type: "application/json" });
  if (!form || !endpoint.form) return undefined;
  const data = new FormData();
  for (const [name, value] of textEntries(form.fields)) data.append(name, value);
  if (form.file) data.append(endpoint.form.file, new Blob([form.file as Uint8Array<ArrayBuffer>]));
  return data;
}

/** Calls any Sidejudge server over HTTP, signed in where a token is given. */
export function createClient(url: string, accessToken?: () => Promise<string> | string): Client {
  const send: Client["send"] = async (endpoint, request = {}) => {
    const response = await fetch(url + pathOf(endpoint, request), {
      method: endpoint.method.toUpperCase(),
      headers: {
        ...(accessToken && { Authorization: `Bearer ${await accessToken()}` }),
        ...request.headers,
      },
      body: bodyOf(endpoint, request),
    });
    const { status, headers } = response;
    const text = await response.text();
    const body = headers.get("Content-Type")?.includes("json") ? JSON.parse(text) : undefined;
    return { status, headers, text, body, error: body?.error };
  };

  return {
    send,
    async call(endpoint, request) {
      const { status, text, body } = await send(endpoint, request as AnyRequest);
      if (status >= 400) throw new Error(`${endpoint.method} ${endpoint.path}: ${status} ${text}`);
      return body;
    },
  };
}
