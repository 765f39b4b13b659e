import { and, eq } from "drizzle-orm";

import { type ShareRenderRow, shareRenders } from "../../db/schema/share";
import type { Database } from "../../db/types";

export type RenderRef = Pick<ShareRenderRow, "liftId" | "id">;

export async function findRender(
  db: Database,
  liftId: string,
): Promise<ShareRenderRow | undefined> {
  const [render] = await db.select().from(shareRenders).where(eq(shareRenders.liftId, liftId));
  return render;
}

export async function replaceRender(db: Database, render: ShareRenderRow): Promise<void> {
  await db
    .insert(shareRenders)
    .values(render)
    .onConflictDoUpdate({ target: shareRenders.liftId, set: render });
}

/** False where the render has ended, or has gone with its lift or for a newer one. */
export async function advanceRender(
  db: Database,
  { liftId, id }: RenderRef,
  changes: Partial<Pick<ShareRenderRow, "status" | "progress">>,
): Promise<boolean> {
  const changed = await db
    .update(shareRenders)
    .set(changes)
    .where(
      and(
        eq(shareRenders.liftId, liftId),
        eq(shareRenders.id, id),
        eq(shareRenders.status, "rendering"),
      ),
    )
    .returning({ id: shareRenders.id });
  return changed.length > 0;
}
