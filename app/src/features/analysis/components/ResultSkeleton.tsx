import type { ReactElement } from "react";

import { SkeletonGroup } from "@/components/common/SkeletonGroup";
import { Skeleton } from "@/components/ui/skeleton";

export function ResultSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-2">
      <Skeleton className="h-44 rounded-card" />
      <Skeleton className="h-[76px] rounded-card" />
      <Skeleton className="mt-4 h-72 rounded-card" />
    </SkeletonGroup>
  );
}
