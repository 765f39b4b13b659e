import type { ReactElement } from "react";
import { View } from "react-native";

import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { Skeleton } from "@/components/ui/skeleton";
import { useAccount } from "@/features/account/hooks/useAccount";
import { AthleteMenu } from "@/features/athletes/components/AthleteMenu";
import { AthleteProfile } from "@/features/athletes/components/AthleteProfile";
import { OwnProfile } from "@/features/athletes/components/OwnProfile";
import { useAthlete } from "@/features/athletes/hooks/useAthlete";
import type { ScreenProps } from "@/navigation/routes";

const SKELETON = (
  <View role="progressbar" aria-label="Loading" className="gap-6 px-4 py-3">
    <View className="flex-row items-center gap-4">
      <Skeleton className="size-[76px] rounded-full" />
      <Skeleton className="h-6 w-1/2" />
    </View>
    <Skeleton className="h-32 rounded-card" />
    <Skeleton className="h-56 rounded-card" />
  </View>
);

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
        <QueryView query={query} skeleton={SKELETON}>
          {(athlete) => <AthleteProfile key={userId} athlete={athlete} onRefresh={query.refetch} />}
        </QueryView>
      )}
    </Screen>
  );
}
