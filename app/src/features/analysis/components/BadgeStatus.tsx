import { type LiftSummary, wearsBadge } from "@sidejudge/core";
import type { ReactElement } from "react";

import { VerifiedBadge } from "@/components/common/VerifiedBadge";
import { Tag } from "@/components/ui/tag";

export function BadgeStatus({ lift }: { lift: LiftSummary }): ReactElement {
  if (wearsBadge(lift)) return <VerifiedBadge />;
  return lift.verifiedRevoked ? (
    <Tag label="Badge revoked" tone="red" icon="slash" />
  ) : (
    <Tag label="Not verified" />
  );
}
