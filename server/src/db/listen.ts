import type { Pool, PoolClient } from "pg";

const RECONNECT_MS = 1000;

type Listener = {
  onMessage(payload: string): void;
  /** Listening goes on after a break, during which messages were lost. */
  onResume(): void;
};

type Lease = { client: PoolClient; release(destroy: true): void };

/** Asks with a callback, by which the embedded pool knows a listener. */
function lease(pool: Pool): Promise<Lease> {
  return new Promise((resolve, reject) =>
    pool.connect((error, client, release) =>
      client ? resolve({ client, release }) : reject(error),
    ),
  );
}

/** Listens on a channel, through database restarts, until the returned function is called. */
export async function listen(pool: Pool, channel: string, listener: Listener): Promise<() => void> {
  let current: Lease | null = null;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  function hangUp(): void {
    clearTimeout(retry);
    current?.client.off("error", reconnect);
    current?.release(true);
    current = null;
  }

  function reconnect(): void {
    hangUp();
    if (!stopped)
      retry = setTimeout(() => start().then(listener.onResume, reconnect), RECONNECT_MS);
  }

  async function start(): Promise<void> {
    current = await lease(pool);
    if (stopped) return hangUp();
    current.client.on("error", reconnect).on("notification", (message) => {
      if (message.channel === channel && message.payload) listener.onMessage(message.payload);
    });
    await current.client.query(`listen ${channel}`);
  }

  await start();
  return () => {
    stopped = true;
    hangUp();
  };
}
