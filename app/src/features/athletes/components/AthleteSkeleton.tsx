import type { ReactElement } from "react";
import { View } from "react-native";

import { SkeletonGroup } from "@/components/common/SkeletonGroup";
import { Skeleton } from "@/components/ui/skeleton";

export function AthleteSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-6 px-4 py-3">
      <View className="flex-row items-center gap-4">
        <Skeleton className="size-[76px] rounded-full" />
        <Skeleton className="h-6 w-1/2" />
      </View>
      <Skeleton className="h-32 rounded-card" />
      <Skeleton className="h-56 rounded-card" />
    </SkeletonGroup>
  );
}
