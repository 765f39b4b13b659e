import type { LiftSummary } from "@sidejudge/core";
import type { ReactElement, ReactNode } from "react";

import { ServerImage } from "@/components/common/ServerImage";
import { Icon } from "@/components/ui/icon";
import { Box } from "@/components/ui/plain";
import { cn } from "@/lib/cn";

type LiftThumbnailProps = {
  lift: Pick<LiftSummary, "thumbUrl">;
  className: string;
  /** Lies over the picture. */
  children?: ReactNode;
};

export function LiftThumbnail({ lift, className, children }: LiftThumbnailProps): ReactElement {
  return (
    <Box
      className={cn(
        "items-center justify-center overflow-hidden rounded-inner bg-raised",
        className,
      )}
    >
      <Icon name="video" tone="label" />
      {lift.thumbUrl ? <ServerImage path={lift.thumbUrl} /> : null}
      {children}
    </Box>
  );
}
