import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/lib/theme";

type RemarkProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
  children?: ReactNode;
};

/** Something that the lifter should know beside the verdict, perhaps with an action. */
export function Remark({ icon, tone, title, text, children }: RemarkProps): ReactElement {
  return (
    <Card>
      <View className="flex-row items-start gap-3">
        <Icon name={icon} tone={tone} />
        <View className="flex-1 gap-0.5">
          <Text variant="row">{title}</Text>
          <Text tone="muted">{text}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
