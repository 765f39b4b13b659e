import type { Athlete } from "@sidejudge/core";
import { useQueryClient } from "@tanstack/react-query";

import { readAgain } from "@/services/query/readAgain";
import { useServerToggle } from "@/services/query/useServerToggle";

import { athleteKey } from "./useAthlete";
import { saveFollow } from "../repositories/athleteRepository";

function withFollow(athlete: Athlete, followed: boolean): Athlete {
  const change = Number(followed) - Number(athlete.followed);
  return { ...athlete, followed, followerCount: athlete.followerCount + change };
}

/** `shown` is the athlete as they will stand once the server has answered every tap. */
export function useFollow(athlete: Athlete): { shown: Athlete; toggle: () => void } {
  const client = useQueryClient();
  const { on, toggle } = useServerToggle({
    id: `follow:${athlete.id}`,
    saved: athlete.followed,
    save: (followed) => saveFollow(athlete.id, followed),
    onSaved(followed) {
      client.setQueryData<Athlete>(
        athleteKey(athlete.id),
        (cached) => cached && withFollow(cached, followed),
      );
      // Following decides which lifts are seen, in every list.
      void readAgain(client);
    },
  });
  return { shown: withFollow(athlete, on), toggle };
}
