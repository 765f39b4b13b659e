import type { ReactElement } from "react";
import { Platform, View } from "react-native";

import { Screen } from "@/components/common/Screen";
import { Button } from "@/components/ui/button";
import { finishOfferedStep } from "@/features/auth/hooks/useStage";
import { PermissionCard } from "@/features/onboarding/components/PermissionCard";
import { StepHeading } from "@/features/onboarding/components/StepHeading";
import { usePermissionRequests } from "@/features/onboarding/hooks/usePermissionRequests";

/** Apple's review wants one way on from a screen before a prompt, and not one that says Allow. */
const MAY_CHOOSE = Platform.OS !== "ios";

/** The second step of onboarding. */
export function PermissionsScreen(): ReactElement {
  const { answers, unanswered, ask, asking } = usePermissionRequests();
  const footer =
    unanswered.length > 0 ? (
      <>
        <Button
          size="large"
          label={MAY_CHOOSE ? "Allow all" : "Continue"}
          busy={asking}
          onPress={() => ask(unanswered)}
        />
        {MAY_CHOOSE && <Button variant="ghost" label="Not now" onPress={finishOfferedStep} />}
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
          <PermissionCard
            key={kind}
            kind={kind}
            status={status}
            onAsk={MAY_CHOOSE ? () => ask([kind]) : undefined}
          />
        ))}
      </View>
    </Screen>
  );
}
