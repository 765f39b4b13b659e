import { StackActions, useNavigation } from "@react-navigation/native";
import type { Lift } from "@sidejudge/core";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Screen } from "@/components/common/Screen";
import { Button } from "@/components/ui/button";
import { useUnit } from "@/features/account/hooks/useUnit";
import { BoardStanding } from "@/features/leaderboard/components/BoardStanding";
import { HiddenRemark } from "@/features/lifts/components/HiddenRemark";
import { awaitsPost } from "@/features/lifts/posting";
import { liftTitle } from "@/features/lifts/wording";
import { LiftPlayer } from "@/features/playback/components/LiftPlayer";
import { useEvidence } from "@/features/playback/hooks/useEvidence";
import { NextSetButton } from "@/features/record/components/NextSetButton";
import { SharePrButton } from "@/features/share/components/SharePrButton";

import { DisagreementRemark } from "./DisagreementRemark";
import { LiftFigures } from "./LiftFigures";
import { NoRepRemark } from "./NoRepRemark";
import { PostSheet } from "./PostSheet";
import { RecordMoment } from "./RecordMoment";
import { RepCorrection } from "./RepCorrection";
import { VerdictReport } from "./VerdictReport";

function ResultActions({ lift }: { lift: Lift }): ReactElement {
  const [posting, setPosting] = useState(false);
  const unposted = awaitsPost(lift);
  return (
    <>
      <NextSetButton />
      <View className="flex-row gap-2">
        {lift.isPR && <SharePrButton liftId={lift.id} variant={unposted ? "outline" : "primary"} />}
        <Button
          variant={unposted ? "primary" : "outline"}
          label={unposted ? "Post to Feed" : "Edit post"}
          className="flex-1"
          onPress={() => setPosting(true)}
        />
      </View>
      <PostSheet lift={lift} open={posting} onClose={() => setPosting(false)} />
    </>
  );
}

export function ScoredResult({ lift }: { lift: Lift }): ReactElement {
  const navigation = useNavigation();
  const { focus, onFocus, scrollRef, contentRef, playerRef } = useEvidence();
  const done = (): void =>
    navigation.dispatch(StackActions.replace("LiftDetail", { liftId: lift.id }));

  return (
    <Screen
      title={liftTitle(lift, useUnit())}
      action={<Button variant="ghost" label="Done" onPress={done} />}
      footer={<ResultActions lift={lift} />}
      scrollRef={scrollRef}
    >
      <View ref={contentRef} collapsable={false} className="gap-2">
        {lift.hidden && <HiddenRemark own />}
        {lift.verdict?.reps.length === 0 ? (
          <NoRepRemark lift={lift} />
        ) : (
          lift.isPR && <RecordMoment lift={lift} />
        )}
        <VerdictReport
          lift={lift}
          focus={focus}
          onFocus={onFocus}
          afterScore={
            <>
              <LiftFigures lift={lift} />
              <RepCorrection lift={lift} />
              <DisagreementRemark lift={lift} />
              <BoardStanding lift={lift} />
            </>
          }
          beforeReps={
            <View ref={playerRef} collapsable={false}>
              <LiftPlayer lift={lift} focus={focus} />
            </View>
          }
        />
      </View>
    </Screen>
  );
}
