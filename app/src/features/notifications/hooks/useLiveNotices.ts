import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";

import { useSocketConnected, useSocketEvent } from "@/services/socket/hooks";

import { NOTICES_KEY } from "./useNotices";

/** Keeps the list and the count current, also with what came while the socket was down. */
export function useLiveNotices(): void {
  const client = useQueryClient();
  const refresh = useCallback(async () => {
    // A first fetch that is still under way would not be restarted, and may predate the news.
    await client.cancelQueries({ queryKey: NOTICES_KEY });
    await client.invalidateQueries({ queryKey: NOTICES_KEY });
  }, [client]);

  useSocketEvent("notification.new", () => void refresh());

  const connected = useSocketConnected();
  useEffect(() => {
    if (connected) void refresh();
  }, [connected, refresh]);
}
