import type { Notice } from "@sidejudge/core";
import { expect, test } from "vitest";

import { describeNotice } from "./wording";

const LIFT = {
  discipline: "bench",
  weightKg: 100,
  status: "scored",
  formScore: 82,
  verified: true,
  verifiedRevoked: false,
} as const;

const NOTICE: Notice = {
  id: "notice",
  type: "follow",
  refId: "subject",
  read: false,
  createdAt: "2027-01-04T10:00:00Z",
  actor: { id: "actor", displayName: "Kim", avatarUrl: null, country: "NO", town: null },
  lift: LIFT,
  reaction: null,
  commentBody: null,
};

test.each<[string, Partial<Notice>]>([
  ["Kim started following you.", { lift: null }],
  ["Kim reacted 🔥 to your 100 kg bench press.", { type: "reaction", reaction: "fire" }],
  ["Kim commented on your 100 kg bench press: “Easy”", { type: "comment", commentBody: "Easy" }],
  ["Your 100 kg bench press scored 82 and is verified.", { type: "analysis" }],
  [
    "Your 100 kg bench press scored 0.",
    { type: "analysis", lift: { ...LIFT, formScore: 0, verified: false } },
  ],
  [
    "Your 100 kg bench press could not be analysed.",
    { type: "analysis", lift: { ...LIFT, status: "failed", formScore: null } },
  ],
  [
    "A moderator revoked the badge on your 100 kg bench press.",
    { type: "verification", lift: { ...LIFT, verifiedRevoked: true } },
  ],
  ["Your 100 kg bench press is now verified.", { type: "verification" }],
])("%s", (sentence, changes) => {
  expect(describeNotice({ ...NOTICE, ...changes }, "kg")).toBe(sentence);
});

test("the weight is in the reader's unit", () => {
  expect(describeNotice({ ...NOTICE, type: "analysis" }, "lb")).toContain("220.5 lb");
});
