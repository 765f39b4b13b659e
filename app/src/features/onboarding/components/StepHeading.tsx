import type { ReactElement } from "react";
import { View } from "react-native";

import { Introduction } from "@/components/common/Introduction";
import { ProgressBar } from "@/components/ui/progress-bar";

const STEPS = 2;

type StepHeadingProps = { step: number; title: string; pitch: string };

export function StepHeading({ step, ...words }: StepHeadingProps): ReactElement {
  return (
    <View className="gap-6 pt-2">
      <ProgressBar label="Set-up" value={step / STEPS} className="h-1" />
      <Introduction eyebrow={`Step ${step} of ${STEPS}`} {...words} />
    </View>
  );
}
