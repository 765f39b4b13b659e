import type { BadgeCondition } from "@sidejudge/core";
import { sql } from "drizzle-orm";

import type { Transaction } from "../../db/types";
import { isFingerprintTaken } from "../lifts/repository";

/** Copies of one video that are judged at once take turns here, so that only one is the original. */
export async function checkOriginality(
  tx: Transaction,
  fingerprint: string,
): Promise<BadgeCondition> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${fingerprint}, 0))`);
  const met = !(await isFingerprintTaken(tx, fingerprint));
  const detail = met ? "This video is new." : "This video was submitted before.";
  return { id: "original", met, detail };
}
