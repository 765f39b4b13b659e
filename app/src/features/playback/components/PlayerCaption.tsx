import type { RepResult } from "@sidejudge/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { type StoreApi, useStore } from "zustand";

import { CallLight } from "@/components/common/RefereeLights";
import { Text } from "@/components/ui/text";
import { joinDetails } from "@/lib/format";

import { decidedCall } from "../decidedCall";
import type { CallFocus, JudgedSet } from "../types";
import { CALL_TITLES, CALL_WORDS, describeMargin } from "../wording";

function placeInSet(reps: RepResult[], tMs: number): string {
  const begun = reps.filter(({ timing }) => timing.startMs <= tMs).length;
  return begun === 0 ? "Set-up" : `Rep ${begun} of ${reps.length}`;
}

type PlayerCaptionProps = { set: JudgedSet; playhead: StoreApi<number>; focus: CallFocus | null };

/** Below the video, where it hides nothing: the rep, and on a deciding frame the call and margin. */
export function PlayerCaption({ set, playhead, focus }: PlayerCaptionProps): ReactElement {
  const tMs = useStore(playhead);
  const decided = decidedCall(set.reps, focus, tMs);
  return (
    <View className="-mb-1.5 min-h-8 flex-row items-center gap-2 px-4 pt-3">
      {decided ? (
        <>
          <CallLight call={decided.outcome} />
          <Text role="status" tone="ink" className="shrink font-strong text-[13px]">
            {joinDetails(
              `Rep ${decided.repIndex + 1}`,
              `${CALL_TITLES[decided.call]} ${CALL_WORDS[decided.outcome]}`,
              describeMargin(decided.outcome, decided, set.heightCm),
            )}
          </Text>
        </>
      ) : (
        <Text variant="label">{placeInSet(set.reps, tMs)}</Text>
      )}
    </View>
  );
}
