import type { ReactElement } from "react";

import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { LiftFigures } from "@/features/analysis/components/LiftFigures";
import { PendingResult } from "@/features/analysis/components/PendingResult";
import { ScoredResult } from "@/features/analysis/components/ScoredResult";
import { UnscoredStatus } from "@/features/analysis/components/UnscoredStatus";
import { useLift } from "@/features/lifts/hooks/useLift";
import { useTake, useTakesLoaded } from "@/features/queue/hooks/useTakes";
import type { ScreenProps } from "@/navigation/routes";

export function AnalysisResultScreen({ route }: ScreenProps<"AnalysisResult">): ReactElement {
  const { liftId } = route.params;
  const take = useTake(liftId);
  // While the device holds the take, the queue follows it and the server may not know it yet.
  const query = useLift(liftId, { enabled: useTakesLoaded() && !take });

  if (query.data?.status === "scored") return <ScoredResult key={liftId} lift={query.data} />;
  if (take) return <PendingResult key={liftId} take={take} />;
  return (
    <Screen title="Result">
      <QueryView query={query}>
        {(lift) => (
          <>
            <UnscoredStatus lift={lift} />
            <LiftFigures lift={lift} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
