import type { BadgeCondition } from "@sidejudge/core";
import { sql } from "drizzle-orm";

import type { Transaction } from "../../db/types";
import { isFingerprintTaken } from "../lifts/repository";

/** Copies of one video that are judged at once take turns here, so that only one is the original. */
export async function checkOriginality(
  tx: Transaction,
  liftId: string,
  fingerprint: string,
): Promise<BadgeCondition> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${fingerprint}, 0))`);
  const met = !(await isFingerprintTaken(tx, liftId, fingerprint));
  const detail = met ? "No other lift has this video." : "Another lift already has this video.";
  return { id: "original", met, detail };
}
