import { API, type Gym, type Page, type RequestOf } from "@sidejudge/core";

import { callApi } from "@/services/api";

export type NewGym = RequestOf<typeof API.createGym>["body"];

export function fetchGyms(
  query: RequestOf<typeof API.listGyms>["query"],
  signal: AbortSignal,
): Promise<Page<Gym>> {
  return callApi(API.listGyms, { query }, { signal });
}

export function createGym(gym: NewGym): Promise<Gym> {
  return callApi(API.createGym, { body: gym });
}

export function fetchGym(id: string, signal: AbortSignal): Promise<Gym> {
  return callApi(API.getGym, { params: { id } }, { signal });
}
