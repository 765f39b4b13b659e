import type { Lift } from "@sidejudge/core";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { describeAnalysis } from "@/features/queue/describeTake";
import { useAnalysisProgress } from "@/features/queue/hooks/useAnalysisProgress";
import { useOnline } from "@/services/device/connectivity";

import { StatusCard } from "./StatusCard";
import { useRetryAnalysis } from "../hooks/useRetryAnalysis";

/** Where the server is with one's own lift, for a device that does not hold its take. */
export function UnscoredStatus({ lift }: { lift: Lift }): ReactElement {
  const online = useOnline();
  const analysed = useAnalysisProgress(lift.id);
  const { mutate, isPending } = useRetryAnalysis(lift.id);

  if (lift.status === "analysing") {
    const description = describeAnalysis(online, analysed);
    return <StatusCard {...description} explanation="The server is judging every rep." />;
  }
  if (lift.failure) {
    const { message, retryable } = lift.failure;
    return (
      <StatusCard
        status="Analysis failed"
        tone="red"
        next="Not scored"
        progress={null}
        explanation={message}
      >
        {retryable && <Button label="Retry" busy={isPending} onPress={mutate} />}
      </StatusCard>
    );
  }
  return (
    <StatusCard
      status="Uploading"
      tone="muted"
      next="From another device"
      progress={null}
      explanation="Open Sidejudge on the device that recorded this lift, and the upload resumes."
    />
  );
}
