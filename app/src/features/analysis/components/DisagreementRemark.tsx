import type { Lift } from "@sidejudge/core";
import type { ReactElement } from "react";

import { useProvisionalVerdict } from "@/features/queue/hooks/useProvisionalVerdict";

import { disagreements } from "../disagreements";
import { Remark } from "./Remark";

export function DisagreementRemark({ lift }: { lift: Lift }): ReactElement | null {
  const provisional = useProvisionalVerdict(lift.id);
  const found = provisional && lift.verdict ? disagreements(provisional, lift.verdict) : [];
  if (found.length === 0) return null;
  return (
    <Remark
      icon="eye"
      tone="amber"
      title="The server saw it differently"
      text={`${found.join(" ")} Its verdict replaces the provisional one, since it studies the video in more detail.`}
    />
  );
}
