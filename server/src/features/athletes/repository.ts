import type { Page } from "@sidejudge/core";
import { and, desc, eq, inArray } from "drizzle-orm";

import { athleteVisibleTo, followedBy, profileVisibleTo } from "./access";
import { ATHLETE_COLUMNS, type NamedAthlete } from "./presenter";
import { lifts } from "../../db/schema/lifts";
import { follows } from "../../db/schema/social";
import { type GymRow, gyms, users } from "../../db/schema/users";
import type { Database, Transaction } from "../../db/types";
import { byTime, mapPage, PAGE_FETCH, toPage } from "../../http/cursor";
import type { Viewer } from "../../http/route";
import { liftVisibleTo } from "../lifts/access";

type ProfileRow = {
  athlete: NamedAthlete;
  gym: GymRow | null;
  followerCount: number;
  followingCount: number;
  followed: boolean;
  liftCount: number;
};

/** Makes changes to these athletes take turns. Rows that refer to them can still be added. */
export async function lockAthletes(tx: Transaction, ids: string[]): Promise<void> {
  await tx
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, ids))
    .orderBy(users.id)
    .for("no key update");
}

export async function findProfile(
  db: Database,
  viewer: Viewer,
  athleteId: string,
): Promise<ProfileRow | undefined> {
  const { followerId, followeeId } = follows;
  const followers = and(eq(followeeId, athleteId), athleteVisibleTo(viewer, followerId));
  const following = and(eq(followerId, athleteId), athleteVisibleTo(viewer, followeeId));
  const [profile] = await db
    .select({
      athlete: ATHLETE_COLUMNS,
      gym: gyms,
      followerCount: db.$count(follows, followers),
      followingCount: db.$count(follows, following),
      followed: followedBy(viewer, users.id),
      liftCount: db.$count(lifts, and(eq(lifts.userId, athleteId), liftVisibleTo(viewer))),
    })
    .from(users)
    .leftJoin(gyms, eq(gyms.id, users.gymId))
    .where(and(eq(users.id, athleteId), profileVisibleTo(viewer)));
  return profile;
}

/** The heaviest scored lift in each discipline, among those that the viewer may see. */
export async function findBestLiftIds(
  db: Database,
  viewer: Viewer,
  athleteId: string,
): Promise<string[]> {
  const bests = await db
    .selectDistinctOn([lifts.discipline], { id: lifts.id })
    .from(lifts)
    .where(and(eq(lifts.userId, athleteId), eq(lifts.status, "scored"), liftVisibleTo(viewer)))
    .orderBy(lifts.discipline, desc(lifts.weightKg), desc(lifts.reps), lifts.recordedAt, lifts.id);
  return bests.map((best) => best.id);
}

export async function findLiftIds(
  db: Database,
  viewer: Viewer,
  athleteId: string,
  cursor: string | undefined,
): Promise<Page<string>> {
  const { rest, order } = byTime(lifts.recordedAt, lifts.id, cursor);
  const rows = await db
    .select({ id: lifts.id, recordedAt: lifts.recordedAt })
    .from(lifts)
    .where(and(eq(lifts.userId, athleteId), liftVisibleTo(viewer), rest))
    .orderBy(...order)
    .limit(PAGE_FETCH);
  const page = toPage(rows, (row) => [row.recordedAt, row.id]);
  return mapPage(page, (row) => row.id);
}
