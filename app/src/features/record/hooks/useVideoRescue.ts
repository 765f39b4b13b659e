import { useEffect, useRef } from "react";

import { toast } from "@/components/ui/toast";
import { rescueVideo } from "@/features/queue/repositories/takeRepository";
import type { RecordedTake } from "@/features/queue/types";

function rescue(take: RecordedTake): void {
  rescueVideo(take).then(
    () => toast.info("The app could not store the take, so it saved a copy of the video."),
    () => toast.error("The take could not be saved on this device."),
  );
}

/**
 * Gives a function that holds a take which could not be stored. Once the screen is gone, by
 * whatever way, its video goes to Photos or the browser's downloads.
 */
export function useVideoRescue(): (take: RecordedTake | null) => void {
  const held = useRef<RecordedTake | null>(null);
  const onScreen = useRef(true);
  useEffect(() => {
    onScreen.current = true;
    return () => {
      onScreen.current = false;
      if (held.current) rescue(held.current);
    };
  }, []);

  return (take) => {
    held.current = take;
    if (take && !onScreen.current) rescue(take);
  };
}
