import type { AddressInfo, Server, Socket } from "node:net";

import ipaddr from "ipaddr.js";

/** The address at which a server listens, or at which a connection reached it. */
export function localOrigin(endpoint: Server | Socket): string {
  const { address, port } = endpoint.address() as AddressInfo;
  const host = ipaddr.process(address);
  // Browsers refuse 0.0.0.0, or at least give it no camera.
  if (host.range() === "unspecified") return `http://localhost:${port}`;
  return `http://${host.kind() === "ipv6" ? `[${host}]` : host}:${port}`;
}
