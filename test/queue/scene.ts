// A server for a test file, and the steps that its tests share.
import { API } from "@sidejudge/core";
import { onTestFinished, vi } from "vitest";

import type { LabelledChunk } from "@/features/queue/machine/ports";
import type { Take, TakeStatus } from "@/features/queue/types";

import { type Interceptor, Phone } from "./phone";
import { createScriptedJudge } from "../server/scripted-judge";
import { serverForFile } from "../server/suite";
import { eventually } from "../services/processes";

export const unharmed: Interceptor = (_step, run) => run();

export async function sceneForFile() {
  const judge = createScriptedJudge();
  const judging = vi.spyOn(judge, "judge");
  const server = await serverForFile({ judge });

  async function lifterWithPhone({ online = true } = {}) {
    judging.mockReset();
    const athlete = await server.athlete();
    const phone = new Phone(server.url, athlete);
    phone.setOnline(online);
    onTestFinished(async () => {
      phone.kill();
      await server.finishJobs();
    });
    const liftsOnServer = async () =>
      (await athlete.call(API.listAthleteLifts, { params: { id: athlete.id } })).items;
    return { athlete, phone, liftsOnServer };
  }

  return { server, judging, lifterWithPhone };
}

export function takeIn(phone: Phone, status: TakeStatus): Promise<Take> {
  return eventually(() => phone.takes.find((take) => take.status === status));
}

export async function relaunch(phone: Phone) {
  phone.launch();
  await eventually(() => phone.queue.state.getState().loaded);
}

/** Skips each wait that the queue sets, until the condition holds. */
export function runUntil<T>(phone: Phone, condition: () => T) {
  return eventually(() => condition() || void phone.clock.advance(phone.clock.nextWaitMs() ?? 0));
}

export const drain = (phone: Phone) => runUntil(phone, () => phone.disk.records.size === 0);
export const requests = (phone: Phone) =>
  phone.steps.filter(({ name }) => name.startsWith("server."));
export const chunkOf = ({ args }: { args: unknown[] }) => args[2] as LabelledChunk | undefined;
