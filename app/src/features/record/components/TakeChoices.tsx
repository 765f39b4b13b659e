import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Confirmation } from "@/components/ui/confirmation";
import { IconButton } from "@/components/ui/icon-button";

import type { Decision } from "../hooks/useTakeDecision";

type TakeChoicesProps = { decision: Decision | null; onDecide: (decision: Decision) => void };

type DeletionProps = TakeChoicesProps & {
  choice: "retake" | "delete";
  open: boolean;
  onClose: () => void;
};

function Deletion({ choice, decision, onDecide, ...dialog }: DeletionProps): ReactElement {
  return (
    <Confirmation
      {...dialog}
      title="Delete this take?"
      message="It has not been submitted or saved to Photos, so it can't be brought back."
      cancelLabel="Keep it"
      confirmLabel={choice === "retake" ? "Delete and retake" : "Delete"}
      destructive
      busy={decision === choice}
      onConfirm={() => onDecide(choice)}
    />
  );
}

/** For a take that is not wanted, and not to be filmed again. */
export function DeleteTakeButton(props: TakeChoicesProps): ReactElement {
  const [confirming, setConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-2"
        label="Delete take"
        tone="muted"
        disabled={props.decision !== null}
        onPress={() => setConfirming(true)}
      />
      <Deletion {...props} choice="delete" open={confirming} onClose={() => setConfirming(false)} />
    </>
  );
}

export function TakeChoices(props: TakeChoicesProps): ReactElement {
  const { decision, onDecide } = props;
  const [confirming, setConfirming] = useState(false);
  return (
    <View className="flex-row gap-2">
      <Button
        size="large"
        variant="outline"
        icon="rotate-ccw"
        label="Retake"
        className="flex-1 px-2"
        disabled={decision !== null}
        onPress={() => setConfirming(true)}
      />
      <Button
        size="large"
        icon="check"
        label="Submit"
        className="flex-1 px-2"
        busy={decision === "submit"}
        onPress={() => onDecide("submit")}
      />
      <Deletion {...props} choice="retake" open={confirming} onClose={() => setConfirming(false)} />
    </View>
  );
}
