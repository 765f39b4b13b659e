import { API } from "@sidejudge/core";
import { type SQL, sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { serverForFile } from "../../../test/server/suite";
import { eventually } from "../../../test/services/processes";

const server = await serverForFile();
const { db } = server.ctx;

const WAITING = sql`pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

/** Holds a lock until each request in turn has come to a halt, and then lets all go on at once. */
async function collide(lock: SQL, ...requests: (() => Promise<{ status: number }>)[]) {
  const answers: Promise<{ status: number }>[] = [];
  await db.transaction(async (tx) => {
    await tx.execute(lock);
    for (const send of requests) {
      answers.push(send());
      await eventually(async () => (await db.$count(WAITING)) >= answers.length);
    }
  });
  return (await Promise.all(answers)).map(({ status }) => status);
}

test("an account is deleted while its magic link is being used", async () => {
  const leaver = await server.athlete();
  await leaver.call(API.sendMagicLink, { body: { email: leaver.user.email } });
  const token = server.mailbox.at(-1)?.text.match(/token=(\w+)/)?.[1];

  const statuses = await collide(
    sql`select from sessions where user_id = ${leaver.id} for update`,
    () => leaver.send(API.deleteAccount),
    () => server.signedOut.send(API.verifyMagicLink, { body: { token } }),
  );

  expect(statuses).toEqual([204, 401]);
});

test("a comment is deleted while its lift is", async () => {
  const [owner, author] = [await server.athlete(), await server.athlete()];
  const params = { id: (await server.scoredLift(owner)).id };
  const { id } = await author.call(API.addComment, { params, body: { body: "Strong" } });

  const statuses = await collide(
    sql`select from comments where id = ${id} for update`,
    () => author.send(API.deleteComment, { params: { id } }),
    () => owner.send(API.deleteLift, { params }),
  );

  expect(statuses).toEqual([expect.toBeOneOf([204, 404]), 204]);
});

// The planner decides in which order a cascade takes its rows, so both are played by hand.
test.each([
  ["reaction", "analysis"],
  ["analysis", "reaction"],
])(
  "notifications are read while a deletion takes the %s and then the %s",
  async (first, second) => {
    // If the machine stalls, the server's check comes too early. This side then loses, and is retried.
    const { reading } = await db.transaction(async (tx) => {
      const [owner, fan] = [await server.athlete(), await server.athlete()];
      const params = { id: (await server.scoredLift(owner)).id };
      await fan.call(API.react, { params: { ...params, kind: "fire" } });
      const noticeOf = (type: string) =>
        sql`select from notifications where lift_id = ${params.id} and type = ${type} for update`;

      await tx.execute(sql`set local deadlock_timeout = '5s'`);
      await tx.execute(noticeOf(first));
      const reading = owner.send(API.markRead, { body: {} });
      await eventually(() => db.$count(WAITING));
      await tx.execute(noticeOf(second));
      return { reading };
    });

    expect(await reading).toMatchObject({ status: 200, body: { unread: 0 } });
  },
);
