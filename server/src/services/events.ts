import { type SocketEvent, socketEventSchema } from "@sidejudge/core";
import { sql } from "drizzle-orm";

import type { Database } from "../db/types";

export const EVENTS_CHANNEL = "sidejudge_events";

/** What one process tells all the others about a user. */
export type Broadcast = { userId: string } & ({ event: SocketEvent } | { signInsEnded: true });

async function broadcast(db: Database, message: Broadcast): Promise<void> {
  await db.execute(sql`select pg_notify(${EVENTS_CHANNEL}, ${JSON.stringify(message)})`);
}

/** Sends an event to the user's sockets on every process; in a transaction, once it commits. */
export function publishEvent(db: Database, userId: string, event: SocketEvent): Promise<void> {
  return broadcast(db, { userId, event: socketEventSchema.parse(event) });
}

/** Has every process close those of the user's sockets whose sign-in is gone. */
export function publishSignInsEnded(db: Database, userId: string): Promise<void> {
  return broadcast(db, { userId, signInsEnded: true });
}
