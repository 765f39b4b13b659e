import { DateTime } from "luxon";

import type { LiftRow } from "../../db/schema/lifts";

type RecordedAt = Pick<LiftRow, "recordedAt" | "recordedOffsetMin">;

const EARLIEST_YEAR = 2000;

/** A device whose clock is far out must not lose its lift, so the time of arrival stands in. */
export function storedRecordedAt(iso: string, now: Date): RecordedAt {
  const claimed = DateTime.fromISO(iso, { setZone: true });
  const latest = DateTime.fromJSDate(now).plus({ years: 1 });
  const possible = claimed.year >= EARLIEST_YEAR && claimed <= latest;
  return {
    recordedAt: possible ? claimed.toJSDate() : now,
    recordedOffsetMin: claimed.offset || 0,
  };
}

/** The time on the gym's own clock, with its offset. */
export function localRecordedAt({ recordedAt, recordedOffsetMin }: RecordedAt): string {
  const local = DateTime.fromJSDate(recordedAt).toUTC(recordedOffsetMin);
  return local.toISO({ suppressMilliseconds: true }) ?? recordedAt.toISOString();
}
