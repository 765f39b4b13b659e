import { type ChildProcess, execFile } from "node:child_process";
import { randomInt } from "node:crypto";
import { once } from "node:events";
import { type AddressInfo, createServer, type Server } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";

export const runProgram = promisify(execFile);

/** Below the ports that the system hands out, so that no other test is given it meanwhile. */
async function holdPort(): Promise<Server> {
  const server = createServer().listen(randomInt(12_000, 32_000), "127.0.0.1");
  await once(server, "listening");
  return server;
}

export async function freePorts(count: number): Promise<number[]> {
  const servers = await Promise.all(Array.from({ length: count }, () => eventually(holdPort)));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), "close")));
  return ports;
}

/** Asks until the answer is truthy, for what announces itself with no event. */
export async function eventually<T>(
  ask: () => Promise<T> | T,
  { withinMs = 90_000, everyMs = 25 } = {},
): Promise<NonNullable<T>> {
  const deadline = Date.now() + withinMs;
  let cause: unknown;
  while (Date.now() < deadline) {
    try {
      const answer = await ask();
      if (answer) return answer;
    } catch (error) {
      cause = error;
    }
    await sleep(everyMs);
  }
  throw new Error(`Gave up waiting for ${ask}`, { cause });
}

/** Resolves to the exit code, which is null for a process that a signal killed. */
export async function endProcess(
  child: ChildProcess,
  signal: NodeJS.Signals,
): Promise<number | null> {
  if (child.kill(signal)) await once(child, "exit");
  return child.exitCode;
}
