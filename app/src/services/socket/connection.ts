import { type Session, type SocketEvent, socketEventSchema } from "@sidejudge/core";

/** The close code for an expired token or an ended sign-in. */
const TOKEN_REFUSED = 4401;

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

type SocketOptions = {
  origin: string;
  readSession: () => Promise<Session | null>;
  renewSession: (stale: Session) => Promise<unknown>;
  onEvent: (event: SocketEvent) => void;
  onConnected: (connected: boolean) => void;
};

/** Doubles with each failure. The jitter keeps a restarted server from getting everyone at once. */
function waitMs(failures: number): number {
  return Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS) * (0.5 + Math.random() / 2);
}

/** Keeps a socket open until the returned function is called. */
export function keepSocketOpen(options: SocketOptions): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  async function connect(): Promise<void> {
    const session = await options.readSession();
    if (stopped || !session) return;
    const token = encodeURIComponent(session.accessToken);
    let opened = false;

    socket = new WebSocket(`${options.origin.replace(/^http/, "ws")}/ws?token=${token}`);
    socket.onopen = () => {
      // Android ignores the closing of a socket that is still connecting.
      if (stopped) return socket?.close();
      opened = true;
      options.onConnected(true);
    };
    socket.onmessage = ({ data }) => {
      // A newer server may send events that this version does not know.
      const event = socketEventSchema.safeParse(JSON.parse(data));
      if (event.success && !stopped) options.onEvent(event.data);
    };
    socket.onclose = async ({ code }) => {
      if (stopped) return;
      options.onConnected(false);
      // Should the refresh fail too, the next refusal tries it again.
      if (code === TOKEN_REFUSED) await options.renewSession(session).catch(() => null);
      else if (opened) failures = 0;
      if (!stopped) timer = setTimeout(connect, waitMs(failures++));
    };
  }

  void connect();
  return () => {
    stopped = true;
    clearTimeout(timer);
    socket?.close();
    options.onConnected(false);
  };
}
