import type { ReactElement } from "react";

import { useTakeTrack, useTakeUri } from "@/features/queue/hooks/useTakeMedia";
import type { Take } from "@/features/queue/types";

import { useLifterHeight } from "../hooks/useLifterHeight";
import type { CallFocus } from "../types";
import { SetPlayer } from "./SetPlayer";

type TakePlayerProps = { take: Take; focus: CallFocus | null };

/** Plays a take from this device, with what the device tracked drawn over it. */
export function TakePlayer({ take, focus }: TakePlayerProps): ReactElement {
  const uri = useTakeUri(take, "video");
  const track = useTakeTrack(take);
  const heightCm = useLifterHeight(take.userId);
  const reps = take.provisional?.reps ?? [];
  return (
    <SetPlayer
      key={uri}
      uri={uri}
      set={{ discipline: take.lift.discipline, reps, track, heightCm }}
      focus={focus}
    />
  );
}
