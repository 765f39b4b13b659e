import { judgeLift } from "@sidejudge/judge";
import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { toast } from "@/components/ui/toast";
import { useAthleteAccount } from "@/features/account/hooks/useAccount";
import { useTakeActions } from "@/features/queue/hooks/useTakeActions";
import { useTakeQueue } from "@/features/queue/hooks/useTakeQueue";

import { takeThumbnail } from "../repositories/takeThumbnail";
import type { SetPlan } from "../setPlan";
import type { Shot } from "./useRecorder";

export type Setback = { message: string; retry: () => void };

type ShotKeeper = {
  keep(shot: Shot): void;
  /** Set where the device could not store the take, which is then still held for another try. */
  setback: Setback | null;
};

/** Stores a take on the device, and then adds its provisional verdict and thumbnail. */
export function useKeepShot(plan: SetPlan, onKept: (liftId: string) => void): ShotKeeper {
  const { sex, country, town, gymId } = useAthleteAccount();
  const takes = useTakeActions();
  const queue = useTakeQueue();
  const [id] = useState(randomUUID);

  async function annotate({ track }: Shot): Promise<void> {
    const provisional =
      track && judgeLift(track, { discipline: plan.discipline, claimedReps: plan.reps });
    const firstBottomMs = provisional?.reps[0]?.evidence.depth.tMs ?? 0;
    const take = queue.state.getState().takes.find(({ lift }) => lift.id === id);
    const thumbnailUri = take ? await takeThumbnail(take, firstBottomMs) : null;
    await takes.annotate(id, { provisional, thumbnailUri });
  }

  const { mutate, error, variables } = useMutation({
    networkMode: "always",
    meta: { silent: true },
    async mutationFn(shot: Shot) {
      const { uri, track, recordedAt } = shot;
      await takes.keep({
        lift: { ...plan, id, sex, country, town, gymId, recordedAt },
        videoUri: uri,
        frames: track?.frames ?? [],
        frameSize: track && { width: track.width, height: track.height },
      });
      shot.release?.();
      // The take is safe by now, and the server judges it in any case.
      await annotate(shot).catch(() => {});
      if (shot.interrupted) toast.info("Recording was interrupted. What was filmed is kept.");
    },
  });

  const keep = (shot: Shot): void => mutate(shot, { onSuccess: () => onKept(id) });
  return { keep, setback: error && { message: error.message, retry: () => keep(variables) } };
}
