import type { Feedback, Severity } from "@sidejudge/core";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { useAccount } from "@/features/account/hooks/useAccount";
import type { Tone } from "@/lib/theme";

import { FindingRow, Findings } from "./Findings";

const MARKS: Record<Severity, { label: string; name: IconName; tone: Tone }> = {
  fault: { label: "Fault", name: "x-octagon", tone: "red" },
  warn: { label: "Warning", name: "alert-triangle", tone: "amber" },
  info: { label: "Note", name: "info", tone: "muted" },
};

type FeedbackListProps = { feedback: Feedback[]; lifterId: string };

export function FeedbackList({ feedback, lifterId }: FeedbackListProps): ReactElement | null {
  const own = useAccount().id === lifterId;
  if (feedback.length === 0) return null;
  return (
    <Findings title={own ? "Coaching" : "Coaching for the lifter"}>
      {feedback.map(({ severity, text }) => {
        const { label, ...icon } = MARKS[severity];
        const mark = (
          <View accessible role="img" aria-label={label}>
            <Icon {...icon} />
          </View>
        );
        return <FindingRow key={text} leading={mark} text={text} />;
      })}
    </Findings>
  );
}
