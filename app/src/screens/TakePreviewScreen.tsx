import type { ReactElement } from "react";

import { EmptyView } from "@/components/common/EmptyView";
import { Screen } from "@/components/common/Screen";
import { useUnit } from "@/features/account/hooks/useUnit";
import { TakeReview } from "@/features/analysis/components/TakeReview";
import { liftTitle } from "@/features/lifts/wording";
import { useTake, useTakesLoaded } from "@/features/queue/hooks/useTakes";
import { DeleteTakeButton, TakeChoices } from "@/features/record/components/TakeChoices";
import { useTakeDecision } from "@/features/record/hooks/useTakeDecision";
import type { ScreenProps } from "@/navigation/routes";
import { useGoBack } from "@/navigation/useGoBack";

export function TakePreviewScreen({ route, navigation }: ScreenProps<"TakePreview">): ReactElement {
  const { liftId } = route.params;
  const unit = useUnit();
  const take = useTake(liftId);
  const goBack = useGoBack();
  const loaded = useTakesLoaded();
  const { decide, decision } = useTakeDecision(liftId, (made) => {
    if (made === "submit") navigation.replace("AnalysisResult", { liftId });
    else if (made === "retake") navigation.replace("Camera");
    else goBack();
  });

  if (take && (take.status === "draft" || decision)) {
    return (
      <Screen
        title={liftTitle(take.lift, unit)}
        scroll={false}
        action={<DeleteTakeButton decision={decision} onDecide={decide} />}
        footer={<TakeChoices decision={decision} onDecide={decide} />}
      >
        <TakeReview take={take} />
      </Screen>
    );
  }
  const openProfile = (): void => navigation.popTo("Tabs", { screen: "Profile" });
  return (
    <Screen title="Preview">
      {loaded && !decision && (
        <EmptyView
          icon="film"
          message="This take has been submitted or deleted."
          action={{ label: "See your lifts", onPress: openProfile }}
        />
      )}
    </Screen>
  );
}
