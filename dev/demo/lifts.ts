import { readFile } from "node:fs/promises";
import { setTimeout as pause } from "node:timers/promises";

import { API, type NewLift } from "@sidejudge/core";
import { DateTime } from "luxon";
import sharp from "sharp";

import type { DemoClients } from "./athletes";
import { DEMO_ATHLETES, DEMO_LIFTS, type DemoLift } from "./cast";
import {
  lifterFrame,
  type LifterScript,
  lifterTimeline,
  lifterTrack,
  lifterVideo,
} from "../../test/lifter";
import { type TakeFiles, uploadTake } from "../../test/server/takes";

const POLL_MS = 300;
const DAYS_APART = 2;

/** Half the usual frame rate, for half the time spent drawing. */
const FPS = 15;

/** The same on every run, so that one that was cut short resumes without doubles. */
function demoId(liftIndex: number, part = 0): string {
  return `de300000-0000-4000-8000-${String(liftIndex * 100 + part).padStart(12, "0")}`;
}

async function film(script: LifterScript): Promise<TakeFiles> {
  const bottomS = lifterTimeline(script).reps[0]?.ascentStartS ?? 0;
  const { data, width, height } = lifterFrame(script, bottomS);
  return {
    video: await readFile(await lifterVideo(script)),
    thumbnail: await sharp(data, { raw: { width, height, channels: 4 } })
      .jpeg()
      .toBuffer(),
    landmarks: Buffer.from(JSON.stringify(lifterTrack(script).frames)),
  };
}

async function post(clients: DemoClients, lift: DemoLift, index: number): Promise<void> {
  const { by, weightKg, caption, visibility = "public" } = lift;
  const owner = clients[by];
  const { sex, bodyweightKg, country, town } = DEMO_ATHLETES[by];
  const script = { ...lift.script, fps: FPS };
  const body: NewLift = {
    ...{ sex, bodyweightKg, country, town, gymId: owner.user.gymId },
    id: demoId(index),
    discipline: script.discipline,
    weightKg,
    reps: lifterTimeline(script).reps.length,
    recordedAt: DateTime.now()
      .minus({ days: (DEMO_LIFTS.length - 1 - index) * DAYS_APART })
      .toISO(),
  };
  const { id } = await owner.call(API.createLift, { body });
  await owner.call(API.updateLift, { params: { id }, body: { caption, visibility } });
  await uploadTake(owner, id, await film(script));
}

async function respond(clients: DemoClients, lift: DemoLift, index: number): Promise<void> {
  const { by, reactions = [], comments = [], reports = [] } = lift;
  const params = { id: demoId(index) };
  while ((await clients[by].call(API.getLift, { params })).status === "analysing")
    await pause(POLL_MS);

  for (const [handle, kind] of reactions) {
    await clients[handle].call(API.react, { params: { ...params, kind } });
  }
  for (const [position, [handle, body]] of comments.entries()) {
    await clients[handle].call(API.addComment, {
      params,
      body: { id: demoId(index, position + 1), body },
    });
  }
  for (const [handle, reason] of reports) {
    await clients[handle].call(API.report, {
      body: { targetType: "lift", targetId: params.id, reason },
    });
  }
}

/** All are uploaded first, so that the server judges one while the next is drawn. */
export async function postLifts(clients: DemoClients): Promise<void> {
  for (const [index, lift] of DEMO_LIFTS.entries()) await post(clients, lift, index);
  for (const [index, lift] of DEMO_LIFTS.entries()) await respond(clients, lift, index);
}
