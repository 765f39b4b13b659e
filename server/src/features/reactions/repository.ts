import type { ReactionKind } from "@sidejudge/core";
import { and, eq } from "drizzle-orm";

import { reactions } from "../../db/schema/social";
import type { Database } from "../../db/types";

type Reaction = { liftId: string; userId: string; kind: ReactionKind };

export async function insertReaction(
  db: Database,
  reaction: Reaction & { createdAt: Date },
): Promise<void> {
  await db.insert(reactions).values(reaction).onConflictDoNothing();
}

export async function removeReaction(
  db: Database,
  { liftId, userId, kind }: Reaction,
): Promise<void> {
  await db
    .delete(reactions)
    .where(
      and(eq(reactions.liftId, liftId), eq(reactions.userId, userId), eq(reactions.kind, kind)),
    );
}
