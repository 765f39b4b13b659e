import type { ReactElement } from "react";

import { SkeletonGroup } from "@/components/common/SkeletonGroup";
import { Skeleton } from "@/components/ui/skeleton";

export function LiftPageSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-10 w-1/2" />
      <Skeleton className="h-96 rounded-card" />
      <Skeleton className="h-11 w-3/5 rounded-full" />
      <Skeleton className="h-[76px] rounded-card" />
    </SkeletonGroup>
  );
}
