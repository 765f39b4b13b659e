import type { ReactElement } from "react";

import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { LiftPage } from "@/features/lifts/components/LiftPage";
import { LiftPageSkeleton } from "@/features/lifts/components/LiftPageSkeleton";
import { useLift } from "@/features/lifts/hooks/useLift";
import type { ScreenProps } from "@/navigation/routes";
import { isGone } from "@/services/api/errors";

export function LiftDetailScreen({ route }: ScreenProps<"LiftDetail">): ReactElement {
  const { liftId, section } = route.params;
  const query = useLift(liftId);

  if (query.data && !isGone(query.error)) {
    return <LiftPage key={liftId} lift={query.data} startAtComments={section === "comments"} />;
  }
  return (
    <Screen title="Lift">
      <QueryView query={query} skeleton={<LiftPageSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
