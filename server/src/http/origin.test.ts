import type { Server } from "node:net";

import { expect, test } from "vitest";

import { localOrigin } from "./origin";

test.each([
  ["0.0.0.0", "http://localhost:3000"],
  ["::", "http://localhost:3000"],
  ["::1", "http://[::1]:3000"],
  ["::ffff:127.0.0.1", "http://127.0.0.1:3000"],
])("a server on %s is named by an address that a browser opens", (address, origin) => {
  expect(localOrigin({ address: () => ({ address, port: 3000 }) } as Server)).toBe(origin);
});
