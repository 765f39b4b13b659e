import { IncomingMessage } from "node:http";

/**
 * Node hands every offer of an upgrade to the socket server, but Java's client and `curl --http2`
 * offer HTTP/2 with plain requests. Node 20 has no `shouldUpgradeCallback` to tell the two apart.
 */
export class RequestOrHandshake extends IncomingMessage {
  get upgrade(): boolean {
    const { connection = "", upgrade = "" } = this.headers;
    return /upgrade/i.test(connection) && /^websocket$/i.test(upgrade);
  }

  set upgrade(_offered: boolean) {}
}
