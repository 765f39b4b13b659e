import { once } from "node:events";
import { chmod, rm } from "node:fs/promises";
import { createServer, type IncomingMessage, request } from "node:http";
import { connect } from "node:net";
import { join } from "node:path";
import { json, text } from "node:stream/consumers";

import type { Logger } from "pino";

import { OperatorError } from "../operator-error";

// The embedded database admits one process. While that is a server, the command line reaches it
// through a socket file in the data folder, which only the folder's owner can open.

const LONGEST_SOCKET_PATH = 103;

/** Null where the system cannot have such a file. */
function socketFile(dataDir: string): string | null {
  const file = join(dataDir, "control.sock");
  const possible = process.platform !== "win32" && Buffer.byteLength(file) <= LONGEST_SOCKET_PATH;
  return possible ? file : null;
}

/** Answers each command with the sentence that `obey` gives or throws. */
export async function acceptCommands(
  dataDir: string,
  log: Logger,
  obey: (command: unknown) => Promise<string>,
): Promise<() => void> {
  const server = createServer((incoming, response) => {
    json(incoming)
      .then(obey)
      .then((outcome) => response.end(outcome))
      .catch((error: Error) => response.writeHead(400).end(error.message));
  });
  const file = socketFile(dataDir);
  try {
    if (!file) throw new Error("DATA_DIR cannot hold a socket file.");
    await rm(file, { force: true });
    await once(server.listen(file), "listening");
    await chmod(file, 0o600);
  } catch (err) {
    log.warn({ err }, "The moderator command will work only while the server is stopped");
  }
  return () => server.close();
}

export async function isServedNow(dataDir: string): Promise<boolean> {
  const file = socketFile(dataDir);
  if (!file) return false;
  const socket = connect(file);
  try {
    await once(socket, "connect");
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Null where no server is running on the folder. */
export async function sendCommand(dataDir: string, command: object): Promise<string | null> {
  const socketPath = socketFile(dataDir);
  if (!socketPath || !(await isServedNow(dataDir))) return null;
  const sent = request({ socketPath, method: "POST", agent: false }).end(JSON.stringify(command));
  const [reply] = (await once(sent, "response")) as [IncomingMessage];
  const outcome = await text(reply);
  if (reply.statusCode !== 200) throw new OperatorError(outcome);
  return outcome;
}
