import { judgeLift } from "@sidejudge/judge";
import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { DateTime } from "luxon";
import { useEffect } from "react";
import useLatestCallback from "use-latest-callback";

import { toast } from "@/components/ui/toast";
import { useAthleteAccount } from "@/features/account/hooks/useAccount";
import { useSpaceWarning } from "@/features/queue/hooks/useSpaceWarning";
import { useTakeActions } from "@/features/queue/hooks/useTakeActions";
import { useTakeQueue } from "@/features/queue/hooks/useTakeQueue";
import { newTake } from "@/features/queue/repositories/takeRepository";
import type { RecordedTake } from "@/features/queue/types";
import type { Footage } from "@/services/device/camera/types";

import { takeThumbnail } from "../repositories/takeThumbnail";
import type { SetPlan } from "../setPlan";
import type { OpenTake } from "./useRecorder";
import { useVideoRescue } from "./useVideoRescue";

type FilmedTake = RecordedTake & Omit<Footage, "uri">;

export type Setback = { message: string; retry: () => void; unsaved?: RecordedTake };

type TakeKeeper = {
  openTake(): Promise<OpenTake>;
  /** Set where the device could not store the take, which is then still held for another try. */
  setback: Setback | null;
};

/** Stores a take on the device, and then adds its provisional verdict and thumbnail. */
export function useTakeKeeper(plan: SetPlan, onKept: (liftId: string) => void): TakeKeeper {
  const { sex, country, town, gymId } = useAthleteAccount();
  const takes = useTakeActions();
  const queue = useTakeQueue();
  const spaceIsShort = useSpaceWarning() !== null;
  const holdUnsaved = useVideoRescue();

  async function annotate({ track, ...take }: FilmedTake): Promise<void> {
    const { id, discipline, reps } = take.lift;
    const provisional = track && judgeLift(track, { discipline, claimedReps: reps });
    const firstBottomMs = provisional?.reps[0]?.evidence.depth.tMs ?? 0;
    const thumbnailUri = await takeThumbnail(take, firstBottomMs);
    await takes.annotate(id, { provisional, thumbnailUri });
  }

  const { mutate, error, variables, isSuccess } = useMutation({
    networkMode: "always",
    meta: { silent: true },
    onMutate: () => holdUnsaved(null),
    async mutationFn(filmed: FilmedTake) {
      await takes.keep(filmed);
      filmed.release?.();
      // The take is safe by now, and the server judges it in any case.
      await annotate(filmed).catch(() => {});
      if (filmed.interrupted) toast.info("Recording was interrupted. What was filmed is kept.");
    },
    onError: (_error, filmed) => holdUnsaved(filmed),
  });

  // After the render, by when the question before leaving an unsaved take is gone.
  const announce = useLatestCallback(onKept);
  const keptId = isSuccess ? variables.lift.id : null;
  useEffect(() => {
    if (keptId) announce(keptId);
  }, [keptId, announce]);

  async function openTake(): Promise<OpenTake> {
    const id = randomUUID();
    const recordedAt = DateTime.now().toISO();
    const take = newTake({ ...plan, id, sex, country, town, gymId, recordedAt });
    await queue.begin(take);
    return {
      videoPath: take.localVideoPath,
      savePiece(piece) {
        // The video has first call on what space is left.
        if (!spaceIsShort) void queue.saveTrackPiece(id, piece);
      },
      keep: ({ uri, ...footage }, track) => mutate({ ...take, ...footage, videoUri: uri, track }),
      abandon: () => void queue.endFilming(id),
    };
  }

  return {
    openTake,
    setback: error && {
      message: error.message,
      retry: () => mutate(variables),
      unsaved: variables,
    },
  };
}
