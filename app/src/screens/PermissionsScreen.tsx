import type { ReactElement } from "react";
import { View } from "react-native";

import { Screen } from "@/components/common/Screen";
import { Button } from "@/components/ui/button";
import { finishOfferedStep } from "@/features/auth/hooks/useStage";
import { PermissionCard } from "@/features/onboarding/components/PermissionCard";
import { StepHeading } from "@/features/onboarding/components/StepHeading";
import { usePermissionRequests } from "@/features/onboarding/hooks/usePermissionRequests";

/** The second step of onboarding. */
export function PermissionsScreen(): ReactElement {
  const { answers, unanswered, ask, asking } = usePermissionRequests();
  const footer =
    unanswered.length > 0 ? (
      <>
        <Button size="large" label="Allow all" busy={asking} onPress={() => ask(unanswered)} />
        <Button variant="ghost" label="Not now" onPress={finishOfferedStep} />
      </>
    ) : (
      <Button size="large" label="Start lifting" onPress={finishOfferedStep} />
    );

  return (
    <Screen kind="bare" footer={footer}>
      <StepHeading
        step={2}
        title="Get ready to record"
        pitch="Answer these now, so that nothing asks while the bar is loaded."
      />
      <View className="gap-3">
        {answers.map(({ kind, status }) => (
          <PermissionCard key={kind} kind={kind} status={status} onAsk={() => ask([kind])} />
        ))}
      </View>
    </Screen>
  );
}
