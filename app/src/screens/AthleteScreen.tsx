import type { ReactElement } from "react";

import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { useAccount } from "@/features/account/hooks/useAccount";
import { AthleteMenu } from "@/features/athletes/components/AthleteMenu";
import { AthleteProfile } from "@/features/athletes/components/AthleteProfile";
import { AthleteSkeleton } from "@/features/athletes/components/AthleteSkeleton";
import { OwnProfile } from "@/features/athletes/components/OwnProfile";
import { useAthlete } from "@/features/athletes/hooks/useAthlete";
import type { ScreenProps } from "@/navigation/routes";

export function AthleteScreen({ route }: ScreenProps<"Athlete">): ReactElement {
  const { userId } = route.params;
  const own = useAccount().id === userId;
  const query = useAthlete(userId);
  return (
    <Screen
      title={query.data?.displayName ?? "Athlete"}
      scroll={false}
      action={!own && query.isSuccess && <AthleteMenu athlete={query.data} />}
    >
      {own ? (
        <OwnProfile />
      ) : (
        <QueryView query={query} skeleton={<AthleteSkeleton />}>
          {(athlete) => <AthleteProfile key={userId} athlete={athlete} onRefresh={query.refetch} />}
        </QueryView>
      )}
    </Screen>
  );
}
