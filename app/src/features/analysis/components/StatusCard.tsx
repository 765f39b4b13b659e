import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import type { TakeDescription } from "@/features/queue/describeTake";

type StatusCardProps = TakeDescription & { explanation: string; children?: ReactNode };

/** Where a lift is on its way to a verdict. */
export function StatusCard({
  status,
  tone,
  next,
  progress,
  explanation,
  children,
}: StatusCardProps): ReactElement {
  const working = tone === "lime";
  return (
    <Card role="group" aria-label="Status" accent={working}>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text role="status" variant="title" tone={tone === "red" ? tone : "ink"} className="grow">
          {status}
        </Text>
        {working && progress === null ? (
          <Spinner label={next} />
        ) : (
          <Text variant="detail" tone={working ? "lime" : "muted"}>
            {next}
          </Text>
        )}
      </View>
      {progress !== null && <ProgressBar label={status} value={progress} tone={tone} />}
      <Text>{explanation}</Text>
      {children}
    </Card>
  );
}
