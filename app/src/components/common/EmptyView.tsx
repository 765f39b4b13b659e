import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

import { IconDisc } from "./IconDisc";

type EmptyViewProps = {
  icon: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => unknown };
};

/** Says why there is nothing to show, and what to do next. */
export function EmptyView({ icon, title, message, action }: EmptyViewProps): ReactElement {
  return (
    <View className="w-full max-w-[340px] items-center gap-4 self-center px-4 py-12">
      <IconDisc icon={icon} size={56} />
      <View className="gap-1">
        {title ? (
          <Text variant="panel" className="text-center">
            {title}
          </Text>
        ) : null}
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      </View>
      {action && <Button variant="outline" className="min-w-40" {...action} />}
    </View>
  );
}
