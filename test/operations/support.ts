import { API, type Lift, type Session } from "@sidejudge/core";
import { expect, onTestFinished } from "vitest";

import { type Client, createClient } from "../server/client";
import { type RunningCommand, startCommand } from "../server/process";
import { newLift, type TakeFiles, uploadTake } from "../server/takes";
import { eventually } from "../services/processes";

/** Starts the built command for the length of one test. */
export async function launch(
  ...args: Parameters<typeof startCommand>
): Promise<RunningCommand & { url: string }> {
  const command = startCommand(...args);
  onTestFinished(async () => void (await command.end("SIGKILL")));
  return { ...command, url: await command.ready };
}

export function clientOf({ url }: { url: string }, session: Session): Client {
  return createClient(url, () => session.accessToken);
}

export async function submitLift(client: Client, take: TakeFiles): Promise<string> {
  const { id } = await client.call(API.createLift, { body: newLift() });
  await client.call(API.updateLift, { params: { id }, body: { visibility: "public" } });
  await uploadTake(client, id, take);
  return id;
}

export function outcomeOf(client: Client, id: string): Promise<Lift> {
  return eventually(
    async () => {
      const lift = await client.call(API.getLift, { params: { id } });
      return lift.status === "analysing" ? null : lift;
    },
    { everyMs: 200 },
  );
}

/** The sign-in still works on this server, and the lift is there with its rank and its video. */
export async function expectIntact(
  server: { url: string },
  session: Session,
  id: string,
): Promise<void> {
  const client = clientOf(server, session);
  const lift = await outcomeOf(client, id);
  const board = await client.send(API.getLeaderboard, {
    query: { discipline: "squat", verifiedOnly: false },
  });
  const video = await fetch(server.url + lift.videoUrl);

  expect(lift).toMatchObject({ status: "scored", dots: 135.02 });
  expect(board.text).toContain(session.user.id);
  expect(await video.text()).toContain("avc1");
}
