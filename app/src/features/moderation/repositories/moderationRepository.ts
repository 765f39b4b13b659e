import {
  API,
  type ModerationAction,
  type ModerationCase,
  type Page,
  type Report,
  type RequestOf,
} from "@sidejudge/core";

import { callApi } from "@/services/api";

import type { Target } from "../rulings";

export function sendReport(target: Target, reason: string): Promise<Report> {
  return callApi(API.report, { body: { ...target, reason } });
}

export function fetchCases(
  query: RequestOf<typeof API.listModerationCases>["query"],
  signal: AbortSignal,
): Promise<Page<ModerationCase>> {
  return callApi(API.listModerationCases, { query }, { signal });
}

export function sendRuling(
  { targetType, targetId }: Target,
  action: ModerationAction,
): Promise<void> {
  return callApi(API.moderate, { body: { targetType, targetId, action } });
}
