import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Confirmation } from "@/components/ui/confirmation";

import type { Decision } from "../hooks/useTakeDecision";

type TakeChoicesProps = { decision: Decision | null; onDecide: (decision: Decision) => void };

export function TakeChoices({ decision, onDecide }: TakeChoicesProps): ReactElement {
  const [confirming, setConfirming] = useState(false);
  return (
    <View className="flex-row gap-2">
      <Button
        size="large"
        variant="outline"
        icon="rotate-ccw"
        label="Retake"
        className="flex-1"
        disabled={decision !== null}
        onPress={() => setConfirming(true)}
      />
      <Button
        size="large"
        icon="check"
        label="Submit"
        className="flex-1"
        busy={decision === "submit"}
        onPress={() => onDecide("submit")}
      />
      <Confirmation
        open={confirming}
        onClose={() => setConfirming(false)}
        title="Delete this take?"
        message="It has not been submitted or saved to Photos, so it can't be brought back."
        cancelLabel="Keep it"
        confirmLabel="Delete and retake"
        destructive
        busy={decision === "discard"}
        onConfirm={() => onDecide("discard")}
      />
    </View>
  );
}
