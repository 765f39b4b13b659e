import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { toast } from "@/components/ui/toast";
import { showChangedLift } from "@/features/lifts/hooks/useLift";
import { holdPlainVideo } from "@/features/share/hooks/usePlainVideo";
import { useOnline } from "@/services/device/connectivity";
import { watchForeground } from "@/services/device/foreground";
import { readAgain } from "@/services/query/readAgain";
import { useSocketConnected, useSocketEvent } from "@/services/socket/hooks";

import { rememberProvisional } from "./useProvisionalVerdict";
import { useTakeQueue } from "./useTakeQueue";

/** Runs the signed-in account's queue. Mount it once. */
export function useQueueRunner(): void {
  const queue = useTakeQueue();
  const queryClient = useQueryClient();
  const online = useOnline();
  const socketOpen = useSocketConnected();

  useEffect(
    () =>
      queue.start({
        async onScored(lift, take) {
          rememberProvisional(queryClient, take);
          showChangedLift(queryClient, lift);
          if (lift.isPR) await holdPlainVideo(take);
        },
        onDiscarded: () => void readAgain(queryClient),
        onPhotosRefused: () => toast.error("Not saved to Photos"),
      }),
    [queue, queryClient],
  );
  useEffect(() => queue.setConnectivity({ online, socketOpen }), [queue, online, socketOpen]);
  useEffect(() => watchForeground(() => queue.wake()), [queue]);
  useSocketEvent("analysis.done", ({ liftId }) => queue.wake(liftId));
}
