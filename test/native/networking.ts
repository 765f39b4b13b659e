// React Native's networking, over real HTTP. Import it before anything that imports axios.
import { WebSocket } from "ws";

import { File } from "./expo-file-system";
import { isConnected } from "./netinfo";
import { onTestServer, relay } from "./relay";

const BOUNDARY = "sidejudge-test-boundary";

type FormPart = { headers: Record<string, string>; string?: string; uri?: string };
type Body = string | { getParts(): FormPart[] } | null;

/** As on a phone, a part is text or a file's URI, and never bytes. */
function encodeForm(parts: FormPart[]): Buffer {
  const pieces = parts.flatMap(({ headers, string, uri = "" }) => [
    `--${BOUNDARY}\r\n`,
    ...Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`),
    "\r\n",
    string ?? new File(uri).bytesSync(),
    "\r\n",
  ]);
  return Buffer.concat([...pieces, `--${BOUNDARY}--\r\n`].map((piece) => Buffer.from(piece)));
}

class NativeRequest {
  status = 0;
  responseText = "";
  onloadend: (() => void) | null = null;
  onerror: (() => void) | null = null;
  private target = { method: "GET", url: "" };
  private readonly headers: Record<string, string> = {};

  open(method: string, url: string): void {
    this.target = { method, url };
  }

  setRequestHeader(name: string, value: string): void {
    this.headers[name.toLowerCase()] = value;
  }

  send(content: Body): void {
    if (!isConnected) return queueMicrotask(() => this.onerror?.());
    const { method, url } = this.target;
    const isForm = content !== null && typeof content === "object";
    if (isForm) this.headers["content-type"] = `multipart/form-data; boundary=${BOUNDARY}`;
    const body = isForm ? encodeForm(content.getParts()) : (content ?? undefined);
    relay(url, { method, headers: this.headers, body }).then(
      (answer) => {
        this.status = answer.status ?? 0;
        this.responseText = answer.body.toString();
        this.onloadend?.();
      },
      () => this.onerror?.(),
    );
  }

  abort(): void {
    this.onloadend = this.onerror = null;
  }
}

Object.assign(globalThis, {
  XMLHttpRequest: NativeRequest,
  FormData: jest.requireActual("react-native/Libraries/Network/FormData").default,
  WebSocket: function openSocket(url: string) {
    return new WebSocket(onTestServer(url)).on("error", () => {});
  },
});

// A real server answers and sends events when it likes, so no test can put those inside `act`.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));
