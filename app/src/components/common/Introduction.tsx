import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

type IntroductionProps = { eyebrow: string; title: string; pitch: string; large?: boolean };

/** Opens a screen that has no header. */
export function Introduction({ eyebrow, title, pitch, large }: IntroductionProps): ReactElement {
  return (
    <View className="gap-2">
      <Text variant="label" tone="lime">
        {eyebrow}
      </Text>
      <Text role="heading" aria-level={1} variant={large ? "headline" : "title"}>
        {title}
      </Text>
      <Text tone="muted" className="text-[15px]">
        {pitch}
      </Text>
    </View>
  );
}
