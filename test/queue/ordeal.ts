import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";

import { eq } from "drizzle-orm";

import { encodeLandmarks } from "@/features/queue/machine/landmarksFile";
import { ApiError } from "@/services/api/errors";

import { lifts } from "../../server/src/db/schema/lifts";
import { notifications } from "../../server/src/db/schema/notifications";
import type { VideoJudge } from "../../server/src/services/judging";
import { startTestServer } from "../server";
import { sha256Of } from "./disk";
import { type Interceptor, Phone, type Recording, UNSAVED_FRAMES } from "./phone";
import { createScriptedJudge } from "../server/scripted-judge";
import { eventually } from "../services/processes";

/** The chance at each step; for all but a kill, at each call to the server. */
const ODDS = { kills: 0.02, cuts: 0.05, lostRequests: 0.07, lostReplies: 0.07 };
const TAKES_AT_ONCE = 3;

type Faults = Record<keyof typeof ODDS, number>;

export type OrdealOutcome = {
  faults: Faults;
  /** Submissions that ended as one scored lift, analysed once from the very bytes recorded. */
  intact: number;
  /** Of those, killed as recording stopped, and sent with the landmarks saved until then. */
  recovered: number;
  liftsOnServer: number;
  notifications: number;
  missingFromPhotos: number;
  leftOnPhone: number;
};

function fingerprint(video: Buffer, landmarks: Buffer): string {
  return `${sha256Of(video)} ${sha256Of(landmarks)}`;
}

function witnessingJudge(seen: string[]): VideoJudge {
  const scripted = createScriptedJudge();
  return {
    ...scripted,
    async judge(request) {
      const { videoPath, landmarksPath } = request;
      const landmarks = landmarksPath ? await readFile(landmarksPath) : Buffer.alloc(0);
      seen.push(fingerprint(await readFile(videoPath), landmarks));
      return scripted.judge(request);
    },
  };
}

function saboteur(phone: Phone, seed: number, faults: Faults): Interceptor {
  let throws = 0;
  function strikes(fault: keyof Faults): boolean {
    const die = createHash("sha256").update(`${seed} ${throws++}`).digest().readUInt32BE();
    const struck = die / 2 ** 32 < ODDS[fault];
    if (struck) faults[fault]++;
    return struck;
  }
  return async ({ name }, run) => {
    const remote = name.startsWith("server.");
    if (remote && strikes("lostRequests")) throw new ApiError("offline");
    const running = run();
    if (remote && strikes("cuts")) setTimeout(() => phone.setOnline(false), 2);
    const result = await running;
    if (phone.alive && strikes("kills")) phone.kill();
    if (remote && strikes("lostReplies")) throw new ApiError("timeout");
    return result;
  };
}

/** One moment in the life of a lifter who reopens the app and taps whatever it offers. */
function carryOn(phone: Phone): void {
  if (!phone.alive) return phone.launch();
  phone.setOnline(true);
  phone.clock.advance(3000);
  for (const { lift, status, retryAtMs } of phone.takes) {
    if (status === "draft") void phone.queue.submit(lift.id, { saveToPhotos: true });
    if (status === "failed" && retryAtMs === null) void phone.queue.retry(lift.id);
  }
}

/** Submits lifts to the real server while the app is killed and its network fails at random. */
export async function runOrdeal(submissions: number, seed: number): Promise<OrdealOutcome> {
  const analysed: string[] = [];
  const server = await startTestServer({ judge: witnessingJudge(analysed) });
  const athlete = await server.athlete();
  const phone = new Phone(server.url, athlete);
  const faults = { kills: 0, cuts: 0, lostRequests: 0, lostReplies: 0 };
  phone.intercept = saboteur(phone, seed, faults);

  const recordings: Recording[] = [];
  const killedAtStop = new Set<Recording>();
  async function untilPhoneHolds(most: number): Promise<void> {
    const roomy = (): boolean => phone.alive && phone.disk.records.size <= most;
    await eventually(() => roomy() || void carryOn(phone), { everyMs: 50 });
  }
  async function endsAlive(step: Promise<void>): Promise<boolean> {
    let ended = false;
    void step.then(() => (ended = true));
    await eventually(() => ended || !phone.alive, { everyMs: 1 });
    return ended;
  }
  try {
    while (recordings.length < submissions) {
      await untilPhoneHolds(TAKES_AT_ONCE - 1);
      const recording = phone.film({}, { chunks: 3 });
      // A kill before there is a video leaves a record that has to go, and the set is filmed again.
      if (!(await endsAlive(phone.roll(recording)))) continue;
      recordings.push(recording);
      if (!(await endsAlive(phone.queue.keep(recording)))) killedAtStop.add(recording);
    }
    await untilPhoneHolds(0);

    const { db } = server.ctx;
    const rows = await db.select().from(lifts).where(eq(lifts.userId, athlete.id));
    const inPhotos = new Set(phone.disk.photos.map(sha256Of));
    const isIntact = ({ lift, video, track }: Recording, endFrame?: number): boolean => {
      const landmarks = encodeLandmarks(track.frames.slice(0, endFrame));
      const sent = fingerprint(video, Buffer.from(landmarks));
      const scored = rows.some(({ id, status }) => id === lift.id && status === "scored");
      return scored && analysed.filter((seen) => seen === sent).length === 1;
    };
    const recovered = [...killedAtStop].filter((recording) => isIntact(recording, -UNSAVED_FRAMES));
    return {
      faults,
      intact: recordings.filter((recording) => isIntact(recording)).length + recovered.length,
      recovered: recovered.length,
      liftsOnServer: rows.length,
      notifications: await db.$count(notifications),
      missingFromPhotos: recordings.filter(({ video }) => !inPhotos.has(sha256Of(video))).length,
      leftOnPhone: phone.disk.contents.size,
    };
  } finally {
    phone.kill();
    await server.close();
  }
}
