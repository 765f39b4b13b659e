import type { ReactElement } from "react";
import { View } from "react-native";

import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { Skeleton } from "@/components/ui/skeleton";
import { LiftPage } from "@/features/lifts/components/LiftPage";
import { useLift } from "@/features/lifts/hooks/useLift";
import type { ScreenProps } from "@/navigation/routes";
import { isGone } from "@/services/api/errors";

const SKELETON = (
  <View role="progressbar" aria-label="Loading" className="gap-3">
    <Skeleton className="h-10 w-1/2" />
    <Skeleton className="h-96 rounded-card" />
    <Skeleton className="h-11 w-3/5 rounded-full" />
    <Skeleton className="h-[76px] rounded-card" />
  </View>
);

export function LiftDetailScreen({ route }: ScreenProps<"LiftDetail">): ReactElement {
  const { liftId, section } = route.params;
  const query = useLift(liftId);

  if (query.data && !isGone(query.error)) {
    return <LiftPage key={liftId} lift={query.data} startAtComments={section === "comments"} />;
  }
  return (
    <Screen title="Lift">
      <QueryView query={query} skeleton={SKELETON}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
