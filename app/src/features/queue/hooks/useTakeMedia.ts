import type { PoseTrack } from "@sidejudge/core";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { openTakePart, readTakeTrack } from "../repositories/takeRepository";
import type { Take } from "../types";

/** A URI for a take's video or thumbnail: undefined while it opens, null where there is none. */
export function useTakeUri(
  { localVideoPath }: Take,
  part: "video" | "thumbnail",
): string | null | undefined {
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    let wanted = true;
    const opening = openTakePart(localVideoPath, part).catch(() => null);
    void opening.then((file) => wanted && setUri(file?.uri ?? null));
    return () => {
      wanted = false;
      void opening.then((file) => file?.close());
    };
  }, [localVideoPath, part]);
  return uri;
}

/** The landmarks that the device tracked while it recorded. */
export function useTakeTrack({ localVideoPath, frameSize }: Take): PoseTrack | null {
  const { data = null } = useQuery({
    queryKey: ["take-track", localVideoPath],
    queryFn: frameSize ? () => readTakeTrack(localVideoPath, frameSize) : skipToken,
    networkMode: "always",
    staleTime: "static",
    gcTime: 0,
  });
  return data;
}
