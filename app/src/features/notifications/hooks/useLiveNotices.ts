import { useQueryClient } from "@tanstack/react-query";

import { readAgain } from "@/services/query/readAgain";
import { useSocketEvent, useSocketOpening } from "@/services/socket/hooks";

import { NOTICES_KEY } from "./useNotices";

/** Keeps the list and the count current, also with what came while the socket was down. */
export function useLiveNotices(): void {
  const client = useQueryClient();
  const refresh = (): void => void readAgain(client, { queryKey: NOTICES_KEY });
  useSocketEvent("notification.new", refresh);
  useSocketOpening(refresh);
}
