import type { BrowserContext } from "@playwright/test";

export type Watchdog = {
  /** Excuses console errors that the test causes, such as Chromium's line for a refused request. */
  allow(pattern: RegExp): void;
  complaints(): string[];
};

/** Notes every console error, uncaught exception and request to another host. */
export function watch(context: BrowserContext): Watchdog {
  const noted: string[] = [];
  const allowed: RegExp[] = [];

  context.on("weberror", (failure) => noted.push(`Uncaught ${failure.error().stack}`));
  context.on("console", (message) => {
    if (message.type() === "error") noted.push(`${message.text()} (${message.location().url})`);
  });
  context.on("request", (request) => {
    const { hostname } = new URL(request.url());
    if (hostname && hostname !== "127.0.0.1") noted.push(`Request to ${request.url()}`);
  });

  return {
    allow: (pattern) => void allowed.push(pattern),
    complaints: () => noted.filter((line) => !allowed.some((pattern) => pattern.test(line))),
  };
}
