import { expect, test } from "vitest";

import { describeTake } from "./describeTake";
import { draftOf } from "./machine/takeRecord";
import { advance } from "./machine/transitions";
import type { Take } from "./types";
import { newLift } from "../../../../test/server/takes";

/** What a take says after tries that each broke off (true) or were refused (false). */
function wordsAfter(...tries: boolean[]) {
  const draft = draftOf({ lift: newLift(), localVideoPath: "takes/set.mp4" }, "lifter");
  let take: Take = advance(draft, { type: "submitted", saveToPhotos: false });
  let nowMs = 0;
  for (const retryable of tries) {
    nowMs = take.retryAtMs ?? 0;
    take = advance(take, { type: "uploadStarted" });
    take = advance(take, { type: "failed", message: "No.", retryable, atMs: nowMs });
  }
  const { status, next } = describeTake(take, { online: true, uploaded: 0, analysed: null, nowMs });
  return `${status}: ${next}`;
}

const FIVE_BROKEN = Array<boolean>(5).fill(true);

test("a failed upload says when it is tried again, until the retries run out", () => {
  expect(wordsAfter(true)).toBe("Upload failed: Retry in 5 sec");
  expect(wordsAfter(...FIVE_BROKEN)).toBe("Upload failed: Retry in 10 min");
  expect(wordsAfter(...FIVE_BROKEN, true)).toBe("Upload failed: Retry when ready");
});

test("a refusal is told from retries that ran out, whenever it comes", () => {
  expect(wordsAfter(false)).toBe("Upload refused: Not scored");
  expect(wordsAfter(...FIVE_BROKEN, false)).toBe("Upload refused: Not scored");
});
