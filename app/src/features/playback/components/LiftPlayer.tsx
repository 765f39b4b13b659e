import type { Lift } from "@sidejudge/core";
import type { ReactElement } from "react";

import { useLift } from "@/features/lifts/hooks/useLift";
import { serverUrl } from "@/services/api";

import { useLifterHeight } from "../hooks/useLifterHeight";
import { useLiftTrack } from "../hooks/useLiftTrack";
import type { CallFocus } from "../types";
import { SetPlayer } from "./SetPlayer";

function videoUriOf(lift: Lift | undefined): string | null {
  return lift?.videoUrl ? serverUrl(lift.videoUrl) : null;
}

type LiftPlayerProps = { lift: Lift; focus?: CallFocus | null };

/** Plays a lift from the server, with what the server judged drawn over it. */
export function LiftPlayer({ lift, focus = null }: LiftPlayerProps): ReactElement {
  const { refetch } = useLift(lift.id, { enabled: false });
  const track = useLiftTrack(lift);
  const heightCm = useLifterHeight(lift.userId);
  return (
    <SetPlayer
      key={lift.id}
      uri={videoUriOf(lift)}
      renewUri={async () => videoUriOf((await refetch()).data)}
      set={{ discipline: lift.discipline, reps: lift.verdict?.reps ?? [], track, heightCm }}
      focus={focus}
    />
  );
}
