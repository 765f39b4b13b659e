import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Screen } from "@/components/common/Screen";
import { Button } from "@/components/ui/button";
import { Confirmation } from "@/components/ui/confirmation";
import { IconButton } from "@/components/ui/icon-button";
import { toastError } from "@/components/ui/toast";
import { useUnit } from "@/features/account/hooks/useUnit";
import { liftTitle } from "@/features/lifts/wording";
import { useTakeActions } from "@/features/queue/hooks/useTakeActions";
import { useTakeDescription } from "@/features/queue/hooks/useTakeDescription";
import { useTakeUri } from "@/features/queue/hooks/useTakeMedia";
import { wasRefused } from "@/features/queue/machine/transitions";
import type { Take, TakeStatus } from "@/features/queue/types";
import { NextSetButton } from "@/features/record/components/NextSetButton";
import { useSetPlan } from "@/features/record/hooks/useSetPlan";
import { ShareButton } from "@/features/share/components/ShareButton";

import { StatusCard } from "./StatusCard";
import { TakeReview } from "./TakeReview";

const KEPT = "The lift is safe on this device.";

const REFUSED = "The lift stays on this device until you discard it.";

const EXPLANATIONS: Partial<Record<TakeStatus, string>> = {
  local: `${KEPT} It uploads by itself once there is a connection.`,
  uploading: "You can leave this screen. If the connection drops, the upload resumes where it was.",
  analysing: "The server is judging every rep. You can leave this screen.",
};

function FailureActions({ take }: { take: Take }): ReactElement {
  const { retry } = useTakeActions();
  const videoUri = useTakeUri(take, "video");
  return (
    <View className="flex-row flex-wrap gap-2">
      <ShareButton
        lift={take.lift}
        kind="video"
        uri={videoUri}
        variant="outline"
        className="grow"
      />
      <Button
        variant={wasRefused(take) ? "outline" : "primary"}
        label="Retry"
        className="grow"
        onPress={() => retry(take.lift.id).catch(toastError)}
      />
    </View>
  );
}

function TakeStatusCard({ take }: { take: Take }): ReactElement {
  const description = useTakeDescription(take);
  if (take.status !== "failed") {
    return <StatusCard {...description} explanation={EXPLANATIONS[take.status] ?? KEPT} />;
  }
  const advice = wasRefused(take) ? REFUSED : KEPT;
  return (
    <StatusCard {...description} explanation={`${take.lastError} ${advice}`}>
      <FailureActions take={take} />
    </StatusCard>
  );
}

/** The result of a lift that is still on this device. */
export function PendingResult({ take }: { take: Take }): ReactElement {
  const navigation = useNavigation();
  const { discard } = useTakeActions();
  const [plan] = useSetPlan();
  const [confirming, setConfirming] = useState(false);

  function discardAndLeave(): void {
    setConfirming(false);
    navigation.goBack();
    discard(take.lift.id).catch(toastError);
  }

  return (
    <Screen
      title={liftTitle(take.lift, useUnit())}
      action={
        <IconButton
          icon="trash-2"
          label="Discard lift"
          tone="muted"
          onPress={() => setConfirming(true)}
        />
      }
      footer={plan && <NextSetButton />}
      scroll={false}
    >
      <TakeReview take={take} header={<TakeStatusCard take={take} />} />
      <Confirmation
        open={confirming}
        onClose={() => setConfirming(false)}
        title="Discard this lift?"
        message="It will not be scored, and its video is removed from the app. A copy in Photos stays."
        cancelLabel="Keep it"
        confirmLabel="Discard"
        destructive
        onConfirm={discardAndLeave}
      />
    </Screen>
  );
}
