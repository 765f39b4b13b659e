import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { cn } from "@/lib/cn";

type SectionProps = { title: string; action?: ReactNode; className?: string; children: ReactNode };

export function Section({ title, action, className, children }: SectionProps): ReactElement {
  return (
    <View className={cn("gap-2.5", className)}>
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" aria-level={2} variant="label" className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
