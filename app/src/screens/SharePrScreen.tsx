import type { ReactElement } from "react";

import { EmptyView } from "@/components/common/EmptyView";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { SkeletonGroup } from "@/components/common/SkeletonGroup";
import { Skeleton } from "@/components/ui/skeleton";
import { useLift } from "@/features/lifts/hooks/useLift";
import { ShareComposer } from "@/features/share/components/ShareComposer";
import type { ScreenProps } from "@/navigation/routes";

const SKELETON = (
  <SkeletonGroup className="items-center">
    <Skeleton className="h-96 w-[216px] rounded-card" />
  </SkeletonGroup>
);

export function SharePrScreen({ route, navigation }: ScreenProps<"SharePr">): ReactElement {
  const query = useLift(route.params.liftId);
  const lift = query.data;
  // A corrected lift needs a new card.
  if (lift?.isPR)
    return <ShareComposer key={`${lift.id} ${lift.weightKg} ${lift.reps}`} lift={lift} />;
  return (
    <Screen title="Share PR">
      <QueryView query={query} skeleton={SKELETON}>
        {() => (
          <EmptyView
            icon="award"
            message="This lift is not one of your current PRs, and only those can be shared."
            action={{ label: "See your PRs", onPress: () => navigation.replace("Records") }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
