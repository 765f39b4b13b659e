import type { Lift } from "@sidejudge/core";
import type { ReactElement } from "react";
import { View } from "react-native";

import { OfflineBanner } from "@/components/common/OfflineBanner";
import { Screen } from "@/components/common/Screen";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/features/account/hooks/useAccount";
import { LiftFigures } from "@/features/analysis/components/LiftFigures";
import { RepCorrection } from "@/features/analysis/components/RepCorrection";
import { UnscoredStatus } from "@/features/analysis/components/UnscoredStatus";
import { VerdictLine } from "@/features/analysis/components/VerdictLine";
import { VerdictReport } from "@/features/analysis/components/VerdictReport";
import { CommentComposer } from "@/features/comments/components/CommentComposer";
import { CommentThread } from "@/features/comments/components/CommentThread";
import { ModeratorMenu } from "@/features/moderation/components/ModeratorMenu";
import { ReportButton } from "@/features/moderation/components/ReportButton";
import { liftUnderReview } from "@/features/moderation/rulings";
import { LiftPlayer } from "@/features/playback/components/LiftPlayer";
import { useEvidence } from "@/features/playback/hooks/useEvidence";
import { ReactionBar } from "@/features/reactions/components/ReactionBar";
import { useScrollTarget } from "@/lib/useScrollTarget";

import { liftTitle } from "../wording";
import { Byline } from "./Byline";
import { HiddenRemark } from "./HiddenRemark";
import { LiftTags } from "./LiftTags";
import { OwnerActions } from "./OwnerActions";
import { OwnerMenu } from "./OwnerMenu";

function LiftMenus({ lift }: { lift: Lift }): ReactElement {
  const { id, isModerator } = useAccount();
  return (
    <>
      {isModerator && <ModeratorMenu item={liftUnderReview(lift)} />}
      {lift.userId === id ? (
        <OwnerMenu lift={lift} />
      ) : (
        <ReportButton targetType="lift" targetId={lift.id} />
      )}
    </>
  );
}

type LiftPageProps = { lift: Lift; startAtComments?: boolean };

export function LiftPage({ lift, startAtComments }: LiftPageProps): ReactElement {
  const { id, unit } = useAccount();
  const own = lift.userId === id;
  const scored = lift.status === "scored";
  const { focus, onFocus, scrollRef, contentRef, playerRef } = useEvidence();
  const [commentsRef, showComments] = useScrollTarget(scrollRef, contentRef);

  return (
    <Screen
      title={liftTitle(lift, unit)}
      action={<LiftMenus lift={lift} />}
      footer={scored && <CommentComposer liftId={lift.id} onSent={showComments} />}
      scrollRef={scrollRef}
    >
      <View ref={contentRef} collapsable={false} className="gap-6">
        <View className="gap-3">
          <View className="-mx-4 -my-3">
            <OfflineBanner />
            <Byline lift={lift} />
          </View>
          {lift.hidden && <HiddenRemark own={own} />}
          {scored && <VerdictLine lift={lift} />}
          <View ref={playerRef} collapsable={false}>
            {scored ? <LiftPlayer lift={lift} focus={focus} /> : <UnscoredStatus lift={lift} />}
          </View>
          {scored && <ReactionBar lift={lift} onComments={showComments} />}
          {lift.caption ? (
            <Text selectable className="text-[15px]">
              {lift.caption}
            </Text>
          ) : null}
          {own && <OwnerActions lift={lift} />}
          <LiftFigures lift={lift} />
          <LiftTags lift={lift} />
        </View>
        <VerdictReport
          lift={lift}
          focus={focus}
          onFocus={onFocus}
          afterScore={own && <RepCorrection lift={lift} />}
        />
        <View ref={commentsRef} collapsable={false}>
          {scored && (
            <CommentThread lift={lift} onLoaded={startAtComments ? showComments : undefined} />
          )}
        </View>
      </View>
    </Screen>
  );
}
