import {
  API,
  type Athlete,
  type AthleteSummary,
  type LiftSummary,
  type Page,
} from "@sidejudge/core";

import { callApi } from "@/services/api";

const CONNECTION_LISTS = { followers: API.listFollowers, following: API.listFollowing };
export type ConnectionList = keyof typeof CONNECTION_LISTS;

export function fetchAthlete(id: string, signal: AbortSignal): Promise<Athlete> {
  return callApi(API.getAthlete, { params: { id } }, { signal });
}

export function fetchAthleteLifts(
  id: string,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<LiftSummary>> {
  return callApi(API.listAthleteLifts, { params: { id }, query: { cursor } }, { signal });
}

export function fetchConnections(
  id: string,
  list: ConnectionList,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<AthleteSummary>> {
  return callApi(CONNECTION_LISTS[list], { params: { id }, query: { cursor } }, { signal });
}

export function fetchRecords(signal: AbortSignal): Promise<Page<LiftSummary>> {
  return callApi(API.listRecords, {}, { signal });
}

export function saveFollow(id: string, followed: boolean): Promise<void> {
  return callApi(followed ? API.follow : API.unfollow, { params: { id } });
}

export function blockAthlete(id: string): Promise<void> {
  return callApi(API.block, { params: { id } });
}
