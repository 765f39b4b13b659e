import { DISCIPLINE_NAMES, DISCIPLINES } from "@sidejudge/core";
import type { ReactElement } from "react";
import { z } from "zod";

import { EmptyView } from "@/components/common/EmptyView";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { SkeletonGroup } from "@/components/common/SkeletonGroup";
import { Segments } from "@/components/ui/segments";
import { Skeleton } from "@/components/ui/skeleton";
import { bestsByReps } from "@/features/progress/bests";
import { BestsTable } from "@/features/progress/components/BestsTable";
import { FrequentFault } from "@/features/progress/components/FrequentFault";
import { TrendCard } from "@/features/progress/components/TrendCard";
import { useProgress } from "@/features/progress/hooks/useProgress";
import { DISCIPLINE_CHOICES } from "@/lib/choices";
import { useRecordAction } from "@/navigation/useRecordAction";
import { useRouteFilter } from "@/navigation/useRouteFilter";

const choiceSchema = z.object({ discipline: z.enum(DISCIPLINES).default("squat") });

export function ProgressScreen(): ReactElement {
  const recordAction = useRecordAction();
  const { filter, onChange } = useRouteFilter(choiceSchema);
  const { discipline } = filter;
  const progress = useProgress(discipline);
  return (
    <Screen title="Progress">
      <Segments
        label="Lift"
        options={DISCIPLINE_CHOICES}
        value={discipline}
        onChange={(chosen) => onChange({ discipline: chosen })}
      />
      <QueryView
        key={discipline}
        query={progress}
        skeleton={
          <SkeletonGroup>
            <Skeleton className="h-[420px] rounded-card" />
          </SkeletonGroup>
        }
      >
        {({ points, frequentFault }) =>
          points.length > 0 ? (
            <>
              <TrendCard lifts={points} />
              <FrequentFault fault={frequentFault} />
              <BestsTable bests={bestsByReps(points, discipline)} />
            </>
          ) : (
            <EmptyView
              icon="trending-up"
              message={`Your first judged ${DISCIPLINE_NAMES[discipline].toLowerCase()} starts this chart.`}
              action={recordAction}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
