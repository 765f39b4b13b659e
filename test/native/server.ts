import { fork } from "node:child_process";
import { once } from "node:events";

import type { Lift, Session } from "@sidejudge/core";

import { testServer } from "./relay";

export type NativeServer = {
  /** A short MP4 that the server accepts. */
  video: Buffer;
  athlete(): Promise<Session>;
  /** A new athlete's public 200 kg squat. */
  postedLift(): Promise<Lift>;
  lastMail(): Promise<string>;
  close(): Promise<void>;
};

/** The real server with a scripted judge, in a process of its own, since Jest cannot load it. */
export async function startNativeServer(): Promise<NativeServer> {
  const child = fork(require.resolve("../server/child.ts"), { execArgv: ["--import", "tsx"] });
  const running = new AbortController();
  child.on("exit", () => running.abort("The test server ended."));
  const [{ url, video }] = await once(child, "message", running);
  testServer.url = url;

  async function ask<T>(request: string): Promise<T> {
    child.send(request);
    const [answer] = await once(child, "message", running);
    return answer;
  }

  return {
    video: Buffer.from(video, "base64"),
    athlete: () => ask("athlete"),
    postedLift: () => ask("postedLift"),
    lastMail: () => ask("lastMail"),
    async close() {
      child.disconnect();
      await once(child, "exit");
    },
  };
}
