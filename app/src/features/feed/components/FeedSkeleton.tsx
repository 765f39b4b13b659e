import type { ReactElement } from "react";
import { View } from "react-native";

import { SkeletonGroup } from "@/components/common/SkeletonGroup";
import { Card } from "@/components/ui/card";
import { Skeleton } from "@/components/ui/skeleton";

function CardSkeleton(): ReactElement {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Skeleton className="size-10 rounded-full" />
        <Skeleton className="h-3.5 w-2/5" />
      </View>
      <View className="flex-row gap-3.5">
        <Skeleton className="aspect-[3/4] w-[42%] max-w-[148px]" />
        <View className="flex-1 gap-3">
          <Skeleton className="h-3 w-1/2" />
          <Skeleton className="h-9 w-4/5" />
        </View>
      </View>
      <Skeleton className="h-10 w-3/5 rounded-full" />
    </Card>
  );
}

export function FeedSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3 px-4">
      <CardSkeleton />
      <CardSkeleton />
    </SkeletonGroup>
  );
}
