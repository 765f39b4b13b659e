import { API } from "@sidejudge/core";
import { expect, test } from "vitest";

import { CLOSE, SOCKETS_PER_USER } from "./hub";
import { openSocket } from "../../../test/server/socket";
import { serverForFile } from "../../../test/server/suite";
import type { Database } from "../db/types";
import { publishEvent } from "../services/events";

const server = await serverForFile();

function tell(db: Database, { id }: { id: string }, progress: number) {
  return publishEvent(db, id, { type: "analysis.progress", liftId: id, progress });
}

test("an event reaches all of its user's sockets and nobody else's, and only if it commits", async () => {
  const { db } = server.ctx;
  const [lifter, other] = [await server.athlete(), await server.athlete()];
  const sockets = await Promise.all([lifter, lifter, other].map((member) => member.openSocket()));

  await expect(
    db.transaction((tx) => tell(tx, lifter, 0.1).then(() => tx.rollback())),
  ).rejects.toThrow();
  await db.transaction((tx) => tell(tx, lifter, 0.2));
  await tell(db, other, 0.3);

  const firsts = await Promise.all(sockets.map((socket) => socket.next("analysis.progress")));
  expect(firsts.map(({ progress }) => progress)).toEqual([0.2, 0.2, 0.3]);
});

test("a socket closes on a token that is missing or expired, and when its sign-in ends", async () => {
  const lifter = await server.athlete();
  const open = await lifter.openSocket();
  server.advanceClock(16 * 60_000);
  for (const token of ["", lifter.accessToken]) {
    expect(await (await openSocket(server.url, token)).closed).toBe(CLOSE.signedOut);
  }

  await lifter.call(API.logOut, { body: { refreshToken: lifter.refreshToken } });

  expect(await open.closed).toBe(CLOSE.signedOut);
});

test("one user can hold only so many", async () => {
  const lifter = await server.athlete();
  await Promise.all(Array.from({ length: SOCKETS_PER_USER }, lifter.openSocket));

  expect(await (await lifter.openSocket()).closed).toBe(CLOSE.tooMany);
});
