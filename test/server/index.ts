import { randomBytes } from "node:crypto";

import type { Lift, UserChanges } from "@sidejudge/core";
import type { Logger } from "pino";

import { type Client, createClient } from "./client";
import { openTestDatabase } from "./database";
import { finishJobs, runRecurringJobs } from "./jobs";
import { addMember, addScoredLift, type LiftRecipe, type Member } from "./members";
import { createMemoryStorage, type MemoryStorage } from "./memory-storage";
import { createScriptedJudge } from "./scripted-judge";
import { startApiServer } from "../../server/src/api-server";
import { readConfig } from "../../server/src/config";
import { type Context, createContext } from "../../server/src/context";
import type { Connection } from "../../server/src/db/connection";
import { JOBS } from "../../server/src/jobs";
import { startWorker } from "../../server/src/services/jobs/worker";
import type { VideoJudge } from "../../server/src/services/judging";
import { createLogger } from "../../server/src/services/log";
import type { Mail } from "../../server/src/services/mail";

export type { Client, Member };
export { newLift, tinyVideo, uploadTake } from "./takes";

export type TestServer = {
  url: string;
  ctx: Context;
  storage: MemoryStorage;
  mailbox: Mail[];
  /** Every line that the server has logged. */
  logs: string[];
  /** Moves the server's clock, which keeps running. */
  advanceClock(ms: number): void;

  signedOut: Client;
  /** Signed in, but not onboarded. */
  newcomer(): Promise<Member>;
  athlete(profile?: UserChanges): Promise<Member>;
  moderator(): Promise<Member>;
  /** By default a public 200 kg squat with a score of 82, and so with the badge. */
  scoredLift(owner: Member, recipe?: LiftRecipe): Promise<Lift>;

  /** Waits until no job is left, running those that are delayed or awaiting a retry at once. */
  finishJobs(): Promise<void>;
  runRecurringJobs(): Promise<void>;
  close(): Promise<void>;
};

/** All that a server keeps. */
export type ServerData = { connection: Connection; storage: MemoryStorage; secret: string };

async function openEmptyData(log: Logger): Promise<ServerData> {
  return {
    connection: await openTestDatabase(log),
    storage: createMemoryStorage(),
    secret: randomBytes(32).toString("hex"),
  };
}

type Options = {
  judge?: VideoJudge;
  settings?: Record<string, string>;
  openData?: (log: Logger) => Promise<ServerData>;
};

/** The real API, socket and worker on a loopback port, by default with an empty database and store. */
export async function startTestServer(options: Options = {}): Promise<TestServer> {
  const { judge, settings, openData = openEmptyData } = options;
  const mailbox: Mail[] = [];
  const logs: string[] = [];
  let aheadMs = 0;

  const log = createLogger("info", { write: (line) => logs.push(line) });
  const { connection, storage, secret } = await openData(log);
  const ctx = await createContext(connection, secret, {
    config: readConfig({ PORT: "0", ...settings }),
    storage,
    mailer: { send: async (mail) => void mailbox.push(mail) },
    judge: judge ?? createScriptedJudge(),
    log,
    now: () => new Date(Date.now() + aheadMs),
  });
  const worker = await startWorker(ctx, connection.pool, JOBS);
  const { url, close: closeApi } = await startApiServer(ctx, connection.pool);

  return {
    url,
    ctx,
    storage,
    mailbox,
    logs,
    advanceClock: (ms) => void (aheadMs += ms),
    signedOut: createClient(url),
    newcomer: () => addMember({ ctx, url }, {}),
    athlete: (profile = {}) => addMember({ ctx, url }, { profile }),
    moderator: () => addMember({ ctx, url }, { profile: {}, isModerator: true }),
    scoredLift: (owner, recipe = {}) => addScoredLift(ctx, owner, recipe),
    finishJobs: () => finishJobs(ctx),
    runRecurringJobs: () => runRecurringJobs(ctx),
    async close() {
      await Promise.all([closeApi(), worker.stop()]);
      await ctx.judge.close();
      await connection.close();
    },
  };
}
