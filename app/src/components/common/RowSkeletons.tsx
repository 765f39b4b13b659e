import type { ReactElement } from "react";
import { View } from "react-native";

import { Skeleton } from "@/components/ui/skeleton";

import { SkeletonGroup } from "./SkeletonGroup";

const ROWS = 6;

export function RowSkeletons({ className }: { className?: string }): ReactElement {
  return (
    <SkeletonGroup className={className}>
      {Array.from({ length: ROWS }, (_, row) => (
        <View key={row} className="h-[68px] flex-row items-center gap-3 px-4">
          <Skeleton className="size-11 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-1/2" />
            <Skeleton className="h-2.5 w-1/3" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
