import { afterAll, beforeEach } from "vitest";

import { startTestServer, type TestServer } from ".";

/** One server for a whole test file. A test that fails prints the errors logged during it. */
export async function serverForFile(
  ...options: Parameters<typeof startTestServer>
): Promise<TestServer> {
  const server = await startTestServer(...options);
  beforeEach(({ onTestFailed }) => {
    const earlier = server.logs.length;
    onTestFailed(() => {
      const entries = server.logs.slice(earlier).map((line) => JSON.parse(line));
      for (const entry of entries) if (entry.err) console.error(entry);
    });
  });
  afterAll(() => server.close());
  return server;
}
