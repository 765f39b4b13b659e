import type { ReactElement } from "react";
import { View } from "react-native";

import { Skeleton } from "@/components/ui/skeleton";

export function LiftPageSkeleton(): ReactElement {
  return (
    <View role="progressbar" aria-label="Loading" className="gap-3">
      <Skeleton className="h-10 w-1/2" />
      <Skeleton className="h-96 rounded-card" />
      <Skeleton className="h-11 w-3/5 rounded-full" />
      <Skeleton className="h-[76px] rounded-card" />
    </View>
  );
}
