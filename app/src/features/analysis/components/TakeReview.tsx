import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { TakePlayer } from "@/features/playback/components/TakePlayer";
import { useEvidence } from "@/features/playback/hooks/useEvidence";
import type { Take } from "@/features/queue/types";

import { FeedbackList } from "./FeedbackList";
import { LiftFigures } from "./LiftFigures";
import { Remark } from "./Remark";
import { RepList } from "./RepList";
import { ScoreCard } from "./ScoreCard";

type TakeReviewProps = { take: Take; header?: ReactNode };

/** A take with the device's own verdict. It makes no request, so it is the same offline. */
export function TakeReview({ take, header }: TakeReviewProps): ReactElement {
  const { focus, onFocus, scrollRef, contentRef, playerRef } = useEvidence();
  const { provisional } = take;
  return (
    <ScrollView ref={scrollRef}>
      <View ref={contentRef} collapsable={false} className="gap-6 p-4 pb-8">
        <View className="gap-2">
          {header}
          {provisional ? (
            <ScoreCard verdict={provisional} lift={null} />
          ) : (
            <Remark
              icon="info"
              title="No provisional verdict"
              text="This device did not judge the set. The server judges the video itself."
            />
          )}
        </View>
        <View ref={playerRef} collapsable={false}>
          <TakePlayer take={take} focus={focus} />
        </View>
        {provisional && (
          <>
            <RepList
              reps={provisional.reps}
              lifterId={take.userId}
              focus={focus}
              onFocus={onFocus}
            />
            <FeedbackList feedback={provisional.feedback} lifterId={take.userId} />
          </>
        )}
        <LiftFigures lift={take.lift} />
      </View>
    </ScrollView>
  );
}
