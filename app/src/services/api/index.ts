import { sessionKeeper } from "@/services/session/store";

import { SERVER_ORIGIN } from "./address";
import { createApiClient } from "./client";

export const { callApi, sendForm, downloadText, renewSession } = createApiClient({
  baseUrl: SERVER_ORIGIN,
  session: sessionKeeper,
});

/** The full address of a path that the API gave, such as a video's. */
export function serverUrl(path: string): string {
  return SERVER_ORIGIN + path;
}
