import type { Lift } from "@sidejudge/core";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";

import { shareSheet } from "@/services/device/sharing";
import type { Snapshot } from "@/services/device/sharing.types";

import { useShareMedia } from "./useShareMedia";
import { renderShareVideo } from "../repositories/shareRepository";

type ShareVideo = { uri?: string; progress: number; error: Error | null; retry: () => void };

/** Makes the share video once there is a card and a connection, and opens the sheet if it may. */
export function useShareVideo(lift: Lift, card: Snapshot | undefined): ShareVideo {
  const [progress, setProgress] = useState(0);
  const { mutate: share } = useShareMedia(lift);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["share-video", lift.id, lift.weightKg, lift.reps],
    queryFn: card
      ? ({ signal }) => renderShareVideo(lift, card.file, { signal, onProgress: setProgress })
      : skipToken,
    networkMode: "online",
    staleTime: "static",
    gcTime: 0,
  });

  const offer = useEffectEvent((uri: string) => {
    if (shareSheet() === "anyTime") share({ kind: "video", uri });
  });
  useEffect(() => {
    if (data) offer(data.uri);
    return data?.close;
  }, [data]);

  return {
    uri: data?.uri,
    progress,
    error: isFetching ? null : error,
    retry: () => void refetch(),
  };
}
