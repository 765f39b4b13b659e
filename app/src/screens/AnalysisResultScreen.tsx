import type { ReactElement } from "react";

import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { useAccount } from "@/features/account/hooks/useAccount";
import { PendingResult } from "@/features/analysis/components/PendingResult";
import { ResultSkeleton } from "@/features/analysis/components/ResultSkeleton";
import { ScoredResult } from "@/features/analysis/components/ScoredResult";
import { LiftPage } from "@/features/lifts/components/LiftPage";
import { useLift } from "@/features/lifts/hooks/useLift";
import { useWatchedVerdict } from "@/features/notifications/hooks/useWatchedVerdict";
import { useTake, useTakesLoaded } from "@/features/queue/hooks/useTakes";
import type { ScreenProps } from "@/navigation/routes";
import { isGone } from "@/services/api/errors";

export function AnalysisResultScreen({ route }: ScreenProps<"AnalysisResult">): ReactElement {
  const { liftId } = route.params;
  const viewer = useAccount();
  const take = useTake(liftId);
  // While the device holds the take, the queue follows it and the server may not know it yet.
  const query = useLift(liftId, { enabled: useTakesLoaded() && !take });
  const lift = isGone(query.error) ? undefined : query.data;
  useWatchedVerdict(liftId);

  if (lift?.status === "scored" && lift.userId === viewer.id)
    return <ScoredResult key={liftId} lift={lift} />;
  if (take) return <PendingResult key={liftId} take={take} />;
  if (lift) return <LiftPage key={liftId} lift={lift} />;
  return (
    <Screen title="Result">
      <QueryView query={query} skeleton={<ResultSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
