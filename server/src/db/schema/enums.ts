import {
  BOARDS,
  CALLS,
  DISCIPLINES,
  LIFT_STATUSES,
  NOTIFICATION_TYPES,
  REACTION_KINDS,
  REPORT_STATUSES,
  REPORT_TARGETS,
  SEVERITIES,
  SEXES,
  UNITS,
  VISIBILITIES,
  WEIGHT_CLASSES,
} from "@sidejudge/core";
import { pgEnum } from "drizzle-orm/pg-core";

export const boardEnum = pgEnum("board", BOARDS);
export const callEnum = pgEnum("referee_call", CALLS);
export const disciplineEnum = pgEnum("discipline", DISCIPLINES);
export const liftStatusEnum = pgEnum("lift_status", LIFT_STATUSES);
export const notificationTypeEnum = pgEnum("notification_type", NOTIFICATION_TYPES);
export const reactionKindEnum = pgEnum("reaction_kind", REACTION_KINDS);
export const reportStatusEnum = pgEnum("report_status", REPORT_STATUSES);
export const reportTargetEnum = pgEnum("report_target", REPORT_TARGETS);
export const severityEnum = pgEnum("severity", SEVERITIES);
export const sexEnum = pgEnum("sex", SEXES);
export const unitEnum = pgEnum("unit", UNITS);
export const visibilityEnum = pgEnum("visibility", VISIBILITIES);
export const weightClassEnum = pgEnum("weight_class", WEIGHT_CLASSES);
