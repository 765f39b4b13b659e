export const DISCIPLINES = ["squat", "bench", "deadlift", "ohp"] as const;
export type Discipline = (typeof DISCIPLINES)[number];

export const TOTAL_DISCIPLINES = ["squat", "bench", "deadlift"] as const;

export const BOARDS = [...DISCIPLINES, "total"] as const;
export type Board = (typeof BOARDS)[number];

export const DISCIPLINE_NAMES: Record<Discipline, string> = {
  squat: "Squat",
  bench: "Bench press",
  deadlift: "Deadlift",
  ohp: "Overhead press",
};

export const SEXES = ["male", "female"] as const;
export type Sex = (typeof SEXES)[number];

export const VISIBILITIES = ["public", "followers", "private"] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const CALLS = ["pass", "fail", "unclear"] as const;
export type Call = (typeof CALLS)[number];

export const SEVERITIES = ["info", "warn", "fault"] as const;
export type Severity = (typeof SEVERITIES)[number];

export const REACTION_KINDS = ["clap", "fire", "flex"] as const;
export type ReactionKind = (typeof REACTION_KINDS)[number];

export const NOTIFICATION_TYPES = [
  "follow",
  "reaction",
  "comment",
  "analysis",
  "verification",
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export const REPORT_TARGETS = ["lift", "comment"] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];

export const REPORT_STATUSES = ["open", "actioned", "dismissed"] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];
